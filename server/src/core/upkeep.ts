import { routes } from '@landau/contract';
import type { DataSource } from 'typeorm';
import { endpoint, whenDone } from './http/endpoint';
import { pruneRateLimits } from './rate-limit';
import type { ServerModule } from './server-module';

/** The health check, and the daily pruning of every other module's old rows. */
export function upkeepModule(
  db: DataSource,
  modules: ServerModule[],
): ServerModule {
  async function prune(): Promise<void> {
    for (const module of modules) await module.prune?.();
    await pruneRateLimits(db);
  }

  return {
    endpoints: [
      endpoint(
        routes.checkHealth,
        () => null,
        () => whenDone(db.query('SELECT')),
      ),
    ],
    jobs: [{ name: 'prune', schedule: '17 8 * * *', run: prune }],
  };
}
