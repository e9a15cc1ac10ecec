import type { Clock } from '../../app/src/core/devices';

/** Time passes only when a test says so. */
export class ManualClock implements Clock {
  private readonly timers = new Set<{ dueAt: number; task(): void }>();
  private uptime = 0;
  /** What the phone's clock shows at uptime zero. Change it to make the clock jump. */
  setting = Date.now();

  now = () => this.setting + this.uptime;

  after = (ms: number, task: () => void) => {
    const timer = { dueAt: this.uptime + ms, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** With `timersRun` off, it passes as it does for an Android app in the background. */
  advance(ms: number, timersRun = true) {
    this.uptime += ms;
    const due = [...this.timers].filter(
      ({ dueAt }) => timersRun && dueAt <= this.uptime,
    );
    for (const timer of due.sort((one, other) => one.dueAt - other.dueAt)) {
      if (this.timers.delete(timer)) timer.task();
    }
  }
}
