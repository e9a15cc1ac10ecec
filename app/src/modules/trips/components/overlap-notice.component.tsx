import { passengerLabel, type Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { Notice } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks';
import { findOverlap } from '../overlap';
import { selectUpcoming } from '../store/trips.selector';
import { tripTime } from '../trip-text';

export function OverlapNotice({ offer }: { offer: Booking }): ReactNode {
  const format = useFormat();
  const clash = findOverlap(offer, useSelector(selectUpcoming));
  return (
    clash && (
      <Notice
        text={`Overlaps your ${format.time(tripTime(clash))} trip for ${passengerLabel(clash)}`}
      />
    )
  );
}
