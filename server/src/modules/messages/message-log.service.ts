import { messageLog, type MessageInput } from '@landau/contract';
import { jsonList, replyColumns } from '../../core/database/reply-sql';
import type { Audience } from '../trips/trip-reader';
import {
  storeReport,
  type Upload,
  type UploadOutcome,
} from '../trips/trip-uploads';
import { MessageLogEntity } from './message.entity';

export const logMessage = (
  upload: Upload,
  input: MessageInput,
): Promise<UploadOutcome> =>
  storeReport(upload, MessageLogEntity, 'message_opened', {
    ...input,
    sentAt: new Date(input.sentAt),
  });

export function messagesSql(audience: Audience): string {
  const visible =
    audience === 'driver' ? 'm."driverId" = t."driverId"' : 'true';
  return jsonList(
    `SELECT ${replyColumns('m', messageLog)} FROM message_logs m
     WHERE m."tripId" = t.id AND ${visible} ORDER BY m.arrival`,
  );
}
