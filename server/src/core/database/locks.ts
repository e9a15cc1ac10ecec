import type { EntityManager } from 'typeorm';

/** A row lock that holds off other writers, but not rows that only refer to it. */
export const FOR_CHANGE = { mode: 'for_no_key_update' } as const;

/** Takes turns on an id whose row may not exist yet. */
export async function lockId(
  manager: EntityManager,
  id: string,
): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    id,
  ]);
}
