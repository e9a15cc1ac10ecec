import type { Charges } from '@landau/contract';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useService } from '../../../shared/hooks';
import type { TripView } from '../../trips/store/trip-view';
import { CardCharger } from '../services/card-charger.service';

/** Read again whenever the trip changes, and held only while on screen. */
export function useCharges({
  id,
  updatedAt,
}: TripView): UseQueryResult<Charges> {
  const charger = useService(CardCharger);
  return useQuery({
    queryKey: ['charges', id, updatedAt],
    queryFn: () => charger.readCharges(id),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
