import { URGENT_ALERT_TYPES, type Alert } from '@landau/contract';
import type { SystemNotification } from '../../../core/devices';
import type { Shift } from '../../../core/shift';
import { createFormat } from '../../../shared/format/format';
import { alertBody } from '../alert-text';
import { alertShown, selectToShow, selectUnread } from '../store/alerts.slice';

/** One place in the tray for a trip, and one for its flight, so that news replaces what it outdates. */
const slotOf = ({ type, tripId }: Alert): string =>
  `${URGENT_ALERT_TYPES.includes(type) ? 'trip' : type}:${tripId}`;

/** Keeps the system's tray in step with the alerts. In front, the banner shows them instead. */
export class AlertTray {
  private occupied: Set<string>;

  constructor(private readonly shift: Shift) {
    this.occupied = this.unreadSlots();
  }

  start(): void {
    const { shift } = this;
    const errand = shift.errand(() => this.update());
    const update = (): void => void errand.run();
    shift.watch(selectToShow, update);

    shift.onEnd(shift.devices.presence.onChange(update));
    update();
  }

  private unreadSlots(): Set<string> {
    return new Set(this.shift.select(selectUnread).map(slotOf));
  }

  private async update(): Promise<void> {
    const { notifications, permissions, presence } = this.shift.devices;
    const unread = this.unreadSlots();
    for (const slot of this.occupied) {
      if (!unread.has(slot)) await notifications.remove(slot);
    }
    this.occupied = unread;

    if (presence.isInFront() || this.shift.select(selectToShow).length === 0)
      return;
    // The system drops a notification silently without permission, and that is not shown.
    if ((await permissions.readNotifications()) !== 'granted') return;
    for (const alert of this.shift.select(selectToShow)) {
      this.occupied.add(slotOf(alert));
      await notifications.show(this.notificationFor(alert));
      this.shift.dispatch(alertShown(alert.id));
    }
    await this.shift.flushCache();
  }

  private notificationFor(alert: Alert): SystemNotification {
    const { locale, clock } = this.shift.devices;
    const { type, tripId, userId, title } = alert;
    return {
      id: slotOf(alert),
      title,
      body: alertBody(alert, createFormat(locale, clock.now()), 'date'),
      urgency: URGENT_ALERT_TYPES.includes(type) ? 'urgent' : 'update',
      target: { type, tripId, userId },
    };
  }
}
