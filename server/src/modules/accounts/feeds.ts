import type { EntityManager } from 'typeorm';
import { nextVersionSql, wakeSql } from '../../core/database/wakeups';

// Transactions lock a trip, then users in id order, then their company, so none deadlock.

/** Tells these users' devices that there is news, and gives each feed's new version. */
export async function advanceUserFeeds(
  manager: EntityManager,
  userIds: string[],
): Promise<{ userId: string; feedVersion: number }[]> {
  // A separate statement: an UPDATE whose snapshot predates the lock can deadlock on an old row version.
  await manager.query(
    'SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds],
  );
  return manager.query(
    `WITH advanced AS (
       UPDATE users SET "feedVersion" = ${nextVersionSql('"feedVersion"')}
       WHERE id = ANY($1)
       RETURNING id, "feedVersion", ${wakeSql('id::text')}
     )
     SELECT id AS "userId", "feedVersion" FROM advanced`,
    [userIds],
  );
}

/** Tells every device of the company that its details or templates changed. */
export async function advanceCompanyFeed(
  manager: EntityManager,
  companyId: string,
): Promise<void> {
  await manager.query(
    `UPDATE companies SET "feedVersion" = ${nextVersionSql('"feedVersion"')}
     WHERE id = $1 RETURNING ${wakeSql('id::text')}`,
    [companyId],
  );
}
