import { isFinished } from '@landau/contract';
import type { EntityManager } from 'typeorm';
import { stampAfter } from '../../core/time';
import { advanceUserFeeds } from '../accounts/feeds';
import { raiseAlert, type AlertDraft } from '../alerts/alerts.service';
import { alertsFor } from './trip-alerts';
import { TripEntity, TripHolderEntity } from './trip.entity';

/** Lets a module above this one act on a trip, inside the transaction that changed it. */
export type TripObserver = (
  manager: EntityManager,
  trip: TripEntity,
) => Promise<void>;

/** Puts the trip in its drivers' feeds, with the alerts that the change calls for. */
export async function announceTrip(
  manager: EntityManager,
  before: TripEntity | null,
  after: TripEntity,
  otherAlerts: AlertDraft[] = [],
): Promise<void> {
  const alerts = [...alertsFor(before, after), ...otherAlerts];
  const driverIds = [before?.driverId, after.driverId].flatMap(id => id ?? []);
  // Everyone concerned is locked in one step, which keeps the locks in order.
  const feeds = await advanceUserFeeds(manager, [
    ...driverIds,
    ...alerts.map(alert => alert.userId),
  ]);
  for (const feed of feeds) {
    if (!driverIds.includes(feed.userId)) continue;
    await manager.upsert(TripHolderEntity, { tripId: after.id, ...feed }, [
      'tripId',
      'userId',
    ]);
  }
  for (const alert of alerts) await raiseAlert(manager, alert);
}

/** The one way to change a locked trip. With no changes, it says that the trip's work did. */
export async function changeTrip(
  manager: EntityManager,
  before: TripEntity,
  changes: Partial<TripEntity> = {},
): Promise<TripEntity> {
  const updatedAt = stampAfter(before.updatedAt);
  const finishes = changes.status !== undefined && isFinished(changes.status);
  const stamped = {
    ...changes,
    updatedAt,
    ...(finishes && { finishedAt: updatedAt }),
  };
  const after = { ...before, ...stamped };
  await manager.update(TripEntity, before.id, stamped);
  await announceTrip(manager, before, after);
  return after;
}
