import { routes, STAGES } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import { apiCaller } from '../../dev/api-caller';
import { drawSignature } from '../../dev/sample/signature';
import { createFleet } from '../support/fleet';
import { useBackend } from '../support/test-backend';
import { MemoryServer } from './memory-server';

const backend = useBackend();

async function realServer() {
  const fleet = await createFleet(backend);
  backend.payments.control.mode = 'approve';
  return {
    caller: (bearer?) => apiCaller(backend.url, bearer),
    addDriver: fleet.addDriver,
    deactivate: driver => driver.change({ active: false }),
    offer: driver => fleet.addTrip(driver),
    reassign: (trip, driver) =>
      fleet.changeTrip(trip.id, { driverId: driver.id }),
    declineCards: () => (backend.payments.control.mode = 'decline'),
  };
}

async function memoryServer() {
  const server = new MemoryServer();
  const caller = (bearer?) => async (route, input) => {
    const { status, data } = await server.answer(route, input, bearer);
    return status === 200 ? data : Promise.reject({ status, ...data });
  };
  return {
    caller,
    addDriver(fields?) {
      const user = server.addUser(fields);
      return Object.assign(user, { call: caller(user.id) });
    },
    deactivate: driver => (driver.active = false),
    offer: driver => server.offer(driver.id),
    reassign: (trip, driver) => server.offer(driver.id, trip.id),
    declineCards: () => (server.declinesCards = true),
  };
}

describe.each([
  ['the real server', realServer],
  ['the in-memory server', memoryServer],
])('%s', (_, start) => {
  let world, driver, params;
  const entry = (stage, more = {}) => ({
    params,
    body: {
      id: randomUUID(),
      stage,
      recordedAt: new Date().toISOString(),
      ...more,
    },
  });
  const charge = (idempotencyKey = randomUUID()) =>
    driver.call(routes.createPayment, {
      params,
      body: { amountMinor: 12000, idempotencyKey },
    });

  beforeEach(async () => {
    world = await start();
    driver = await world.addDriver({ canViewCharges: true });
    params = { id: (await world.offer(driver)).id };
  });

  test('signs in a typed address, and refuses a wrong password and a disabled account', async () => {
    const signIn = password =>
      world.caller()(routes.signIn, {
        body: { email: ` ${driver.email.toUpperCase()} `, password },
      });
    const { accessToken } = await signIn(driver.password);
    expect(await world.caller(accessToken)(routes.getMe, {})).toMatchObject({
      id: driver.id,
    });
    await expect(signIn('another')).rejects.toMatchObject({
      status: 401,
      message: 'Wrong email or password',
    });
    await world.deactivate(driver);
    await expect(signIn(driver.password)).rejects.toMatchObject({
      status: 403,
      message: 'Account disabled, contact your dispatcher',
    });
  });

  test('wakes a waiting sync when an offer is accepted, however often', async () => {
    const { cursor } = await driver.call(routes.sync, { query: {} });
    const waiting = driver.call(routes.sync, { query: { cursor, wait: 15 } });
    await driver.call(routes.acceptTrip, { params });
    await driver.call(routes.acceptTrip, { params });
    expect((await waiting).trips).toMatchObject([{ status: 'accepted' }]);
    expect(
      (await driver.call(routes.listTrips, { query: { tab: 'upcoming' } }))
        .items,
    ).toHaveLength(1);
  });

  test('drops a declined trip, and names an overlong reason', async () => {
    const decline = reason =>
      driver.call(routes.declineTrip, { params, body: { reason } });
    await expect(decline('x'.repeat(201))).rejects.toMatchObject({
      status: 400,
      fields: { reason: 'Use at most 200 characters' },
    });
    await decline('Vehicle in service');
    await expect(driver.call(routes.getTrip, { params })).rejects.toMatchObject(
      { status: 404 },
    );
  });

  test('answers 409 after a reassignment, and keeps late work as evidence', async () => {
    await driver.call(routes.acceptTrip, { params });
    await world.reassign(params, await world.addDriver());
    await expect(
      driver.call(routes.acceptTrip, { params }),
    ).rejects.toMatchObject({ status: 409, message: 'Trip was reassigned' });
    expect(await driver.call(routes.logStage, entry('en_route'))).toEqual({
      evidenceOnly: true,
      trip: null,
    });
  });

  test('takes stages in order and once each, and completes only with a signature', async () => {
    await driver.call(routes.acceptTrip, { params });
    await expect(
      driver.call(routes.logStage, entry('on_location')),
    ).rejects.toMatchObject({ status: 409, code: 'stage_out_of_order' });
    for (const sent of STAGES.slice(0, 3).map(stage => entry(stage))) {
      await driver.call(routes.logStage, sent);
      await driver.call(routes.logStage, sent);
    }
    await expect(
      driver.call(routes.logStage, entry('dropped_off')),
    ).rejects.toMatchObject({ status: 400 });
    const signature = {
      id: randomUUID(),
      signerName: 'K. Osei',
      imageBase64: await drawSignature(),
    };
    expect(
      (await driver.call(routes.logStage, entry('dropped_off', { signature })))
        .trip,
    ).toMatchObject({
      status: 'completed',
      logEntries: STAGES.map(stage => ({ stage })),
      signature: { signerName: 'K. Osei', signedBy: 'passenger' },
    });
  });

  test('counts repeated and bad positions', async () => {
    await driver.call(routes.acceptTrip, { params });
    const row = {
      tripId: params.id,
      lat: 41.9,
      lng: -87.6,
      recordedAt: new Date().toISOString(),
    };
    const body = { positions: [row, row, { ...row, lat: 91 }] };
    expect(await driver.call(routes.postPositions, { body })).toEqual({
      stored: 1,
      duplicates: 1,
      skipped: 1,
    });
  });

  test('charges once for one key, and never past the balance', async () => {
    await driver.call(routes.acceptTrip, { params });
    await driver.call(routes.saveExtras, {
      params,
      body: { waitMinutes: 5, tollsMinor: 694, parkingMinor: 0 },
    });
    const payment = await charge();
    expect(await charge(payment.idempotencyKey)).toMatchObject({
      id: payment.id,
      status: 'succeeded',
    });
    await expect(charge()).rejects.toMatchObject({
      status: 409,
      code: 'over_balance',
    });
    expect(await driver.call(routes.getCharges, { params })).toMatchObject({
      totalMinor: 12694,
      balanceMinor: 694,
    });
  });

  test('stores a declined payment, and refuses charges without the permission', async () => {
    await driver.call(routes.acceptTrip, { params });
    world.declineCards();
    expect(await charge()).toMatchObject({
      status: 'failed',
      failureReason: 'Insufficient funds',
    });
    await expect(
      (await world.addDriver()).call(routes.getCharges, { params }),
    ).rejects.toMatchObject({ status: 403 });
  });
});
