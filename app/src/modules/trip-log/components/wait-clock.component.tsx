import type { ReactNode } from 'react';
import { NavyLine } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks';
import type { TripView } from '../../trips/store/trip-view';
import { waitStart } from '../waiting';

function stopwatch(seconds: number): string {
  const minutesAndSeconds = new Date(seconds * 1000)
    .toISOString()
    .slice(14, 19);
  return seconds < 3600
    ? minutesAndSeconds
    : `${Math.floor(seconds / 3600)}:${minutesAndSeconds}`;
}

function RunningClock({ sinceMs }: { sinceMs: number }): ReactNode {
  const format = useFormat(1000);
  const seconds = Math.floor((format.nowMs - sinceMs) / 1000);
  return seconds < 0 ? (
    <NavyLine
      icon="time-outline"
      text={`Waiting time starts in ${format.duration(-seconds)}`}
    />
  ) : (
    <NavyLine
      icon="stopwatch-outline"
      stressed
      text={`Waiting ${stopwatch(seconds)}`}
    />
  );
}

export function WaitClock({ trip }: { trip: TripView }): ReactNode {
  const start = trip.status === 'on_location' && waitStart(trip);
  return start && <RunningClock sinceMs={start.atMs} />;
}
