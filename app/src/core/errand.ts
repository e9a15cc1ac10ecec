import type { Clock, Unsubscribe } from './devices';

const FIRST_BACKOFF_MS = 1000;
const LONGEST_BACKOFF_MS = 30_000;

/** Work that is tried until it succeeds: one try at a time, backing off in between. */
export class Errand {
  private current: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private failures = 0;
  private backoff: { since: number; ms: number; cancel: Unsubscribe } | null =
    null;
  private working = false;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly work: () => Promise<void>,
  ) {}

  get isBusy(): boolean {
    return this.working || this.next !== null;
  }

  /** Settles, never rejecting, after a try that began after this call. */
  run(): Promise<void> {
    this.next ??= this.current.then(() => {
      this.next = null;
      this.current = this.attempt();
      return this.current;
    });
    return this.next;
  }

  /** Like `run`, but lets a backoff run its course. */
  runUnlessBackingOff(): Promise<void> {
    const { backoff } = this;
    // The distance counts either way, as the phone's clock can jump back.
    const waiting =
      backoff && Math.abs(this.clock.now() - backoff.since) < backoff.ms;
    return waiting ? this.settled() : this.run();
  }

  /** Cuts a backoff short, also the one that a try now under way may end in. */
  async resume(): Promise<void> {
    await this.settled();
    if (this.failures > 0) await this.run();
  }

  /** Ends a backoff whose timer may never fire, as in the background on Android. */
  resumeIfDue(): Promise<void> {
    return this.backoff ? this.runUnlessBackingOff() : this.settled();
  }

  settled(): Promise<void> {
    return this.next ?? this.current;
  }

  stop(): void {
    this.stopped = true;
    this.backoff?.cancel();
  }

  private async attempt(): Promise<void> {
    this.working = true;
    // Lets `current` be set before the work can ask for another run.
    await Promise.resolve();
    this.backoff?.cancel();
    this.backoff = null;
    try {
      if (!this.stopped) await this.work();
      this.failures = 0;
    } catch {
      if (this.stopped) return;
      const ms = Math.min(
        FIRST_BACKOFF_MS * 2 ** this.failures++,
        LONGEST_BACKOFF_MS,
      );
      const cancel = this.clock.after(ms, () => void this.run());
      this.backoff = { since: this.clock.now(), ms, cancel };
    } finally {
      this.working = false;
    }
  }
}
