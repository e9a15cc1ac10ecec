import type { Page } from '@landau/contract';
import {
  platformEvent,
  type EventType,
  type PlatformEvent,
} from '@landau/contract/platform';
import type { DataSource, EntityManager } from 'typeorm';
import { replyColumns } from '../../core/database/reply-sql';
import {
  nextVersionSql,
  wakeSql,
  type Wakeups,
} from '../../core/database/wakeups';
import { badCursor } from '../../core/http/api-error';
import { ago, DAY_MS } from '../../core/time';

const PAGE_SIZE = 500;
const KEPT_FOR_MS = 90 * DAY_MS;

const wakeKey = (companyId: string): string => `events ${companyId}`;

/** Tells the platform what happened. It locks the company's row, so call it last. */
export async function recordEvent(
  manager: EntityManager,
  driver: { id: string; companyId: string },
  event: { type: EventType; tripId: string; data?: object },
): Promise<void> {
  await manager.query(
    `WITH counted AS (
       UPDATE companies SET "lastEventId" = ${nextVersionSql('"lastEventId"')}
       WHERE id = $1 RETURNING "lastEventId", ${wakeSql('$6')}
     )
     INSERT INTO events ("companyId", id, type, "tripId", "driverId", data, "createdAt")
     SELECT $1, "lastEventId", $2, $3, $4, $5, clock_timestamp() FROM counted`,
    [
      driver.companyId,
      event.type,
      event.tripId,
      driver.id,
      event.data ?? {},
      wakeKey(driver.companyId),
    ],
  );
}

export async function listEvents(
  { db, wakeups }: { db: DataSource; wakeups: Wakeups },
  companyId: string,
  { cursor, wait }: { cursor?: string; wait: number },
): Promise<Page<PlatformEvent>> {
  const after = cursor || '0';
  if (!/^\d{1,15}$/.test(after)) throw badCursor();
  const items = await wakeups.waitFor({
    keys: [wakeKey(companyId)],
    seconds: wait,
    look: () =>
      db.query<PlatformEvent[]>(
        `SELECT ${replyColumns('e', platformEvent, { id: 'e.id::text' })} FROM events e
         WHERE e."companyId" = $1 AND e.id > $2 ORDER BY e.id LIMIT ${PAGE_SIZE}`,
        [companyId, after],
      ),
    isNews: events => events.length > 0,
  });
  return { items, nextCursor: items.at(-1)?.id ?? after };
}

export async function pruneEvents(db: DataSource): Promise<void> {
  await db.query('DELETE FROM events WHERE "createdAt" < $1', [
    ago(KEPT_FOR_MS),
  ]);
}
