import {
  isUpcoming,
  statusAfter,
  TRIP_STATUSES,
  type Extras,
  type LogEntry,
  type MessageLog,
  type Problem,
  type Signature,
  type Trip,
} from '@landau/contract';
import type {
  QueueItem,
  QueueItemOf,
  Upload,
} from '../../../core/queue/queue.slice';

/** `unsent` is the queue's item while the server has yet to take it. */
type Tracked<Work> = Work & { unsent?: QueueItem };

export type EntryView = Tracked<
  Pick<
    LogEntry,
    | 'id'
    | 'stage'
    | 'recordedAt'
    | 'lat'
    | 'lng'
    | 'accuracyM'
    | 'offline'
    | 'lowAccuracy'
  >
>;

/** The server's trip with the queue laid over it, so that a sync never undoes a stage. */
export interface TripView extends Omit<
  Trip,
  'logEntries' | 'signature' | 'extras' | 'messages' | 'problems'
> {
  logEntries: EntryView[];
  signature: Pick<Signature, 'signerName' | 'signedBy' | 'reason'> | null;
  extras: Tracked<Extras> | null;
  messages: Tracked<Pick<MessageLog, 'id' | 'body' | 'sentAt'>>[];
  problems: Tracked<Pick<Problem, 'id' | 'kind' | 'note' | 'reportedAt'>>[];
}

const ofKind = <Kind extends Upload['kind']>(
  items: QueueItem[],
  kind: Kind,
): QueueItemOf<Kind>[] =>
  items.filter((item): item is QueueItemOf<Kind> => item.kind === kind);

/** An item whose reply was lost is in both lists, and counts as sent. */
const notYetIn = <Body extends { id: string }>(
  sent: { id: string }[],
  items: (QueueItem & { body: Body })[],
): Tracked<Body>[] =>
  items
    .filter(item => !sent.some(({ id }) => id === item.body.id))
    .map(item => ({ ...item.body, unsent: item }));

export function layQueueOver(trip: Trip, items: QueueItem[]): TripView {
  if (items.length === 0) return trip;
  const stages = ofKind(items, 'logStage').filter(
    item => item.body.assignment === trip.assignment,
  );
  const lastStage = stages.at(-1)?.body;
  const reached = lastStage ? statusAfter(lastStage.stage) : trip.status;
  const advances =
    isUpcoming(trip.status) &&
    TRIP_STATUSES.indexOf(reached) > TRIP_STATUSES.indexOf(trip.status);
  const extras = ofKind(items, 'saveExtras').at(-1);
  return {
    ...trip,
    status: advances ? reached : trip.status,
    finishedAt:
      trip.finishedAt ?? (lastStage?.signature ? lastStage.recordedAt : null),
    logEntries: [...trip.logEntries, ...notYetIn(trip.logEntries, stages)],
    signature: trip.signature ?? lastStage?.signature ?? null,
    extras: extras ? { ...extras.body, unsent: extras } : trip.extras,
    messages: [
      ...trip.messages,
      ...notYetIn(trip.messages, ofKind(items, 'logMessage')),
    ],
    problems: [
      ...trip.problems,
      ...notYetIn(trip.problems, ofKind(items, 'reportProblem')),
    ],
  };
}
