import type { TripStatus } from '@landau/contract';
import type { Driver, Fleet } from '../support/fleet';
import { Dice } from './dice';
import type { Count } from './mishaps';

const CHANGES = ['cancellation', 'reassignment', 'edited booking'] as const;

/** Changes trips under the driver, through the platform's API. */
export class Dispatcher {
  private readonly deal: () => (typeof CHANGES)[number] | undefined;
  private readonly cancelled = new Set<string>();
  readonly reassigned = new Set<string>();
  private edits = 0;

  constructor(
    private readonly fleet: Fleet,
    private readonly colleague: Driver,
    seed: string,
    private readonly count: Count,
  ) {
    const dice = new Dice(`${seed} dispatcher`);
    this.deal = dice.deck([...CHANGES, ...Array(25).fill(undefined)]);
  }

  finalStatusOf(id: string): TripStatus {
    if (this.cancelled.has(id)) return 'cancelled';
    return this.reassigned.has(id) ? 'offered' : 'completed';
  }

  async meddle(id: string) {
    const change = this.deal();
    if (!change) return;
    try {
      if (change === 'cancellation') {
        await this.fleet.cancel(id);
        this.cancelled.add(id);
      } else if (change === 'reassignment') {
        await this.fleet.changeTrip(id, { driverId: this.colleague.id });
        this.reassigned.add(id);
      } else await this.fleet.changeTrip(id, { notes: `Edit ${++this.edits}` });
      this.count(change);
    } catch (error) {
      // The signature got there first.
      if (error.code !== 'trip_finished') throw error;
    }
  }
}
