import { isLowAccuracy, type LogEntryInput } from '@landau/contract';
import type { Whereabouts } from '../../../core/locator';

export type Place = Pick<
  LogEntryInput,
  'lat' | 'lng' | 'accuracyM' | 'lowAccuracy'
>;

export const pointOf = ({ fix }: Whereabouts): Pick<Place, 'lat' | 'lng'> => ({
  lat: fix?.lat ?? null,
  lng: fix?.lng ?? null,
});

export function placeOf(whereabouts: Whereabouts): Place {
  const { fix, fresh } = whereabouts;
  // How exact an old fix once was says nothing of where the car is now.
  const accuracyM = fix && fresh ? fix.accuracyM : null;
  return {
    ...pointOf(whereabouts),
    accuracyM,
    lowAccuracy: isLowAccuracy(accuracyM),
  };
}
