import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';

export interface JobHandler {
  name: string;
  /** A cron time, for work that repeats by itself. */
  schedule?: string;
  run(payload: unknown): Promise<void>;
}

interface JobTiming {
  runAt?: Date;
  /** A job replaces a waiting one with the same key. */
  key?: string;
}

export interface Job<Payload> {
  /** Commits, or not, with the manager's transaction. */
  add(
    manager: EntityManager,
    payload: Payload,
    timing?: JobTiming,
  ): Promise<void>;
  handledBy(handler: (payload: Payload) => Promise<void>): JobHandler;
}

export function defineJob<Payload extends object>(name: string): Job<Payload> {
  return {
    async add(manager, payload, { runAt, key } = {}) {
      await manager.query(
        'SELECT FROM graphile_worker.add_job($1, $2, run_at => $3, job_key => $4)',
        [name, JSON.stringify(payload), runAt, key],
      );
    },
    handledBy: handler => ({
      name,
      run: payload => handler(payload as Payload),
    }),
  };
}

// The worker's own metadata holds job payloads, so only its message is passed on.
export const workerLogger = (logger: Logger): WorkerLogger =>
  new WorkerLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
  });

export const startWorker = (
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): Promise<Runner> =>
  run({
    connectionString: databaseUrl,
    concurrency: 5,
    maxPoolSize: 5,
    pollInterval: 2000,
    noHandleSignals: true,
    logger: workerLogger(logger),
    taskList: Object.fromEntries(handlers.map(job => [job.name, job.run])),
    crontab: handlers
      .flatMap(job => (job.schedule ? `${job.schedule} ${job.name}` : []))
      .join('\n'),
  });
