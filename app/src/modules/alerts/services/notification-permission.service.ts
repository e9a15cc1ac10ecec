import type { NotificationAccess } from '../../../core/devices';
import { Observable } from '../../../core/observable';
import type { Shift } from '../../../core/shift';

export class NotificationPermission {
  readonly access = new Observable<NotificationAccess>('granted');
  readonly exactAlarmsAllowed = new Observable(true);

  constructor(private readonly shift: Shift) {
    const { permissions, presence } = shift.devices;
    const check = shift.errand(async () => {
      this.access.set(await permissions.readNotifications());
      this.exactAlarmsAllowed.set(await permissions.canScheduleExactAlarms());
    });
    // The driver may be back from Settings.
    shift.onEnd(presence.onChange(() => void check.run()));
    void check.run();
  }

  /** By the system's prompt while it can still appear, and in Settings after that. */
  async ask(): Promise<void> {
    const { permissions } = this.shift.devices;
    if (this.access.get() === 'denied')
      await permissions.openSettings('notifications');
    else this.access.set(await permissions.requestNotifications());
  }
}
