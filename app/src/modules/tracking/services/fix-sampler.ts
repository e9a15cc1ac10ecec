import { metresBetween } from '@landau/contract';
import type { Fix } from '../../../core/devices';

const LONGEST_GAP_MS = 30_000;
const LONGEST_STEP_M = 100;

/** Thins a stream of fixes to one every 30 s or 100 m, whichever comes first. */
export class FixSampler {
  private kept: Fix | null = null;
  private passedOver: Fix | null = null;

  /** The fixes to keep now, oldest first. */
  take(fix: Fix): Fix[] {
    const { passedOver } = this;
    if (fix.atMs === (passedOver ?? this.kept)?.atMs) return [];
    const chosen: Fix[] = [];
    // The first fix after 30 s is too late, so the one before it is kept.
    if (passedOver && this.kept && fix.atMs - this.kept.atMs > LONGEST_GAP_MS) {
      chosen.push((this.kept = passedOver));
    }
    const due = this.isDue(fix);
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
      elapsedMs < 0 ||
      elapsedMs >= LONGEST_GAP_MS ||
      Math.round(metresBetween(this.kept, fix)) >= step
    );
  }
}
