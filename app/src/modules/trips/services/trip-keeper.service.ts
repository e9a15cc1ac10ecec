import {
  isFinished,
  isRunning,
  type SyncReply,
  type Trip,
} from '@landau/contract';
import { UploadQueue } from '../../../core/queue/upload-queue';
import type { Shelf } from '../../../core/shelf';
import type { Shift } from '../../../core/shift';
import { SyncLoop } from '../../../core/sync/sync-loop';
import { selectHasSynced } from '../../../core/sync/sync.slice';
import { carryOn, takeTurns } from '../../../core/turns';
import {
  assignmentEnded,
  isGone,
  tripsReceived,
  tripsSlice,
} from '../store/trips.slice';

/** Gives each trip being worked its own key. The cache may lag, and a relaunch must undo nothing. */
export class TripKeeper {
  private readonly shelf: Shelf;
  private readonly kept = new Map<string, Trip>();
  private readonly inTurn = takeTurns();

  constructor(private readonly shift: Shift) {
    this.shelf = shift.cache.within('trips');
    shift.service(SyncLoop).beforeApplying(reply => this.follow(reply));
    shift.service(UploadQueue).beforeDeleting(async ({ trip }, item) => {
      if (trip) await this.keep(trip);
      else if (item.kind === 'logStage')
        await this.giveUp(item.tripId, item.body.assignment);
    });
  }

  async restore(): Promise<void> {
    const trips = await this.shelf.readAll<Trip>();
    const cached = this.shift.select(tripsSlice.selectSlice);
    const isSpent = (trip: Trip): boolean =>
      isFinished((cached[trip.id] ?? trip).status);
    // Either the cache missed this trip or its key outlived it. Only the server knows which.
    if (trips.some(trip => !cached[trip.id]))
      this.shift.service(SyncLoop).askForSnapshot();
    for (const trip of trips) this.kept.set(trip.id, trip);
    this.shift.dispatch(tripsReceived(trips));
    await this.drop(trips.filter(isSpent)).catch(carryOn);
  }

  /** Takes the server's answer to something that the driver did. */
  keep(trip: Trip): Promise<void> {
    // A slow reply must not bring back a trip that a sync has since removed.
    const isListed = (): boolean =>
      !this.shift.select(selectHasSynced) ||
      trip.id in this.shift.select(tripsSlice.selectSlice);
    return this.inTurn(async () => {
      if (!isListed()) return;
      this.shift.dispatch(tripsReceived([trip]));
      await this.write(trip);
      if (!isListed()) await this.drop([trip]);
    });
  }

  /** A stored stage needs its trip at the next launch, and an earlier write of that may have failed. */
  secure(id: string): Promise<void> {
    return this.inTurn(async () => {
      const trip = this.shift.select(tripsSlice.selectSlice)[id];
      if (trip) await this.write(trip);
    });
  }

  /** Left until the sync, a trip that was taken away would fall back a stage and be tracked again. */
  private giveUp(id: string, assignment?: number): Promise<void> {
    return this.inTurn(async () => {
      const trip = this.shift.select(tripsSlice.selectSlice)[id];
      if (!trip || trip.assignment !== assignment) return;
      this.shift.dispatch(assignmentEnded(trip));
      await this.shift.flushCache();
      await this.drop([trip]);
    });
  }

  private follow(reply: SyncReply): Promise<void> {
    return this.inTurn(async () => {
      await this.drop(
        [...this.kept.values()].filter(trip => isGone(trip, reply)),
      );
      for (const trip of reply.trips) {
        if (isRunning(trip.status) || this.kept.has(trip.id))
          await this.write(trip);
      }
    });
  }

  private async write(trip: Trip): Promise<void> {
    if (trip.updatedAt <= (this.kept.get(trip.id)?.updatedAt ?? '')) return;
    await this.shelf.write(trip.id, trip);
    this.kept.set(trip.id, trip);
  }

  private async drop(trips: Trip[]): Promise<void> {
    await this.shelf.remove(trips.map(trip => trip.id));
    for (const trip of trips) this.kept.delete(trip.id);
  }
}
