import { routes } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import { chargeableTrip } from '../../../../test/support/chargeable-trip';
import { createFleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();

const codeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );
const fifty = <Result>(act: () => Promise<Result>) =>
  Promise.all(Array.from({ length: 50 }, act));

test('the bill adds items, tolls and parking, and takes off what is paid or pending', async () => {
  const trip = await chargeableTrip(backend, 'accepted', {
    chargeItems: [
      { label: 'Transfer', amountMinor: 14500 },
      { label: 'Discount', amountMinor: -500 },
    ],
    prepaidMinor: 2000,
  });
  await trip.saveExtras(694, 1200);
  for (const [mode, amount] of [
    ['approve', 1000],
    ['decline', 7000],
    ['stall', 3000],
  ] as const) {
    trip.setCard(mode);
    await trip.charge(amount);
  }
  expect(await trip.bill()).toMatchObject({
    totalMinor: 15894,
    paidMinor: 3000,
    pendingMinor: 3000,
    balanceMinor: 9894,
    currency: 'USD',
    cardLast4: '4417',
    payments: [
      { status: 'succeeded' },
      { status: 'failed', failureReason: 'Insufficient funds' },
      { status: 'pending' },
    ],
  });
  expect(JSON.stringify(await trip.bill())).not.toContain(trip.card.reference);
  expect(await codeOf(trip.charge(9895))).toBe('over_balance');
  expect(await codeOf(trip.charge(9894))).toBe('ok');
});

test('an amount must be a whole number above zero', async () => {
  const trip = await chargeableTrip(backend);
  for (const amount of [0, -1, 1.5, '120', null, 2 ** 31])
    expect(await codeOf(trip.charge(amount))).toBe('invalid');
  expect(trip.taken()).toEqual([]);
});

test('50 simultaneous charges with one key take the money once', async () => {
  const trip = await chargeableTrip(backend);
  const key = randomUUID();
  const payments = await fifty(() => trip.charge(12000, key));
  expect(new Set(payments.map(({ id }) => id)).size).toBe(1);
  expect(trip.taken()).toEqual([12000]);
  expect(await trip.fleet.events('payment_succeeded')).toHaveLength(1);
});

test('50 simultaneous charges with 50 keys take the money once', async () => {
  const trip = await chargeableTrip(backend);
  const codes = await fifty(() => codeOf(trip.charge()));
  expect(codes.sort()).toEqual(['ok', ...Array(49).fill('over_balance')]);
  expect(trip.taken()).toEqual([12000]);
});

test('50 simultaneous part charges stop at the balance', async () => {
  const trip = await chargeableTrip(backend);
  await fifty(() => codeOf(trip.charge(2500)));
  expect(trip.taken()).toEqual([2500, 2500, 2500, 2500]);
});

test('a key gives its payment again, also after a reassignment, and no other amount', async () => {
  const trip = await chargeableTrip(backend);
  const payment = await trip.charge(5000);
  const key = payment.idempotencyKey;
  expect(await codeOf(trip.charge(5001, key))).toBe('key_reused');

  await trip.fleet.changeTrip(trip.id, { driverId: null });
  expect(await trip.charge(5000, key.toUpperCase())).toEqual(payment);
  expect(
    await trip.driver.call(routes.getPayment, { params: payment }),
  ).toEqual(payment);
  expect(await codeOf(trip.charge(5000))).toBe('not_found');
  expect(await codeOf(trip.bill())).toBe('not_found');
  expect(trip.taken()).toEqual([5000]);
});

test('one key sent to several trips at once charges one of them', async () => {
  const { fleet, driver } = await chargeableTrip(backend);
  const trips = await Promise.all(
    [1, 2, 3].map(() => fleet.addTrip(driver, 'accepted')),
  );
  const body = { amountMinor: 100, idempotencyKey: randomUUID() };
  const codes = await Promise.all(
    trips.map(params =>
      codeOf(driver.call(routes.createPayment, { params, body })),
    ),
  );
  expect(codes.sort()).toEqual(['key_reused', 'key_reused', 'ok']);
});

test.each([
  ['offered', {}, 'not_chargeable'],
  ['declined', {}, 'not_found'],
  ['cancelled', {}, 'ok'],
  ['completed', {}, 'ok'],
  ['accepted', { card: null }, 'no_card'],
  ['accepted', { prepaidMinor: 1 }, 'over_balance'],
] as const)(
  'charging a trip that is %s with %j: %s',
  async (status, fields, code) => {
    const trip = await chargeableTrip(backend, status, fields);
    expect(await codeOf(trip.charge())).toBe(code);
  },
);

test('an offer that was cancelled cannot be charged', async () => {
  const trip = await chargeableTrip(backend, 'offered');
  await trip.fleet.cancel(trip.id);
  expect(await codeOf(trip.charge())).toBe('not_chargeable');
});

test('only the permitted driver of the trip reaches its money', async () => {
  const trip = await chargeableTrip(backend);
  const payment = await trip.charge(100);
  const tryAll = ({ call }) =>
    Promise.all(
      [
        trip.bill(call),
        trip.charge(100, payment.idempotencyKey, call),
        call(routes.getPayment, { params: payment }),
      ].map(codeOf),
    );
  for (const fleet of [trip.fleet, await createFleet(backend)]) {
    const other = await fleet.addDriver({
      role: 'manager',
      canViewCharges: true,
    });
    expect(await tryAll(other)).toEqual(Array(3).fill('not_found'));
  }
  await trip.driver.change({ role: 'manager', canViewCharges: false });
  expect(await tryAll(trip.driver)).toEqual(Array(3).fill('not_allowed'));
});

test('no other reply or alert carries a fare or card digits', async () => {
  const trip = await chargeableTrip(backend, 'accepted', {
    bookedBy: 'client',
  });
  const { call, change } = trip.driver;
  const params = { id: trip.id };
  await trip.charge(7391);
  await change({ role: 'manager', canViewCharges: false });
  const before = await call(routes.getTrip, { params });
  await trip.fleet.changeTrip(trip.id, {
    chargeItems: [{ label: 'Hourly hire', amountMinor: 86753 }],
  });
  const replies = await Promise.all([
    call(routes.getTrip, { params }),
    call(routes.sync, { query: {} }),
    call(routes.listTrips, { query: { tab: 'upcoming' } }),
    call(routes.getReservation, { params }),
    call(routes.acceptTrip, { params }),
  ]);
  expect(replies[0].updatedAt > before.updatedAt).toBe(true);
  const withoutIds = JSON.stringify([
    replies,
    await trip.saveExtras(0),
  ]).replace(/[\da-f-]{36}/g, '');
  expect(withoutIds).not.toMatch(
    /\b(4417|73\.?91|867\.?53|120\.00)\b|Hourly hire|last4|amountMinor/i,
  );
});

describe('with no payment service', () => {
  const bare = useBackend({ settings: { PAYMENT_URL: '' } });

  test('the bill shows, and a charge is refused and not stored', async () => {
    const trip = await chargeableTrip(bare);
    await expect(trip.charge()).rejects.toMatchObject({
      status: 503,
      code: 'payments_not_set_up',
    });
    expect(await trip.bill()).toMatchObject({
      paymentsSetUp: false,
      balanceMinor: 12000,
      payments: [],
    });
  });
});
