import { randomUUID } from 'node:crypto';
import { DataSource } from 'typeorm';
import { startMailInbox } from '../../../dev/services/mail-inbox';
import { dropDatabase, ensureDatabase } from '../../../dev/services/postgres';
import {
  startServerProcess,
  type ServerProcess,
} from '../../support/server-process';

async function createDeployment() {
  const databaseName = `landau_test_${randomUUID().slice(0, 8)}`;
  const inbox = await startMailInbox();
  const settings = {
    DATABASE_URL: await ensureDatabase(databaseName),
    TOKEN_SECRET: randomUUID(),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'landau@example.com',
  };
  const db = await new DataSource({
    type: 'postgres',
    extra: { connectionString: settings.DATABASE_URL, max: 2 },
  }).initialize();
  const servers: ServerProcess[] = [];
  return {
    settings,
    inbox,
    db,
    async startServer(overrides = {}) {
      const server = await startServerProcess({ ...settings, ...overrides });
      servers.push(server);
      return server;
    },
    async tearDown() {
      for (const { child } of servers) child.kill('SIGKILL');
      await Promise.all([
        ...servers.map(server => server.stop()),
        db.destroy(),
        inbox.stop(),
      ]);
      await dropDatabase(databaseName);
    },
  };
}

/** Gives a Jest file an empty database, an SMTP server and the settings for server processes. */
export function useDeployment() {
  const deployment = {} as Awaited<ReturnType<typeof createDeployment>>;
  beforeAll(
    async () => void Object.assign(deployment, await createDeployment()),
  );
  afterAll(() => deployment.tearDown());
  return deployment;
}
