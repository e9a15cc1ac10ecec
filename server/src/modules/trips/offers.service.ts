import {
  judgeAnswer,
  TRIP_REASSIGNED,
  type OfferAnswer,
} from '@landau/contract';
import type { DataSource } from 'typeorm';
import { ApiError } from '../../core/http/api-error';
import type { Caller } from '../accounts/gate';
import { recordEvent } from '../events/events.service';
import { lockHeldTrip } from './trip-access';
import { changeTrip, type TripObserver } from './trip-change';
import { TripHolderEntity } from './trip.entity';

export const tripReassigned = (): ApiError =>
  new ApiError('trip_reassigned', TRIP_REASSIGNED);

export const answerOffer = (
  { db, observeTrip }: { db: DataSource; observeTrip: TripObserver },
  caller: Caller,
  tripId: string,
  answer: OfferAnswer,
  reason: string | null = null,
): Promise<void> =>
  db.transaction(async manager => {
    const { trip } = await lockHeldTrip(manager, caller, tripId);
    const verdict =
      trip.driverId === caller.id ? judgeAnswer(trip.status, answer) : 'stale';
    if (verdict === 'stale') throw tripReassigned();
    if (verdict === 'repeat') return;

    if (answer === 'declined') {
      await changeTrip(manager, trip, {
        status: answer,
        declineReason: reason,
        declinedAt: new Date(),
      });
      await recordEvent(manager, caller, {
        type: 'trip_declined',
        tripId,
        data: { reason },
      });
      return;
    }
    await manager.update(
      TripHolderEntity,
      { tripId, userId: caller.id },
      { acceptedAssignment: trip.assignment },
    );
    await observeTrip(
      manager,
      await changeTrip(manager, trip, {
        status: answer,
        acceptedAt: new Date(),
      }),
    );
    await recordEvent(manager, caller, { type: 'trip_accepted', tripId });
  });
