import { randomUUID } from 'node:crypto';
import {
  startBackend,
  type Backend,
  type BackendOptions,
} from '../../dev/services/backend';
import { dropDatabase } from '../../dev/services/postgres';

/** The real server on a database of its own, which goes when it stops. */
export async function startTestBackend(
  options?: BackendOptions,
): Promise<Backend> {
  const database = `landau_test_${randomUUID().slice(0, 8)}`;
  const backend = await startBackend(database, options).catch(async error => {
    await dropDatabase(database);
    throw error;
  });
  return {
    ...backend,
    stop: () => backend.stop().finally(() => dropDatabase(database)),
  };
}

/** Gives a Jest file one backend. It is filled in before the first test. */
export function useBackend(options?: BackendOptions): Backend {
  const backend = {} as Backend;
  beforeAll(
    async () => void Object.assign(backend, await startTestBackend(options)),
  );
  afterAll(() => backend.stop());
  return backend;
}
