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
