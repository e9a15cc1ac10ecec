import type { DataSource } from 'typeorm';
import { openDatabase } from './core/database/database';
import { Wakeups } from './core/database/wakeups';
import { serveHttp, type HttpOptions } from './core/http/http-server';
import { startWorker } from './core/job-worker';
import type { Mailer } from './core/mail';
import type { ServerModule } from './core/server-module';
import { upkeepModule } from './core/upkeep';
import { entities } from './entities';
import { AccessTokens } from './modules/accounts/access-tokens';
import { accountsModule } from './modules/accounts/accounts.routes';
import { Gate } from './modules/accounts/gate';
import { alertsModule } from './modules/alerts/alerts.routes';
import { chargesModule } from './modules/charges/charges.routes';
import { EXTRAS_SQL } from './modules/charges/charges.sql';
import type { PaymentGateway } from './modules/charges/payment-gateway.interface';
import { directionsModule } from './modules/directions/directions.routes';
import { DirectionsService } from './modules/directions/directions.service';
import type { Router } from './modules/directions/router.interface';
import { eventsModule } from './modules/events/events.routes';
import type { FlightProvider } from './modules/flights/flight-provider.interface';
import { watchFlight } from './modules/flights/flight-watcher';
import { flightsModule } from './modules/flights/flights.routes';
import { messagesSql } from './modules/messages/message-log.service';
import { messagesModule } from './modules/messages/messages.routes';
import { platformModule } from './modules/platform/platform.routes';
import { positionsModule } from './modules/positions/positions.routes';
import { syncModule } from './modules/sync/sync.routes';
import { tripLogModule } from './modules/trip-log/trip-log.routes';
import { tripLogSql } from './modules/trip-log/trip-log.sql';
import { TripReader } from './modules/trips/trip-reader';
import { tripsModule } from './modules/trips/trips.routes';

/** A service that is null is not set up, and its feature says so. */
export interface ServerOptions extends HttpOptions {
  databaseUrl: string;
  tokenSecret: string;
  mailer: Mailer;
  flightProvider: FlightProvider | null;
  router: Router | null;
  paymentGateway: PaymentGateway | null;
}

export interface RunningServer {
  port: number;
  db: DataSource;
  stop(): Promise<void>;
}

function assemble(
  options: ServerOptions,
  db: DataSource,
  wakeups: Wakeups,
): ServerModule[] {
  const accessTokens = new AccessTokens(options.tokenSecret);
  const parts = {
    ...options,
    db,
    wakeups,
    accessTokens,
    gate: new Gate(db, accessTokens),
    directions: new DirectionsService(options.router, options.logger),
    observeTrip: watchFlight,
    tripReader: new TripReader(db, {
      ...tripLogSql('driver'),
      extras: EXTRAS_SQL,
      messages: messagesSql('driver'),
    }),
  };
  // Express tries routes in order, so the busiest come first.
  const modules = [
    positionsModule,
    syncModule,
    tripsModule,
    tripLogModule,
    alertsModule,
    flightsModule,
    directionsModule,
    messagesModule,
    chargesModule,
    accountsModule,
    platformModule,
    eventsModule,
  ].map(build => build(parts));
  return [...modules, upkeepModule(db, modules)];
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { databaseUrl, logger } = options;
  const db = await openDatabase(databaseUrl, entities, logger);
  const wakeups = new Wakeups(databaseUrl, logger);
  await wakeups.listen();

  const modules = assemble(options, db, wakeups);
  const worker = await startWorker(
    databaseUrl,
    modules.flatMap(module => module.jobs ?? []),
    logger,
  );
  const http = await serveHttp(
    modules.flatMap(module => module.endpoints),
    options,
  );

  return {
    port: http.port,
    db,
    async stop() {
      await Promise.all([http.drain(), wakeups.close(), worker.stop()]);
      await db.destroy();
    },
  };
}
