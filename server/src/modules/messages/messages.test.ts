import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { randomUUID } from 'node:crypto';
import { createFleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let fleet, driver;

beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
});

const bodiesOf = list => list.map(({ body }) => body);
const put = (...bodies) =>
  fleet.platform(platformRoutes.putTemplates, {
    body: { templates: bodies.map(body => ({ body })) },
  });
const listed = async (reader = driver) =>
  bodiesOf((await reader.call(routes.listTemplates, {})).items);
const sync = (cursor?) => driver.call(routes.sync, { query: { cursor } });

describe('templates', () => {
  test("a company's drivers get its own, in order, until it clears them", async () => {
    expect(await listed()).toEqual([]);
    await put(' Your driver has arrived! ', 'ETA {eta} min');
    expect(await listed()).toEqual([
      'Your driver has arrived!',
      'ETA {eta} min',
    ]);
    expect(
      await listed(await (await createFleet(backend)).addDriver()),
    ).toEqual([]);

    const { cursor } = await sync();
    await put();
    expect((await sync(cursor)).templates).toEqual([]);
  });

  test('saving the same list again changes nothing', async () => {
    const first = await put('Here');
    const { cursor } = await sync();
    expect(await put('Here')).toEqual(first);
    expect((await sync(cursor)).templates).toBeUndefined();
  });

  test('lists saved at once do not mix', async () => {
    await Promise.all(['a', 'b', 'c'].map(name => put(name, name)));
    expect((await listed()).join('')).toMatch(/^(aa|bb|cc)$/);
  });

  test.each([
    ['Gate {gate} in {eta}', /Unknown placeholder \{gate\}/],
    ['x'.repeat(301), /at most 300/],
    ['  ', /Required/],
  ])(
    'bad template %# is refused with its cause, and the old list stays',
    async (body, cause) => {
      await put('x'.repeat(300));
      await expect(put('Fine', body)).rejects.toMatchObject({
        status: 400,
        fields: { 'templates.1.body': expect.stringMatching(cause) },
      });
      expect(await listed()).toEqual(['x'.repeat(300)]);
    },
  );
});

describe('the message log', () => {
  const message = (body, sentAt = '2027-03-04T08:00:00-06:00') => ({
    id: randomUUID(),
    body,
    sentAt,
  });
  const log = (trip, body, sender = driver) =>
    sender.call(routes.logMessage, { params: trip, body });

  test('keeps each text once, in the order sent, and tells dispatch', async () => {
    const trip = await fleet.addTrip(driver, 'accepted');
    const first = message("I'm at 5th & Main <b>🚗</b>\nDoor 3");
    await Promise.all([log(trip, first), log(trip, first)]);
    const receipt = await log(
      trip,
      message('Clock set back', '2020-01-01T00:00:00Z'),
    );

    expect(bodiesOf(receipt.trip.messages)).toEqual([
      first.body,
      'Clock set back',
    ]);
    expect((await fleet.record(trip.id)).messages[0]).toEqual({
      ...first,
      tripId: trip.id,
      driverId: driver.id,
      sentAt: '2027-03-04T14:00:00.000Z',
    });
    expect(await fleet.events('message_opened')).toHaveLength(2);
  });

  test("a reassigned driver's late upload reaches dispatch, and not the next driver", async () => {
    const trip = await fleet.addTrip(driver, 'accepted');
    const next = await fleet.addDriver();
    await fleet.changeTrip(trip.id, { driverId: next.id });
    expect((await log(trip, message('On my way'))).trip).toBeNull();
    expect(bodiesOf((await fleet.record(trip.id)).messages)).toEqual([
      'On my way',
    ]);
    expect(
      (await next.call(routes.getTrip, { params: trip })).messages,
    ).toEqual([]);
  });

  test("refuses a blank text, an offer, someone else's trip and an id in use", async () => {
    const trip = await fleet.addTrip(driver, 'accepted');
    const sent = message('Here');
    await log(trip, sent);
    const statusOf = (...args) => log(...args).catch(({ status }) => status);
    expect(await statusOf(trip, message(' '))).toBe(400);
    expect(await statusOf(await fleet.addTrip(driver), message('Hi'))).toBe(
      409,
    );
    expect(await statusOf(trip, message('Hi'), await fleet.addDriver())).toBe(
      404,
    );
    expect(await statusOf(await fleet.addTrip(driver, 'accepted'), sent)).toBe(
      409,
    );
  });
});
