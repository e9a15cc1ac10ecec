import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  selectOffline,
  selectUnsentPositions,
} from '../../../../core/health.slice';
import {
  selectQueue,
  type QueueItem,
} from '../../../../core/queue/queue.slice';
import { UploadQueue } from '../../../../core/queue/upload-queue';
import { showFailure } from '../../../../shared/components';
import { useService } from '../../../../shared/hooks';

export function useUnsentWork() {
  const queue = useService(UploadQueue);
  const [discarding, setDiscarding] = useState<QueueItem | null>(null);
  return {
    items: useSelector(selectQueue),
    positions: useSelector(selectUnsentPositions),
    offline: useSelector(selectOffline),
    retry: (item: QueueItem): void => void queue.retry(item),
    discarding,
    askToDiscard: setDiscarding,
    discard(item: QueueItem): void {
      setDiscarding(null);
      queue.discard(item).catch(showFailure);
    },
  };
}
