import { metresBetween } from '@landau/contract';
import type { Fix } from '../../../core/devices';

const LONGEST_GAP_MS = 30_000;
const LONGEST_STEP_M = 100;
// A fix further behind than this shows a clock set back, not a repeat or a straggler.
const LATEST_ARRIVAL_MS = 10_000;

/** Thins a stream of fixes to one every 30 s or 100 m, whichever comes first. */
export class FixSampler {
  private kept: Fix | null = null;
  private passedOver: Fix | null = null;

  /** The fixes to keep now, oldest first. */
  take(fix: Fix): Fix[] {
    const { passedOver } = this;
    const behindMs = ((passedOver ?? this.kept)?.atMs ?? -Infinity) - fix.atMs;
    if (behindMs >= 0 && behindMs <= LATEST_ARRIVAL_MS) return [];
    const chosen: Fix[] = [];
    // The first fix after 30 s is too late, so the one before it is kept.
    const tooLate = this.kept && fix.atMs - this.kept.atMs > LONGEST_GAP_MS;
    const setBack = behindMs > 0;
    if (passedOver && (tooLate || setBack))
      chosen.push((this.kept = passedOver));
    const due = setBack || this.isDue(fix);
    if (due) chosen.push((this.kept = fix));
    this.passedOver = due ? null : fix;
    return chosen;
  }

  private isDue(fix: Fix): boolean {
    if (!this.kept) return true;
    const elapsedMs = fix.atMs - this.kept.atMs;
    // A jump smaller than the fix's own error is no movement.
    const step = Math.max(LONGEST_STEP_M, fix.accuracyM);
    return (
      elapsedMs >= LONGEST_GAP_MS ||
      Math.round(metresBetween(this.kept, fix)) >= step
    );
  }
}
