import type {
  Clock,
  Notifications,
  NotificationTarget,
  SystemNotification,
  Unsubscribe,
} from '../../../app/src/core/devices';
import { Observable } from '../../../app/src/core/observable';
import type { Conditions } from '../conditions';
import { Listeners } from './listeners';

const LONGEST_TIMER_MS = 2 ** 31 - 1;

export class StandInTray implements Notifications {
  private readonly taps = new Listeners<NotificationTarget>();
  readonly shown = new Observable<SystemNotification[]>([]);
  readonly scheduled = new Map<string, { atMs: number; cancel: Unsubscribe }>();
  readonly onOpen = this.taps.add;

  constructor(
    private readonly conditions: Observable<Conditions>,
    private readonly clock: Clock,
  ) {}

  async show(notification: SystemNotification): Promise<void> {
    this.drop(notification.id);
    if (this.conditions.get().notifications === 'granted')
      this.shown.set([notification, ...this.shown.get()]);
  }

  async schedule(
    notification: SystemNotification,
    atMs: number,
  ): Promise<void> {
    this.drop(notification.id);
    const waitMs = Math.min(atMs - this.clock.now(), LONGEST_TIMER_MS);
    this.scheduled.set(notification.id, {
      atMs,
      cancel: this.clock.after(waitMs, () => this.show(notification)),
    });
  }

  async scheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async remove(id: string): Promise<void> {
    this.drop(id);
  }

  async removeAll(): Promise<void> {
    for (const id of this.scheduled.keys()) this.drop(id);
    this.shown.set([]);
  }

  tap({ id, target }: SystemNotification): void {
    this.drop(id);
    this.conditions.set({ ...this.conditions.get(), inFront: true });
    this.taps.tell(target);
  }

  private drop(id: string): void {
    this.scheduled.get(id)?.cancel();
    this.scheduled.delete(id);
    this.shown.set(
      this.shown.get().filter(notification => notification.id !== id),
    );
  }
}
