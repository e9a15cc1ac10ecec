import type { DataSource } from 'typeorm';
import { waitUntil } from '../../support/wait-until';

/** Resolves when no job in `db` is due, running or waiting for a retry. */
export const waitForJobs = (db: DataSource) =>
  waitUntil(async () =>
    expect(
      await db.query(
        'SELECT FROM graphile_worker.jobs WHERE run_at <= now() OR attempts > 0',
      ),
    ).toEqual([]),
  );
