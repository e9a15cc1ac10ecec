import { runMigrations } from 'graphile-worker';
import type { Pool, QueryResultRow } from 'pg';
import type { Logger } from 'pino';
import { DataSource, type DataSourceOptions } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';
import { createWorkerLogger } from '../job-worker';
import { hashSecret } from '../secrets';
import { migrations } from './migrations';

const MIGRATION_LOCK = 0x4c616e64;

export const poolOf = (db: DataSource): Pool =>
  (db.driver as PostgresDriver).master as Pool;

/** Connects and applies pending migrations, one starting process at a time. */
export async function openDatabase(
  url: string,
  entities: DataSourceOptions['entities'],
  logger: Logger,
): Promise<DataSource> {
  const db = await new DataSource({
    type: 'postgres',
    // TypeORM's own URL parser knows no sockets or SSL options.
    extra: {
      connectionString: url,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    },
    applicationName: 'landau',
    connectTimeoutMS: 10_000,
    parseInt8: true,
    installExtensions: false,
    entities,
    migrations,
    poolErrorHandler: (err: unknown) =>
      logger.warn({ err }, 'Database connection lost'),
  })
    .initialize()
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(
        `DATABASE_URL: Cannot open the database (${message || code})`,
      );
    });

  await db.transaction(async lockHolder => {
    await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [
      MIGRATION_LOCK,
    ]);
    await runMigrations({
      connectionString: url,
      logger: createWorkerLogger(logger),
    });
    await db.runMigrations();
  });
  return db;
}

export type PreparedQuery<Row> = (...values: unknown[]) => Promise<Row[]>;

/** For hot paths: planned once per connection, with no entities built. */
export function prepare<Row extends QueryResultRow>(
  db: DataSource,
  text: string,
): PreparedQuery<Row> {
  const name = hashSecret(text).slice(0, 24);
  return async (...values) =>
    (await poolOf(db).query<Row>({ name, text, values })).rows;
}
