import { nextStage, STAGE_NAMES, type Stage } from '@landau/contract';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { showFailure, showToast } from '../../../shared/components';
import { useObservable, useService, useStack } from '../../../shared/hooks';
import { TapGuard } from '../../trips/services/tap-guard.service';
import type { TripView } from '../../trips/store/trip-view';
import { selectCurrentTrip } from '../../trips/store/trips.selector';
import {
  TripLogService,
  UNDO_MS,
  type Undo,
} from '../services/trip-log.service';

function offerUndo(stage: Stage, undo: Undo, { resting }: TapGuard): void {
  const name = STAGE_NAMES[stage];
  const report = (undone: boolean): void =>
    showToast({
      text: undone
        ? `${name} undone`
        : 'Too late to undo. Dispatch can correct it',
      failed: !undone,
    });
  showToast({
    text: `${name} saved`,
    forMs: UNDO_MS,
    action: {
      label: 'Undo',
      resting,
      onPress: () => void undo().then(report, showFailure),
    },
  });
}

export function useNextStage(trip: TripView) {
  const tripLog = useService(TripLogService);
  const guard = useService(TapGuard);
  const { navigate } = useStack();
  const current = useSelector(selectCurrentTrip);
  const [stillRunning, setStillRunning] = useState<TripView | null>(null);
  const stage = nextStage(trip.status);

  function log(): void {
    setStillRunning(null);
    if (stage === null || !guard.rest()) return;
    if (stage === 'dropped_off')
      return navigate('Signature', { tripId: trip.id });
    tripLog
      .logStage(trip.id, stage)
      .then(undo => undo && offerUndo(stage, undo, guard), showFailure);
  }

  return {
    stage,
    resting: useObservable(guard.resting),
    tap: (): void =>
      stage === 'en_route' && current ? setStillRunning(current) : log(),
    /** Set while the driver is asked whether to start a second trip. */
    stillRunning,
    startAnyway: log,
    keepWaiting: (): void => setStillRunning(null),
  };
}
