import { isFinished, type Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import {
  Chip,
  Column,
  Row,
  Text,
  type ChipProps,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { onNavy, STATUS_CHIPS, tripTime } from '../trip-text';

const COUNTS_DOWN_FROM_S = 12 * 3600;

/** The top of a trip's navy card. */
export function PickupHeading({
  trip,
  chip = STATUS_CHIPS[trip.status],
}: {
  trip: Booking;
  chip?: ChipProps;
}): ReactNode {
  const format = useFormat();
  const secondsLeft = (Date.parse(trip.pickupAt) - format.nowMs) / 1000;
  const countsDown =
    !isFinished(trip.status) &&
    secondsLeft > 0 &&
    secondsLeft < COUNTS_DOWN_FROM_S;
  return (
    <Row spread>
      <Column style={{ flexShrink: 1 }}>
        <Text type="secondary" color="onNavyMuted">
          {dotted(
            format.day(tripTime(trip)),
            countsDown && `in ${format.duration(secondsLeft)}`,
          )}
        </Text>
        <Text type="title" color="onNavy">
          {format.time(tripTime(trip))}
        </Text>
      </Column>
      <Chip {...onNavy(chip)} />
    </Row>
  );
}
