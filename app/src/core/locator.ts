import type { Fix } from './devices';
import type { Shift } from './shift';
import { carryOn } from './turns';

const FIX_WAIT_MS = 5000;
const FRESH_FOR_MS = 60_000;
const SAVE_EVERY_MS = 15_000;
const LAST_FIX = 'last-fix';

export interface Whereabouts {
  /** Null when no position is known at all. */
  fix: Fix | null;
  fresh: boolean;
}

/** iOS marks a void fix with a negative accuracy. The server would refuse an entry that carried it. */
export const isSound = ({ lat, lng, accuracyM, atMs }: Fix): boolean =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  accuracyM >= 0 &&
  Number.isFinite(atMs);

/** Knows where the phone is, or else where it last was. */
export class Locator {
  private last: Fix | null = null;
  private savedAtMs = 0;

  constructor(private readonly shift: Shift) {}

  async restore(): Promise<void> {
    this.last = await this.shift.cache.read<Fix>(LAST_FIX);
  }

  note(fix: Fix): void {
    this.last = fix;
    if (Math.abs(fix.atMs - this.savedAtMs) < SAVE_EVERY_MS) return;
    this.savedAtMs = fix.atMs;
    this.shift.cache.write(LAST_FIX, fix).catch(carryOn);
  }

  lastKnown(): Whereabouts {
    return {
      fix: this.last,
      fresh: this.last !== null && this.isFresh(this.last),
    };
  }

  /** Asks for a new fix, and falls back on the last known one. Never rejects. */
  async locate(): Promise<Whereabouts> {
    const { clock, location } = this.shift.devices;
    const asked = { atMs: clock.now(), fix: this.last };
    const answer = await new Promise<Fix | null>(resolve => {
      const cancel = clock.after(FIX_WAIT_MS, () => resolve(null));
      void location.requestFix(FIX_WAIT_MS).then(resolve).finally(cancel);
    });
    // An app that was suspended meanwhile wakes somewhere else.
    if (!this.isFresh(asked)) return { fix: asked.fix, fresh: false };
    const fix = answer && isSound(answer) ? answer : null;
    const fresh = fix !== null && this.isFresh(fix);
    if (fix && (fresh || fix.atMs > (this.last?.atMs ?? 0))) this.note(fix);
    return { fix: this.last, fresh };
  }

  private isFresh({ atMs }: { atMs: number }): boolean {
    return Math.abs(this.shift.devices.clock.now() - atMs) <= FRESH_FOR_MS;
  }
}
