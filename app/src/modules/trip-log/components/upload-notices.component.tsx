import type { ReactNode } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectLastSyncAtMs,
  selectOffline,
  selectStorageFailed,
  storageFailureSet,
} from '../../../core/health.slice';
import { selectQueue } from '../../../core/queue/queue.slice';
import { Notice } from '../../../shared/components';
import { counted, dotted } from '../../../shared/format/words';
import { useFormat, useStack } from '../../../shared/hooks';
import { evidenceNoted, evidenceSlice } from '../store/evidence.slice';

const selectRefusedCount = (state: Parameters<typeof selectQueue>[0]): number =>
  selectQueue(state).filter(item => item.refusal !== null).length;

export function OfflineNotice({ onPress }: { onPress?(): void }): ReactNode {
  const format = useFormat();
  const lastSyncAtMs = useSelector(selectLastSyncAtMs);
  const waiting = useSelector(selectQueue).filter(
    item => item.refusal === null,
  ).length;
  const text = dotted(
    'Offline',
    lastSyncAtMs === null
      ? 'not synced yet'
      : `last synced ${format.moment(format.here(lastSyncAtMs))}`,
    waiting > 0 &&
      `${counted(waiting, 'entry', 'entries')} will upload when you reconnect`,
  );
  return <Notice icon="cloud-offline-outline" text={text} onPress={onPress} />;
}

/** Whatever stands between the driver's work and dispatch. */
export function UploadNotices(): ReactNode {
  const dispatch = useDispatch();
  const { navigate } = useStack();
  const offline = useSelector(selectOffline);
  const storageFailed = useSelector(selectStorageFailed);
  const refused = useSelector(selectRefusedCount);
  const evidence = useSelector(evidenceSlice.selectSlice);
  const openUnsent = (): void => navigate('UnsentWork');
  return (
    <>
      {offline && <OfflineNotice onPress={openUnsent} />}
      {refused > 0 && (
        <Notice
          tone="bad"
          text={`${counted(refused, 'entry was', 'entries were')} refused. See why`}
          onPress={openUnsent}
        />
      )}
      {storageFailed && (
        <Notice
          tone="bad"
          text="Your phone failed to save some data. Free up space, and keep Landau open until your work has uploaded."
          action="Dismiss"
          onPress={() => dispatch(storageFailureSet(false))}
        />
      )}
      {evidence.length > 0 && (
        <Notice
          tone="info"
          icon="archive-outline"
          text={`${evidence.join(', ')}: cancelled or reassigned before your log arrived. Dispatch has kept all that you recorded.`}
          action="Got it"
          onPress={() => dispatch(evidenceNoted())}
        />
      )}
    </>
  );
}
