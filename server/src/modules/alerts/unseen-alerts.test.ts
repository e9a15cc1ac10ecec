import { routes } from '@landau/contract';
import { hurryJobs } from '../../../../dev/services/hurry-jobs';
import { eventually } from '../../../../test/support/eventually';
import { createFleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
const JOB = 'mail_unseen_alerts';

/** A driver in a company of their own, who has been offered this many trips. */
async function offered(count: number, preferences = {}) {
  const fleet = await createFleet(backend);
  const driver = await fleet.addDriver({ role: 'manager' });
  await driver.call(routes.updateMe, { body: preferences });
  for (let trip = 0; trip < count; trip++) await fleet.addTrip(driver);
  const { alerts } = await driver.call(routes.sync, { query: {} });
  return {
    ...fleet,
    driver,
    alerts,
    ids: alerts.map(alert => alert.id),
    confirm: body => driver.call(routes.confirmAlerts, { body }),
    mails: () =>
      backend.inbox.mails.filter(
        ({ to, subject }) =>
          to === driver.email && subject.startsWith('Landau:'),
      ),
  };
}

test('a receipt reaches the platform once, and reading an alert counts as one', async () => {
  const { driver, ids, confirm, events } = await offered(3);
  expect(await events()).toEqual([]);
  await Promise.all([
    confirm({ shownIds: [ids[0]] }),
    confirm({ shownIds: [ids[0]] }),
  ]);
  await confirm({ readIds: [ids[1]] });
  expect(await events()).toMatchObject(
    ids.slice(0, 2).map(alertId => ({
      type: 'alert_shown',
      data: { alertId, alertType: 'trip_offered' },
    })),
  );
  const { alerts } = await driver.call(routes.sync, { query: {} });
  expect(alerts.map(alert => alert.read)).toEqual([false, true, false]);
});

test('a device has two minutes to confirm', async () => {
  const { alerts } = await offered(1);
  const [{ due }] = await backend.db.query(
    'SELECT max(run_at) AS due FROM graphile_worker.jobs WHERE task_identifier = $1',
    [JOB],
  );
  expect((due - Date.parse(alerts[0].createdAt)) / 60_000).toBeCloseTo(2, 0);
});

describe('once the two minutes are up', () => {
  let away, partly, muted, disabled;
  beforeAll(async () => {
    [away, partly, muted, disabled] = await Promise.all([
      offered(2),
      offered(2),
      offered(1, { notifyTripOffers: false, notifyNewReservations: true }),
      offered(1),
    ]);
    await away.changeTrip(away.alerts[0].tripId, { vehicleLabel: 'Sprinter' });
    await away.cancel(away.alerts[1].tripId);
    // Another driver's receipts count for nothing.
    await partly.confirm({ shownIds: [partly.ids[0], ...away.ids] });
    await muted.addTrip(null, 'offered', { bookedBy: 'client' });
    await disabled.driver.change({ active: false });

    await hurryJobs(backend.db, JOB);
    await eventually(async () =>
      expect(
        await backend.db.query('SELECT FROM graphile_worker.jobs'),
      ).toEqual([]),
    );
  });

  test('unconfirmed alerts go out in one mail, in order, with an event for each', async () => {
    expect(away.mails()).toMatchObject([{ subject: 'Landau: 4 trip updates' }]);
    expect(away.mails()[0].text).toMatch(
      /New trip offer.*New trip offer.*Vehicle changed.*Trip cancelled/s,
    );
    expect(await away.events()).toMatchObject(
      Array(4).fill({ type: 'alert_unconfirmed', data: { mailed: true } }),
    );
  });

  test('a confirmed alert is left out', async () => {
    expect(partly.mails()).toMatchObject([
      { subject: 'Landau: New trip offer' },
    ]);
    expect(await partly.events('alert_unconfirmed')).toMatchObject([
      { data: { alertId: partly.ids[1] } },
    ]);
  });

  test("a muted offer and a client's reservation are not mailed", async () => {
    expect(muted.mails()).toEqual([]);
    expect(await muted.events()).toEqual([]);
  });

  test('a disabled driver gets no mail, and the platform is told so', async () => {
    expect(disabled.mails()).toEqual([]);
    expect(await disabled.events()).toMatchObject([
      { data: { mailed: false } },
    ]);
  });
});
