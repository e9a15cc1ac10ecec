import { randomUUID } from 'node:crypto';
import { defineJob } from '../../server/src/core/jobs';
import { useBackend } from '../support/test-backend';
import { waitUntil } from '../support/wait-until';

const backend = useBackend();

/** Adds a job that another worker locked `lockAgeMin` minutes ago. Its key is also that worker's id. */
async function addLockedJob(name: string, lockAgeMin: number, payload = {}) {
  const key = randomUUID();
  await backend.db.transaction(async manager => {
    await defineJob(name).add(manager, payload, { key });
    await manager.query(
      `UPDATE graphile_worker._private_jobs
       SET locked_by = key, locked_at = now() - $2 * interval '1 minute'
       WHERE key = $1`,
      [key, lockAgeMin],
    );
  });
  return key;
}

const findJobs = (key: string) =>
  backend.db.query(
    'SELECT locked_by FROM graphile_worker.jobs WHERE key = $1',
    [key],
  );

async function runUnlockJob() {
  const key = randomUUID();
  await defineJob('unlock_abandoned_jobs').add(backend.db.manager, {}, { key });
  await waitUntil(async () => expect(await findJobs(key)).toEqual([]));
}

test('a mail job that has been locked for over 5 minutes runs again', async () => {
  const mail = { to: 'driver@example.com', subject: 'Trip cancelled' };
  await addLockedJob('send_mail', 6, { ...mail, text: 'Osei, 2:00 PM' });
  await runUnlockJob();
  await waitUntil(() => expect(backend.inbox.mails).toMatchObject([mail]));
});

test.each([
  ['send_mail', 3],
  ['prune', 60],
])(
  'a %s job that has run for %i minutes keeps its lock',
  async (name, lockAgeMin) => {
    const key = await addLockedJob(name, lockAgeMin);
    await runUnlockJob();
    expect(await findJobs(key)).toEqual([{ locked_by: key }]);
  },
);
