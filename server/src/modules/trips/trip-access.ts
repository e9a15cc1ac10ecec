import { IsNull, type EntityManager } from 'typeorm';
import { FOR_CHANGE } from '../../core/database/locks';
import { notFound } from '../../core/http/api-error';
import type { Caller } from '../accounts/gate';
import { TripEntity, TripHolderEntity } from './trip.entity';

export const currentDriverOf = (trip: TripEntity): string | null =>
  trip.declinedAt ? null : trip.driverId;

/** Every change to a trip starts here, so changes to one trip take turns. */
export async function lockTrip(
  manager: EntityManager,
  companyId: string,
  id: string,
): Promise<TripEntity> {
  const trip = await manager.findOne(TripEntity, {
    where: { id, companyId },
    lock: FOR_CHANGE,
  });
  if (!trip) throw notFound('Trip');
  return trip;
}

/** For a caller who holds the trip or once did. To anyone else it does not exist. */
export async function lockHeldTrip(
  manager: EntityManager,
  caller: Caller,
  tripId: string,
): Promise<{ trip: TripEntity; holder: TripHolderEntity }> {
  const trip = await lockTrip(manager, caller.companyId, tripId);
  const holder = await manager.findOneBy(TripHolderEntity, {
    tripId,
    userId: caller.id,
  });
  if (!holder) throw notFound('Trip');
  return { trip, holder };
}

/** Reading a trip needs the current assignment. */
export async function findOwnTrip(
  manager: EntityManager,
  caller: Caller,
  id: string,
): Promise<TripEntity> {
  const trip = await manager.findOneBy(TripEntity, {
    id,
    driverId: caller.id,
    declinedAt: IsNull(),
  });
  if (!trip) throw notFound('Trip');
  return trip;
}
