import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { createLogger } from '../../server/src/core/logger';
import { newSecret } from '../../server/src/core/secrets';
import { startServer, type RunningServer } from '../../server/src/server';
import { optionsFrom } from '../../server/src/server-options';
import { startFlightService, type FlightService } from './flight-service';
import type { LocalService } from './loopback';
import { startMailInbox, type MailInbox } from './mail-inbox';
import { startPaymentService, type PaymentService } from './payment-service';
import { ensureDatabase } from './postgres';
import { startRoadService } from './road-service';

export interface Backend extends LocalService {
  db: DataSource;
  /** All that another server process needs to join this one. */
  settings: Record<string, string>;
  flights: FlightService;
  inbox: MailInbox;
  payments: PaymentService;
  roads: LocalService;
}

export interface BackendOptions {
  /** Overrides the server's settings. A blank value leaves that service not set up. */
  settings?: Record<string, string>;
  logger?: Logger;
}

/** The real server with its real adapters, each talking to a stand-in on loopback. */
export async function startBackend(
  databaseName: string,
  options: BackendOptions = {},
): Promise<Backend> {
  const standIns = {
    flights: await startFlightService(async () => (await starting).db),
    inbox: await startMailInbox(),
    payments: await startPaymentService(),
    roads: await startRoadService(),
  };
  const settings = {
    DATABASE_URL: await ensureDatabase(databaseName),
    TOKEN_SECRET: newSecret(),
    HOST: '127.0.0.1',
    PORT: '0',
    SMTP_URL: standIns.inbox.url,
    MAIL_FROM: 'Landau <landau@example.com>',
    AEROAPI_URL: standIns.flights.url,
    AEROAPI_KEY: standIns.flights.key,
    OSRM_URL: standIns.roads.url,
    PAYMENT_URL: standIns.payments.url,
    PAYMENT_KEY: standIns.payments.key,
    ...options.settings,
  };
  const starting: Promise<RunningServer> = startServer(
    optionsFrom(settings, options.logger ?? createLogger('error')),
  );
  const server = await starting;
  return {
    ...standIns,
    settings,
    db: server.db,
    url: `http://127.0.0.1:${server.port}`,
    async stop() {
      await server.stop();
      await Promise.all(Object.values(standIns).map(standIn => standIn.stop()));
    },
  };
}
