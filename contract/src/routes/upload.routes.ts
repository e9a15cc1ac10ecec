import * as z from 'zod';
import { bodyBytesFor, MAX_SIGNATURE_BYTES } from '../schemas/image';
import { messageInput } from '../schemas/message';
import { positionBatch, positionReceipt } from '../schemas/position';
import { byId, exactlyNamed } from '../schemas/primitives';
import { uploadReceipt } from '../schemas/trip';
import { extrasInput, logEntryInput, problemInput } from '../schemas/trip-log';
import type { Route } from './route';

const tripUpload = {
  access: 'driver',
  params: byId,
  reply: uploadReceipt,
} as const;

/** What the phone stores first and sends after. Each write is safe to repeat. */
export const uploadRoutes = {
  logStage: {
    ...tripUpload,
    method: 'post',
    path: '/trips/:id/log-entries',
    summary: 'Log the next stage. 202 when it is only kept as evidence',
    body: exactlyNamed(logEntryInput),
    maxBodyBytes: bodyBytesFor(MAX_SIGNATURE_BYTES),
  },
  saveExtras: {
    ...tripUpload,
    method: 'put',
    path: '/trips/:id/extras',
    summary: 'Set wait minutes, tolls, parking and a note',
    body: extrasInput,
  },
  reportProblem: {
    ...tripUpload,
    method: 'post',
    path: '/trips/:id/problems',
    summary: 'Tell dispatch of a no-show, a delay or vehicle trouble',
    body: problemInput,
  },
  logMessage: {
    ...tripUpload,
    method: 'post',
    path: '/trips/:id/messages',
    summary: 'Record a text opened in the SMS composer',
    body: messageInput,
  },
  postPositions: {
    method: 'post',
    path: '/positions',
    access: 'driver',
    summary: 'Store vehicle positions. A bad row is counted and skipped',
    body: positionBatch,
    maxBodyBytes: 2 * 1024 * 1024,
    reply: positionReceipt,
  },
  getSignatureImage: {
    method: 'get',
    path: '/signatures/:id',
    access: 'driver',
    summary: 'A signature that the caller took, on a trip that is still theirs',
    params: byId,
    reply: z.instanceof(Uint8Array<ArrayBufferLike>),
    replyType: 'image/png',
  },
} as const satisfies Record<string, Route>;
