import { routes } from '@landau/contract';
import type { DataSource } from 'typeorm';
import { endpoint, whenDone } from './http/endpoint';
import { pruneRateLimits } from './rate-limit';
import type { ServerModule } from './server-module';

const PRUNE_JOB = 'prune';
// Far above the timeouts of every job but pruning, so only a dead process holds a lock this long.
const JOB_LOCK_TIMEOUT = '5 minutes';

/** graphile-worker itself unlocks a dead process's jobs only after 4 hours. */
async function unlockAbandonedJobs(db: DataSource): Promise<void> {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - $1::interval AND task_identifier <> $2`,
    [JOB_LOCK_TIMEOUT, PRUNE_JOB],
  );
}

/** The health check, job recovery, and the daily pruning of every other module's old rows. */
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
    jobs: [
      { name: PRUNE_JOB, schedule: '17 8 * * *', run: prune },
      {
        name: 'unlock_abandoned_jobs',
        schedule: '* * * * *',
        run: () => unlockAbandonedJobs(db),
      },
    ],
  };
}
