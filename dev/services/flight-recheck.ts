import { setTimeout as sleep } from 'node:timers/promises';
import type { DataSource } from 'typeorm';
import { wakeSql } from '../../server/src/core/database/wakeups';
import { bookLook } from '../../server/src/modules/flights/flight-watcher';
import type { BookedFlight } from './flight-timetable';

const POLL_MS = 20;
const LONGEST_WAIT_MS = 15_000;

/** Settles once no look at a flight is due or running. */
export async function waitForFlightJobs(db: DataSource): Promise<void> {
  for (let waitedMs = 0; waitedMs < LONGEST_WAIT_MS; waitedMs += POLL_MS) {
    const busy = await db.query<object[]>(
      `SELECT FROM graphile_worker.jobs
       WHERE task_identifier = 'watch_flight' AND run_at <= now()
         AND coalesce(locked_at, run_at) > now() - interval '15 s'
       UNION ALL SELECT FROM flight_answers WHERE "turnUntil" > now()`,
    );
    if (busy.length === 0) return;
    await sleep(POLL_MS);
  }
}

/** Does what some minutes would: these flights' cached answers expire, and their next looks fall due. */
export async function recheckFlights(
  db: DataSource,
  bookings: BookedFlight[],
): Promise<void> {
  if (bookings.length === 0) return;
  // A look that is under way would store its old answer as new.
  await waitForFlightJobs(db);
  await db.query(
    `UPDATE flight_answers SET "askedAt" = NULL
     WHERE key LIKE ANY($1) OR (key LIKE 'airline %' AND failure IS NOT NULL)
     RETURNING ${wakeSql('key')}`,
    [bookings.map(({ plan }) => `flight % ${plan.number} %`)],
  );
  for (const { trip } of bookings) await bookLook(db.manager, trip.id);
}
