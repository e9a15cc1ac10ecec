import type { Booking } from '@landau/contract';
import { useState, type ReactNode } from 'react';
import type { PlaceKey } from '../../../core/screens';
import {
  ChoiceRow,
  Column,
  Icon,
  Sheet,
  Text,
  Touchable,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { SPACE, themedStyles } from '../../../shared/theme';
import { placesOf, type Place } from '../../trips/places';
import { stopsText, tripTime } from '../../trips/trip-text';

interface Props {
  trip: Booking;
  place: Place;
  onChoose(target: PlaceKey): void;
}

export function TargetPicker({ trip, place, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const stops = stopsText(trip);
  return (
    <>
      <Touchable style={styles.row} onPress={() => setChoosing(true)}>
        <Icon name={place.icon} color="primary" size={24} />
        <Column fill>
          <Text type="strong">{place.address}</Text>
          <Text type="secondary" color="muted">
            {dotted(
              place.role,
              place.detail,
              place.key === 'pickup' && format.moment(tripTime(trip)),
              place.key === 'dropoff' && stops && `after ${stops}`,
            )}
          </Text>
        </Column>
        <Text type="label" color="primary">
          Change
        </Text>
      </Touchable>
      {choosing && (
        <Sheet title="Where to?" onClose={() => setChoosing(false)}>
          <Column role="radiogroup" aria-label="Destination" gap="sm">
            {placesOf(trip).map(({ key, role, address }) => (
              <ChoiceRow
                key={key}
                label={dotted(role, address)}
                chosen={key === place.key}
                onPress={() => {
                  setChoosing(false);
                  onChoose(key);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
