import {
  nextStage,
  type Booking,
  type ExtrasInput,
  type LogEntryInput,
  type ProblemDetails,
  type SignatureInput,
  type Stage,
} from '@landau/contract';
import { v4 as uuid } from 'uuid';
import { Locator, type Whereabouts } from '../../../core/locator';
import { UploadQueue, type HeldUpload } from '../../../core/queue/upload-queue';
import type { Shift } from '../../../core/shift';
import { selectOffline } from '../../../core/health.slice';
import { carryOn, takeTurns } from '../../../core/turns';
import { TripKeeper } from '../../trips/services/trip-keeper.service';
import { startOrderChanged } from '../../trips/store/starts.slice';
import {
  selectRunningTrips,
  selectTrip,
} from '../../trips/store/trips.selector';
import { subjectOf } from '../../trips/trip-text';
import { keptAsEvidence } from '../store/evidence.slice';
import { placeOf, pointOf, type Place } from './place';

export const UNDO_MS = 5000;

/** Resolves to false when it came too late. */
export type Undo = () => Promise<boolean>;

/** Stores what the driver does at the tap. The fix and the upload follow. */
export class TripLogService {
  private readonly queue: UploadQueue;
  private readonly locator: Locator;
  private readonly inTurn = takeTurns();
  private lastCompleted: Booking | null = null;
  private endUndoWait = (): void => undefined;

  constructor(private readonly shift: Shift) {
    this.queue = shift.service(UploadQueue);
    this.locator = shift.service(Locator);
  }

  start(): void {
    const { shift } = this;
    this.queue.beforeDeleting(async ({ evidenceOnly }, { tripLabel }) => {
      if (!evidenceOnly) return;
      shift.dispatch(keptAsEvidence(tripLabel));
      await shift.flushCache();
    });
    shift.onEnd(
      shift.devices.presence.onChange(inFront => inFront || this.endUndoWait()),
    );
    shift.onEnd(() => this.endUndoWait());
  }

  /** Null when that is no longer the trip's next stage. */
  logStage(
    tripId: string,
    stage: Exclude<Stage, 'dropped_off'>,
  ): Promise<Undo | null> {
    const recordedAt = this.now();
    return this.inTurn(async () => {
      const trip = this.shift.select(selectTrip(tripId));
      if (!trip || nextStage(trip.status) !== stage) return null;
      const entry = await this.holdEntry(trip, {
        stage,
        recordedAt,
        signature: null,
      });
      if (stage === 'en_route') this.recordStartOrder(tripId);

      let undoable = true;
      const undoWait = this.beginUndoWait().then(() => (undoable = false));
      void this.placeAndRelease(entry, placeOf, undoWait);
      return () =>
        this.inTurn(async () => {
          const undone = undoable && (await entry.withdraw());
          if (undone) this.endUndoWait();
          return undone;
        });
    });
  }

  /** Takes the trip as the passenger saw it: if it has gone since, the signature is still evidence. */
  complete(
    trip: Booking,
    signature: Omit<SignatureInput, 'id'>,
  ): Promise<void> {
    const recordedAt = this.now();
    return this.inTurn(async () => {
      if (this.wasJustCompleted(trip)) return;
      const entry = await this.holdEntry(trip, {
        stage: 'dropped_off',
        recordedAt,
        signature: { ...signature, id: uuid() },
      });
      this.lastCompleted = trip;
      this.endUndoWait();
      void this.placeAndRelease(entry, placeOf);
    });
  }

  saveExtras(trip: Booking, extras: ExtrasInput): Promise<void> {
    return this.queue.add({
      ...subjectOf(trip),
      kind: 'saveExtras',
      body: extras,
    });
  }

  async reportProblem(trip: Booking, details: ProblemDetails): Promise<void> {
    const point = pointOf(this.locator.lastKnown());
    const report = await this.queue.hold({
      ...subjectOf(trip),
      kind: 'reportProblem',
      body: { ...details, ...point, id: uuid(), reportedAt: this.now() },
    });
    void this.placeAndRelease(report, pointOf);
  }

  private recordStartOrder(startedTripId: string): void {
    const earlierTripIds = this.shift
      .select(selectRunningTrips)
      .map(trip => trip.id)
      .filter(id => id !== startedTripId);
    this.shift.dispatch(startOrderChanged([startedTripId, ...earlierTripIds]));
    void this.shift.flushCache();
  }

  /** A trip whose refused signature was discarded is open again, and takes a new one. */
  private wasJustCompleted({ id, assignment }: Booking): boolean {
    return (
      this.lastCompleted?.id === id &&
      this.lastCompleted.assignment === assignment &&
      this.shift.select(selectTrip(id))?.status !== 'passenger_on_board'
    );
  }

  private now(): string {
    return new Date(this.shift.devices.clock.now()).toISOString();
  }

  private async holdEntry(
    trip: Booking,
    entry: Pick<LogEntryInput, 'stage' | 'recordedAt' | 'signature'>,
  ): Promise<HeldUpload<LogEntryInput>> {
    const body = {
      ...entry,
      ...placeOf(this.locator.lastKnown()),
      id: uuid(),
      assignment: trip.assignment,
      offline: this.shift.select(selectOffline),
    };
    await this.shift.service(TripKeeper).secure(trip.id).catch(carryOn);
    return this.queue.hold({ ...subjectOf(trip), kind: 'logStage', body });
  }

  private async placeAndRelease(
    upload: HeldUpload<Place>,
    stamp: (whereabouts: Whereabouts) => Partial<Place>,
    undoWait?: Promise<unknown>,
  ): Promise<void> {
    await upload.amend(stamp(await this.locator.locate()));
    await undoWait;
    upload.release();
  }

  /** Ends after its time, at the next stage, or on leaving the app, where timers may stop. */
  private beginUndoWait(): Promise<void> {
    this.endUndoWait();
    const { clock, presence } = this.shift.devices;
    return new Promise(resolve => {
      const cancel = clock.after(UNDO_MS, resolve);
      this.endUndoWait = () => {
        cancel();
        resolve();
      };
      if (!presence.isInFront()) this.endUndoWait();
    });
  }
}
