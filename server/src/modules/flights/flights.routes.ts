import { routes } from '@landau/contract';
import type { Logger } from 'pino';
import type { Wakeups } from '../../core/database/wakeups';
import type { ServerModule } from '../../core/server-module';
import type { TripParts } from '../trips/trips.routes';
import { FlightFinder } from './flight-finder';
import type { FlightProvider } from './flight-provider.interface';
import { FlightWatcher, pruneWatches, watchJob } from './flight-watcher';
import { FlightsService } from './flights.service';
import { ProviderCache, pruneAnswers } from './provider-cache';

interface FlightParts extends TripParts {
  flightProvider: FlightProvider | null;
  wakeups: Wakeups;
  logger: Logger;
}

export function flightsModule(parts: FlightParts): ServerModule {
  const { db, gate, flightProvider, wakeups, logger } = parts;
  const finder = new FlightFinder(
    flightProvider,
    new ProviderCache(db, wakeups, logger),
  );
  const flights = new FlightsService(db, finder);
  // It runs with no provider too, so that setting a key covers trips already accepted.
  const watcher = new FlightWatcher(db, finder);
  return {
    endpoints: [
      gate.driver(routes.getFlight, ({ query }, caller) =>
        flights.lookUp(caller, query),
      ),
    ],
    jobs: [watchJob.handledBy(({ tripId }) => watcher.look(tripId))],
    prune: () => Promise.all([pruneAnswers(db), pruneWatches(db)]),
  };
}
