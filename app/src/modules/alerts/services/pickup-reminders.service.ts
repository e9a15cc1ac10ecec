import { passengerLabel } from '@landau/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { SystemNotification } from '../../../core/devices';
import type { Shift } from '../../../core/shift';
import { createFormat } from '../../../shared/format/format';
import { dotted } from '../../../shared/format/words';
import { selectUser } from '../../account/store/account.slice';
import type { TripView } from '../../trips/store/trip-view';
import { selectUpcoming } from '../../trips/store/trips.selector';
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
);

interface Reminder {
  notification: SystemNotification;
  atMs: number;
}

/** Schedules a reminder on the phone for each trip not yet started, and moves or drops it with the trip. */
export class PickupReminders {
  /** Each reminder as the system was last given it. Null until the system has been asked. */
  private placed: Map<string, string> | null = null;

  constructor(private readonly shift: Shift) {}

  start(): void {
    const errand = this.shift.errand(() => this.update());
    this.shift.watch(selectRemindedTrips, () => void errand.run());
    // iOS discards what was scheduled before permission was given.
    this.shift.service(NotificationPermission).access.subscribe(() => {
      this.placed = null;
      void errand.run();
    });
    void errand.run();
  }

  private async update(): Promise<void> {
    const { notifications, clock } = this.shift.devices;
    const placed = (this.placed ??= new Map(
      (await notifications.scheduledIds()).map(id => [id, '']),
    ));
    const reminders = this.shift
      .select(selectRemindedTrips)
      .map(trip => this.reminderFor(trip));
    const alreadyDue = reminders.filter(
      ({ atMs }) => atMs <= clock.now(),
    ).length;
    const wanted = new Map(
      reminders
        .slice(0, alreadyDue + MAX_SCHEDULED)
        .map(reminder => [reminder.notification.id, reminder]),
    );

    for (const [id, was] of placed) {
      if (was === JSON.stringify(wanted.get(id))) continue;
      await notifications.remove(id);
      placed.delete(id);
    }
    for (const [id, reminder] of wanted) {
      if (placed.has(id)) continue;
      if (reminder.atMs > clock.now())
        await notifications.schedule(reminder.notification, reminder.atMs);
      placed.set(id, JSON.stringify(reminder));
    }
  }

  private reminderFor(trip: TripView): Reminder {
    const atMs = Date.parse(trip.pickupAt) - LEAD_MS;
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
