import { routes } from '@landau/contract';
import type { DataSource } from 'typeorm';
import { whenDone } from '../../core/http/endpoint';
import type { ServerModule } from '../../core/server-module';
import type { Gate } from '../accounts/gate';
import { answerOffer, tripReassigned } from './offers.service';
import { readReservation } from './reservations.service';
import type { TripObserver } from './trip-change';
import type { TripReader } from './trip-reader';

/** What every module that works on trips is handed. */
export interface TripParts {
  db: DataSource;
  gate: Gate;
  tripReader: TripReader;
}

export function tripsModule(
  parts: TripParts & { observeTrip: TripObserver },
): ServerModule {
  const { db, gate, tripReader } = parts;
  return {
    endpoints: [
      gate.driver(routes.listTrips, ({ query }, caller) =>
        tripReader.page(caller.id, query.tab, query.cursor),
      ),
      gate.driver(routes.getTrip, ({ params }, caller) =>
        tripReader.get(caller.id, params.id),
      ),
      gate.driver(routes.acceptTrip, async ({ params }, caller) => {
        await answerOffer(parts, caller, params.id, 'accepted');
        const trip = await tripReader.find(caller.id, params.id);
        if (!trip) throw tripReassigned();
        return trip;
      }),
      gate.driver(routes.declineTrip, ({ params, body }, caller) =>
        whenDone(
          answerOffer(parts, caller, params.id, 'declined', body.reason),
        ),
      ),
      gate.driver(routes.getReservation, ({ params }, caller) =>
        readReservation(db, caller, params.id),
      ),
    ],
  };
}
