import type { Trip } from '@landau/contract';
import { isRefusal } from '../../../core/api/api-failure';
import type { Shift } from '../../../core/shift';
import { SyncLoop } from '../../../core/sync/sync-loop';
import { carryOn } from '../../../core/turns';
import { tripsRepository } from '../repositories/trips.repository';
import { assignmentEnded } from '../store/trips.slice';
import { TripKeeper } from './trip-keeper.service';

/** Answers go straight to the server. Queued, they could win a trip long after it had gone. */
export class OffersService {
  constructor(private readonly shift: Shift) {}

  async accept(tripId: string): Promise<void> {
    const trip = await this.answering(
      tripsRepository(this.shift.api).accept(tripId),
    );
    await this.shift.service(TripKeeper).keep(trip).catch(carryOn);
  }

  async decline(
    { id, assignment }: Pick<Trip, 'id' | 'assignment'>,
    reason: string | null,
  ): Promise<void> {
    await this.answering(tripsRepository(this.shift.api).decline(id, reason));
    this.shift.dispatch(assignmentEnded({ id, assignment }));
  }

  private answering<Reply>(call: Promise<Reply>): Promise<Reply> {
    return call.catch((error: unknown) => {
      if (isRefusal(error, 'trip_reassigned'))
        void this.shift.service(SyncLoop).refresh();
      throw error;
    });
  }
}
