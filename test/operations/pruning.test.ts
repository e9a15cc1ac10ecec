import { routes } from '@landau/contract';
import { createFleet } from '../support/fleet';
import { useBackend } from '../support/test-backend';
import { waitUntil } from '../support/wait-until';
import { waitForJobs } from './support/wait-for-jobs';

const backend = useBackend();

const TIMESTAMP_COLUMNS = {
  mailed_codes: 'expiresAt',
  alerts: 'createdAt',
  sign_ins: 'expiresAt',
  events: 'createdAt',
  vehicle_positions: 'receivedAt',
};
const PERMANENT_TABLES = ['trips', 'log_entries', 'signatures', 'users'];
const TABLES = [
  'rate_limits',
  ...Object.keys(TIMESTAMP_COLUMNS),
  'refresh_tokens',
  'device_tokens',
  ...PERMANENT_TABLES,
];

async function listNonEmptyTables() {
  const rows = await backend.db.query(
    TABLES.map(
      table => `(SELECT '${table}' AS name FROM ${table} LIMIT 1)`,
    ).join(' UNION ALL '),
  );
  return TABLES.filter(table => rows.some(row => row.name === table));
}

async function ageRowsAndPrune(days: number) {
  for (const [table, column] of Object.entries(TIMESTAMP_COLUMNS)) {
    await backend.db.query(
      `UPDATE ${table} SET "${column}" = "${column}" - $1 * interval '24 hours'`,
      [days],
    );
  }
  await backend.db.query('UPDATE rate_limits SET expire = expire - $1', [
    days * 86_400_000,
  ]);
  await backend.db.query(`SELECT FROM graphile_worker.add_job('prune')`);
  await waitForJobs(backend.db);
}

test('the prune job is in the crontab', async () => {
  await waitUntil(async () =>
    expect(
      await backend.db.query(
        `SELECT FROM graphile_worker._private_known_crontabs WHERE identifier = 'prune'`,
      ),
    ).toHaveLength(1),
  );
});

test('each table is pruned after its documented retention period', async () => {
  const fleet = await createFleet(backend);
  const driver = await fleet.addDriver();
  const trip = await fleet.addTrip(driver, 'completed');
  await driver.call(routes.saveDeviceToken, {
    body: { token: 'phone', platform: 'ios' },
  });
  // Retention counts from receivedAt, so a wrong recordedAt must not shorten it.
  const positions = [
    {
      tripId: trip.id,
      lat: 41.9,
      lng: -87.6,
      recordedAt: '2001-01-01T00:00:00Z',
    },
  ];
  await driver.call(routes.postPositions, { body: { positions } });
  await waitForJobs(backend.db);
  expect(await listNonEmptyTables()).toEqual(TABLES);

  const retentionDays = {};
  let elapsedDays = 0;
  for (const day of [0, 1, 6, 7, 29, 30, 89, 90, 179, 180, 3650]) {
    await ageRowsAndPrune(day - elapsedDays);
    elapsedDays = day;
    const nonEmptyTables = await listNonEmptyTables();
    for (const table of TABLES)
      if (!nonEmptyTables.includes(table)) retentionDays[table] ??= day;
  }
  expect(retentionDays).toEqual({
    rate_limits: 1,
    mailed_codes: 7,
    alerts: 30,
    events: 90,
    sign_ins: 90,
    refresh_tokens: 90,
    device_tokens: 90,
    vehicle_positions: 180,
  });
});
