import { Observable } from '../../../core/observable';
import type { Shift } from '../../../core/shift';

const REST_MS = 700;

/** After a tap, the next stage or the next offer slides under the thumb. It must not take a double tap. */
export class TapGuard {
  readonly resting = new Observable(false);

  constructor(private readonly shift: Shift) {}

  /** Starts a rest. False when one is already under way. */
  rest(): boolean {
    if (this.resting.get()) return false;
    this.resting.set(true);
    this.shift.devices.clock.after(REST_MS, () => this.resting.set(false));
    return true;
  }
}
