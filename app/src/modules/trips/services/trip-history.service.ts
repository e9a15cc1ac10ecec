import { isFinished } from '@landau/contract';
import type { Shift } from '../../../core/shift';
import { SyncLoop } from '../../../core/sync/sync-loop';
import { tripsRepository } from '../repositories/trips.repository';
import { tripsReceived } from '../store/trips.slice';

/** Fetches trips that the phone does not hold. */
export class TripHistory {
  constructor(private readonly shift: Shift) {}

  /** Gives the cursor of the page after this one. */
  async loadPastPage(cursor?: string): Promise<string | null> {
    const { items, nextCursor } = await tripsRepository(
      this.shift.api,
    ).pastPage(cursor);
    this.shift.dispatch(tripsReceived(items));
    return nextCursor;
  }

  async load(tripId: string): Promise<void> {
    const trip = await tripsRepository(this.shift.api).get(tripId);
    // Only the sync adds an open trip, as only the sync would know to remove it again.
    if (isFinished(trip.status)) this.shift.dispatch(tripsReceived([trip]));
    else await this.shift.service(SyncLoop).refresh();
  }
}
