import type { ReactNode } from 'react';
import type { QueueItem } from '../../../core/queue/queue.slice';
import { Chip } from '../../../shared/components';

const UPLOAD_STATES = {
  uploaded: { label: 'Uploaded', tone: 'good', icon: 'checkmark-circle' },
  waiting: { label: 'Waiting to upload', tone: 'info', icon: 'cloud-upload' },
  refused: { label: 'Refused', tone: 'bad', icon: 'alert-circle' },
} as const;

export function uploadState(
  unsent: QueueItem | undefined,
): (typeof UPLOAD_STATES)[keyof typeof UPLOAD_STATES] {
  if (!unsent) return UPLOAD_STATES.uploaded;
  return unsent.refusal === null
    ? UPLOAD_STATES.waiting
    : UPLOAD_STATES.refused;
}

export function UploadChip({
  unsent,
}: {
  unsent: QueueItem | undefined;
}): ReactNode {
  return <Chip {...uploadState(unsent)} />;
}
