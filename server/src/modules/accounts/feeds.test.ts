import { createFleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';
import { advanceUserFeeds } from './feeds';

const TRANSACTION_COUNT = 600;
const CONCURRENCY = 10;

const backend = useBackend();

test("concurrent transactions advance one user's feed without a deadlock", async () => {
  const fleet = await createFleet(backend);
  const { id } = await fleet.addDriver();
  const versions = new Set<number>();

  async function advanceRepeatedly() {
    for (let count = 0; count < TRANSACTION_COUNT / CONCURRENCY; count++) {
      await backend.db.transaction(async manager => {
        // The lock that a foreign key to the user takes.
        if (count % 2 === 0)
          await manager.query('SELECT FROM users WHERE id = $1 FOR KEY SHARE', [
            id,
          ]);
        const [feed] = await advanceUserFeeds(manager, [id]);
        versions.add(feed.feedVersion);
      });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, advanceRepeatedly));
  expect(versions.size).toBe(TRANSACTION_COUNT);
});
