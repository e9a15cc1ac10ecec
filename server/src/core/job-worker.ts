import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type WorkerEvents,
} from 'graphile-worker';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { JobHandler } from './jobs';

const CONCURRENCY = 5;
const RESTART_DELAY_MS = 1000;

/** Forwards only `message`, because graphile-worker's log metadata contains job payloads. */
export const createWorkerLogger = (logger: Logger): WorkerLogger =>
  new WorkerLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
  });

/** graphile-worker's default pool removes its error listeners before its connections close. */
function createPool(connectionString: string, logger: Logger): pg.Pool {
  const logConnectionError = (err: Error): void =>
    logger.warn({ err }, 'Job worker connection lost');
  return new pg.Pool({
    connectionString,
    max: CONCURRENCY,
    connectionTimeoutMillis: 10_000,
  })
    .on('connect', client => client.on('error', logConnectionError))
    .on('error', () => undefined);
}

/**
 * Runs `handlers` until `stop` is called. A runner exits when a database outage
 * prevents it from recording a job's result, so the worker then unlocks that
 * runner's jobs and starts a new runner.
 */
export async function startWorker(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): Promise<{ stop(): Promise<void> }> {
  const pgPool = createPool(databaseUrl, logger);
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');
  let workerPoolId = '';

  function startRunner(): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      workerPoolId = workerPool.id;
    });
    return run({
      pgPool,
      events,
      concurrency: CONCURRENCY,
      pollInterval: 2000,
      noHandleSignals: true,
      logger: createWorkerLogger(logger),
      // Without batching, a failure to record a result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: Object.fromEntries(handlers.map(job => [job.name, job.run])),
      crontab: handlers
        .flatMap(job => (job.schedule ? `${job.schedule} ${job.name}` : []))
        .join('\n'),
    });
  }

  async function waitForRunnerExit(runner: Runner): Promise<void> {
    await Promise.race([runner.promise, stopRequested]);
    await Promise.allSettled([runner.stop(), runner.promise]);
  }

  async function superviseRunner(firstRunner: Runner): Promise<void> {
    await waitForRunnerExit(firstRunner);
    while (!stopController.signal.aborted) {
      try {
        await pgPool.query('SELECT graphile_worker.force_unlock_workers($1)', [
          [workerPoolId],
        ]);
        await waitForRunnerExit(await startRunner());
      } catch (err) {
        logger.warn({ err }, 'Job runner restart failed');
        await sleep(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunner(await startRunner());
  return {
    async stop() {
      stopController.abort();
      await supervision;
      await pgPool.end();
    },
  };
}
