import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_FOLDER = '/var/run/postgresql';

/** `DATABASE_URL`, or else the local server as the current user. */
function serverUrl(): URL {
  if (process.env.DATABASE_URL) return new URL(process.env.DATABASE_URL);
  const url = new URL('postgres://localhost/postgres');
  url.username = userInfo().username;
  // Debian and Ubuntu let a local user in without a password on the socket only.
  if (existsSync(`${DEBIAN_SOCKET_FOLDER}/.s.PGSQL.5432`)) {
    url.searchParams.set('host', DEBIAN_SOCKET_FOLDER);
  }
  return url;
}

async function onServer<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: serverUrl().href,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** One line that says what to do, or null when PostgreSQL is ready for us. */
export async function postgresAdvice(): Promise<string | null> {
  const example =
    'DATABASE_URL=postgres://user:password@localhost:5432/postgres';
  try {
    const { rowCount } = await onServer(client =>
      client.query(
        'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
      ),
    );
    return rowCount
      ? null
      : `This PostgreSQL user cannot create databases. Grant it CREATEDB, or name another: ${example}`;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `Cannot reach PostgreSQL (${message || code}). Start it, or set ${example}`;
  }
}

/** Creates the database unless it is there, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async client => {
    const found = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (!found.rowCount)
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
  const url = serverUrl();
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(async client => {
    // `WITH (FORCE)` fails for a non-superuser while an autovacuum worker is connected.
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}
