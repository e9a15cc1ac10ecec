import { useMutation } from '@tanstack/react-query';
import { SyncLoop } from '../../core/sync/sync-loop';
import { useService } from './use-shift.hook';

/** Syncs and retries all that waits, at the driver's request. */
export function useRefresh(): { refresh(): void; refreshing: boolean } {
  const sync = useService(SyncLoop);
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync.catchUp(),
  });
  return { refresh: mutate, refreshing: isPending };
}
