import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { eventually } from '../../../../test/support/eventually';
import {
  createFleet,
  type Driver,
  type Fleet,
} from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';
import { lockTrip } from '../trips/trip-access';
import { changeTrip } from '../trips/trip-change';

const backend = useBackend();
let fleet: Fleet, driver: Driver, cursor: string | undefined;
beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
  cursor = undefined;
});

async function sync(wait: number | string = 0) {
  const reply = await driver.call(routes.sync, { query: { cursor, wait } });
  cursor = reply.cursor;
  return reply;
}

/** What a waiting device gets when this happens. Sitting out the wait fails. */
async function heardWhileWaiting(happen: () => Promise<unknown>) {
  await sync();
  const startedAt = performance.now();
  const [reply] = await Promise.all([
    sync(15).catch(refusal => refusal),
    // A shorter poll, begun later, is over once the long one is asleep.
    driver.call(routes.sync, { query: { cursor, wait: 0.03 } }).then(happen),
  ]);
  expect(performance.now() - startedAt).toBeLessThan(15_000);
  return reply;
}

describe('catching up', () => {
  test('a missing, garbled, foreign or future cursor gets a snapshot', async () => {
    const open = await fleet.addTrip(driver, 'accepted');
    const past = await fleet.addTrip(driver, 'cancelled');
    await fleet.addTrip(driver, 'declined');
    const foreign = await (
      await fleet.addDriver()
    ).call(routes.sync, { query: {} });
    for (cursor of [
      undefined,
      '',
      'garbled',
      foreign.cursor,
      `${driver.id}_999999999999999_0_0`,
    ]) {
      expect(await sync(15)).toMatchObject({
        reset: true,
        trips: [{ id: open.id }, { id: past.id }],
        user: { id: driver.id },
        company: { name: 'Harbor Livery' },
        templates: [],
      });
    }
  });

  test.each([0, 0.05, ''])(
    'no news after wait=%s is a cursor and empty lists',
    async wait => {
      await fleet.addTrip(driver);
      const { cursor } = await sync();
      expect(await sync(wait)).toEqual({
        cursor,
        reset: false,
        trips: [],
        removedTripIds: [],
        alerts: [],
      });
    },
  );

  test('days offline bring each trip as it stands and every alert in order', async () => {
    await sync();
    const [kept, lost] = [
      await fleet.addTrip(driver),
      await fleet.addTrip(driver),
    ];
    await fleet.changeTrip(kept.id, { notes: 'Two cases' });
    await fleet.changeTrip(lost.id, { driverId: null });
    await fleet.cancel(kept.id);
    await backend.db.query(
      `UPDATE alerts SET "createdAt" = now() - interval '9 days'`,
    );
    expect(await sync(60)).toMatchObject({
      reset: false,
      trips: [{ id: kept.id, status: 'cancelled', notes: 'Two cases' }],
      removedTripIds: [lost.id],
      alerts: [
        { type: 'trip_offered', tripId: kept.id },
        { type: 'trip_offered', tripId: lost.id },
        { type: 'trip_changed', tripId: kept.id },
        { type: 'trip_withdrawn', tripId: lost.id },
        { type: 'trip_cancelled', tripId: kept.id },
      ],
    });
  });

  test('a change that commits after a later one began is not skipped', async () => {
    const [slow, quick] = [
      await fleet.addTrip(driver),
      await fleet.addTrip(driver),
    ];
    await sync();
    let later;
    const meanwhile = await backend.db.transaction(async manager => {
      await changeTrip(
        manager,
        await lockTrip(manager, fleet.companyId, slow.id),
        { notes: 'Late' },
      );
      let done = false;
      later = fleet.cancel(quick.id).then(() => (done = true));
      await eventually(async () => {
        const blocked = await backend.db.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        expect(done || blocked.length > 0).toBe(true);
      });
      return sync();
    });
    await later;
    const after = await sync();
    expect(
      [...meanwhile.alerts, ...after.alerts].map(alert => alert.tripId),
    ).toEqual([slow.id, quick.id]);
    expect(after.trips).toContainEqual(
      expect.objectContaining({ notes: 'Late' }),
    );
  });
});

describe('a waiting device', () => {
  test('hears of an offer', async () => {
    expect(await heardWhileWaiting(() => fleet.addTrip(driver))).toMatchObject({
      trips: [{ status: 'offered' }],
      alerts: [{ type: 'trip_offered' }],
    });
  });

  test('hears of its own record, and of nothing else with it', async () => {
    const reply = await heardWhileWaiting(() =>
      driver.change({ canViewCharges: true }),
    );
    expect(reply.user.canViewCharges).toBe(true);
    expect(reply).not.toHaveProperty('company');
  });

  test("hears of the company's details, but not of a repeat of them", async () => {
    const rename = () =>
      fleet.platform(platformRoutes.putCompany, {
        body: { name: 'Lakeside Cars' },
      });
    expect((await heardWhileWaiting(rename)).company.name).toBe(
      'Lakeside Cars',
    );
    await rename();
    expect(await sync()).not.toHaveProperty('company');
  });

  test('hears of templates', async () => {
    const body = { templates: [{ body: 'Your driver has arrived!' }] };
    expect(
      await heardWhileWaiting(() =>
        fleet.platform(platformRoutes.putTemplates, { body }),
      ),
    ).toMatchObject(body);
  });

  test('is turned away when its account is disabled', async () => {
    expect(
      await heardWhileWaiting(() => driver.change({ active: false })),
    ).toMatchObject({ status: 403 });
  });

  test('hears what happened while the LISTEN connection was down, and what happens after', async () => {
    const duringGap = await heardWhileWaiting(async () => {
      const dropped = await backend.db.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'landau-listener'`,
      );
      expect(dropped).toHaveLength(1);
      await fleet.addTrip(driver);
    });
    expect(duringGap.alerts).toHaveLength(1);
    expect(
      (await heardWhileWaiting(() => fleet.addTrip(driver))).alerts,
    ).toHaveLength(1);
  });

  test('holds no database connection', async () => {
    await sync();
    const crowd = Array.from({ length: 40 }, () =>
      driver.call(routes.sync, { query: { cursor, wait: 15 } }),
    );
    await heardWhileWaiting(() => fleet.addTrip(driver));
    for (const { alerts } of await Promise.all(crowd))
      expect(alerts).toHaveLength(1);
  });
});
