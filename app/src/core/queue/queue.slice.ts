import type {
  ExtrasInput,
  LogEntryInput,
  MessageInput,
  ProblemInput,
} from '@landau/contract';
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

/** Each kind is named after the route that takes it. */
export type Upload =
  | { kind: 'logStage'; body: LogEntryInput }
  | { kind: 'saveExtras'; body: ExtrasInput }
  | { kind: 'reportProblem'; body: ProblemInput }
  | { kind: 'logMessage'; body: MessageInput };

export interface UploadSubject {
  tripId: string;
  /** Names the trip in the list of unsent work, also once the trip has left the phone. */
  tripLabel: string;
}

export type QueueItem = Upload &
  UploadSubject & {
    id: string;
    /** A count and not a time, so that a wrong clock reorders nothing. */
    order: number;
    queuedAtMs: number;
    refusal: string | null;
  };

export type QueueItemOf<Kind extends Upload['kind']> = Extract<
  QueueItem,
  { kind: Kind }
>;

const items = createEntityAdapter<QueueItem>({
  sortComparer: (one, other) => one.order - other.order,
});

/** Mirrors what the upload queue has on disk. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: items.getInitialState(),
  reducers: { itemsStored: items.setMany, itemsRemoved: items.removeMany },
  selectors: { selectQueue: items.getSelectors().selectAll },
});

export const { itemsStored, itemsRemoved } = queueSlice.actions;
export const { selectQueue } = queueSlice.selectors;
