import type { DataSource } from 'typeorm';

/** Brings forward the server's waiting jobs of one kind, so that nobody has to wait for their time. */
export async function hurryJobs(db: DataSource, name: string): Promise<void> {
  await db.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM graphile_worker.jobs WHERE task_identifier = $1`,
    [name],
  );
}
