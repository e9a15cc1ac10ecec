import type { Flight, FlightQuery } from '@landau/contract';
import type { DataSource } from 'typeorm';
import { RateLimit } from '../../core/rate-limit';
import { DAY_MS, HOUR_MS } from '../../core/time';
import type { Caller } from '../accounts/gate';
import { findOwnTrip } from '../trips/trip-access';
import type { FlightFinder } from './flight-finder';
import { pickupOf, watchFlight } from './flight-watcher';
import { QUICKEST_PACE_MS } from './watch-pace';

/** A driver's own look-ups. Only those that reach the provider count against their allowance. */
export class FlightsService {
  private readonly allowances: RateLimit[];

  constructor(
    private readonly db: DataSource,
    private readonly finder: FlightFinder,
  ) {
    this.allowances = [
      new RateLimit(db, 'flights-hourly', 40, HOUR_MS),
      new RateLimit(db, 'flights-daily', 200, DAY_MS),
    ];
  }

  async lookUp(
    caller: Caller,
    { tripId, ...query }: FlightQuery,
  ): Promise<Flight> {
    const { manager } = this.db;
    const trip = tripId ? await findOwnTrip(manager, caller, tripId) : null;
    let paid = false;
    const { flight } = await this.finder.find({
      ...query,
      pickup: trip && (await pickupOf(manager, trip)),
      freshForMs: () => QUICKEST_PACE_MS,
      pay: async () => {
        for (const limit of this.allowances) await limit.spend(caller.id);
        paid = true;
      },
    });
    // The platform hears now what the driver has just seen, at no further cost.
    if (trip && paid) await watchFlight(manager, trip);
    return flight;
  }
}
