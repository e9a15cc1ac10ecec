import { passengerLabel } from '@landau/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { SystemNotification } from '../../../core/devices';
import type { Shift } from '../../../core/shift';
import { createFormat } from '../../../shared/format/format';
import { dotted } from '../../../shared/format/words';
import { selectUser } from '../../account/store/account.slice';
import type { TripView } from '../../trips/store/trip-view';
import {
  selectUpcoming,
  STABLE_ARRAY_OPTIONS,
} from '../../trips/store/trips.selector';
import { tripTime } from '../../trips/trip-text';
import { NotificationPermission } from './notification-permission.service';

const LEAD_MS = 60 * 60_000;
// iOS keeps at most 64 scheduled notifications.
const MAX_SCHEDULED = 50;

const selectRemindedTrips = createSelector(
  [selectUpcoming, selectUser],
  (trips, user) =>
    user.notifyPickupReminders
      ? trips.filter(trip => trip.status === 'accepted')
      : [],
  STABLE_ARRAY_OPTIONS,
);

const getReminderTimeMs = (trip: TripView): number =>
  Date.parse(trip.pickupAt) - LEAD_MS;

interface Reminder {
  notification: SystemNotification;
  atMs: number;
}

/** Schedules a reminder on the phone for each trip not yet started, and moves or drops it with the trip. */
export class PickupReminders {
  /** Each reminder as the system was last given it. Null until the system has been asked. */
  private scheduled: Map<string, string> | null = null;

  constructor(private readonly shift: Shift) {}

  start(): void {
    const errand = this.shift.errand(() => this.updateSchedule());
    this.shift.watch(selectRemindedTrips, () => void errand.run());
    // iOS discards what was scheduled before permission was given.
    this.shift.service(NotificationPermission).access.subscribe(() => {
      this.scheduled = null;
      void errand.run();
    });
    void errand.run();
  }

  private async updateSchedule(): Promise<void> {
    const { notifications, clock } = this.shift.devices;
    const scheduled = (this.scheduled ??= new Map(
      (await notifications.scheduledIds()).map(id => [id, '']),
    ));
    const trips = this.shift.select(selectRemindedTrips);
    const overdueCount = trips.filter(
      trip => getReminderTimeMs(trip) <= clock.now(),
    ).length;
    const expected = new Map(
      trips
        .slice(0, overdueCount + MAX_SCHEDULED)
        .map(trip => this.createReminder(trip))
        .map(reminder => [reminder.notification.id, reminder]),
    );

    for (const [id, serialized] of scheduled) {
      if (serialized === JSON.stringify(expected.get(id))) continue;
      await notifications.remove(id);
      scheduled.delete(id);
    }
    for (const [id, reminder] of expected) {
      if (scheduled.has(id)) continue;
      if (reminder.atMs > clock.now())
        await notifications.schedule(reminder.notification, reminder.atMs);
      scheduled.set(id, JSON.stringify(reminder));
    }
  }

  private createReminder(trip: TripView): Reminder {
    const atMs = getReminderTimeMs(trip);
    const format = createFormat(this.shift.devices.locale, atMs);
    return {
      atMs,
      notification: {
        id: `reminder:${trip.id}`,
        title: 'Pickup in 1 hour',
        body: dotted(
          format.time(tripTime(trip)),
          passengerLabel(trip),
          trip.pickupCity,
        ),
        urgency: 'reminder',
        target: {
          type: 'pickup_reminder',
          tripId: trip.id,
          userId: this.shift.userId,
        },
      },
    };
  }
}
