import { routes } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as forward } from 'node:http';
import { apiCaller } from '../../../../dev/api-caller';
import { hurryJobs } from '../../../../dev/services/hurry-jobs';
import { serveOnLoopback } from '../../../../dev/services/loopback';
import { chargeableTrip } from '../../../../test/support/chargeable-trip';
import { eventually } from '../../../../test/support/eventually';
import { startServerProcess } from '../../../../test/support/server-process';
import { useBackend } from '../../../../test/support/test-backend';
import { createLogger } from '../../core/logger';
import { httpPaymentGateway } from './payment-gateway.adapter';
import { GATEWAY_TIMEOUT_MS } from './payment-gateway.interface';
import { SettlementService } from './settlement.service';

const backend = useBackend();

afterEach(() => jest.restoreAllMocks());

/** What the job does, without the wait for the worker's next poll. */
function askAgain(paymentId: string) {
  const gateway = httpPaymentGateway(
    backend.payments.url,
    backend.payments.key,
  );
  return new SettlementService(
    backend.db,
    gateway,
    createLogger('error'),
  ).askAgain(paymentId);
}

async function secondsToNextTry(paymentId: string) {
  const [job] = await backend.db.query(
    'SELECT run_at FROM graphile_worker.jobs WHERE key = $1',
    [paymentId],
  );
  return (job.run_at - Date.now()) / 1000;
}

test.each([
  ['reject', 'failed', []],
  ['reject, approve', 'failed', []],
  ['decline, approve', 'failed', []],
  ['approve, decline', 'succeeded', [12000]],
  ['stall, stall', 'pending', []],
  ['stall, decline', 'failed', []],
  ['stall, reject', 'pending', []],
  ['crash, crash', 'pending', [12000]],
  ['crash, reject', 'pending', [12000]],
  ['crash, reject, approve', 'succeeded', [12000]],
  ['stall, crash, approve', 'succeeded', [12000]],
])(
  'a gateway set to %s leaves the payment %s',
  async (modes, status, taken) => {
    const [first, ...later] = modes.split(', ');
    const trip = await chargeableTrip(backend);
    trip.setCard(first);
    const { id } = await trip.charge();
    for (const mode of later) {
      trip.setCard(mode);
      await askAgain(id);
    }
    expect(await trip.bill()).toMatchObject({
      payments: [{ status }],
      balanceMinor: status === 'failed' ? 12000 : 0,
    });
    expect(trip.taken()).toEqual(taken);
    expect(await trip.fleet.events(`payment_${status}`)).toHaveLength(1);
  },
);

test('a gateway that times out, first and later, leaves the payment pending', async () => {
  const trip = await chargeableTrip(backend);
  const timeout = jest.spyOn(AbortSignal, 'timeout');
  const received = jest.spyOn(backend.payments.charges, 'set');
  async function timingOut(act) {
    const timer = new AbortController();
    timeout.mockReturnValueOnce(timer.signal);
    received.mockClear();
    const result = act();
    await eventually(() => expect(received).toHaveBeenCalled());
    expect(timeout).toHaveBeenLastCalledWith(GATEWAY_TIMEOUT_MS);
    timer.abort();
    return result;
  }

  trip.setCard('hang');
  const { id, status } = await timingOut(trip.charge);
  expect(status).toBe('pending');
  await timingOut(() => askAgain(id));
  expect((await trip.bill()).pendingMinor).toBe(12000);

  trip.setCard('approve');
  await askAgain(id);
  expect((await trip.bill()).paidMinor).toBe(12000);
  expect(trip.taken()).toEqual([12000]);
});

test('later tries keep the first card, and never stop or wait over 15 minutes', async () => {
  const trip = await chargeableTrip(backend);
  trip.setCard('stall');
  const { id } = await trip.charge();
  expect(await secondsToNextTry(id)).toBeLessThanOrEqual(10);

  await trip.fleet.changeTrip(trip.id, {
    card: { reference: 'another', last4: '0005' },
  });
  await backend.db.query('UPDATE payments SET tries = 9000 WHERE id = $1', [
    id,
  ]);
  await askAgain(id);
  expect(await secondsToNextTry(id)).toBeCloseTo(900, -2);
  expect(backend.payments.charges.get(id)).toMatchObject({
    cardReference: trip.card.reference,
  });
  expect(await trip.bill()).toMatchObject({
    cardLast4: '0005',
    payments: [{ cardLast4: '4417', status: 'pending' }],
  });
});

test("a server killed between the gateway's answer and its commit takes the money once", async () => {
  const trip = await chargeableTrip(backend);
  const key = randomUUID();
  // Settling ends with an event, which needs the company's row. Holding it stops the server just short of its commit.
  const blocker = backend.db.createQueryRunner();
  await blocker.startTransaction();
  const gateway = await serveOnLoopback(async (request, response) => {
    await blocker.query(
      'SELECT FROM companies WHERE id = $1 FOR NO KEY UPDATE',
      [trip.fleet.companyId],
    );
    const { url, method, headers } = request;
    request.pipe(
      forward(backend.payments.url + url, { method, headers }, answer =>
        answer.pipe(response),
      ),
    );
  });
  const { url, child } = await startServerProcess({
    ...backend.settings,
    PAYMENT_URL: gateway.url,
  });

  try {
    const reply = trip
      .charge(12000, key, apiCaller(url, trip.driver.accessToken))
      .catch(() => 'lost');
    const [{ pid }] = await blocker.query('SELECT pg_backend_pid() AS pid');
    await eventually(async () => {
      expect(trip.taken()).toEqual([12000]);
      expect(
        await backend.db.query(
          'SELECT pid FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))',
          [pid],
        ),
      ).toHaveLength(1);
    });
    child.kill('SIGKILL');
    await once(child, 'close');
    expect(await reply).toBe('lost');
    expect((await trip.bill()).payments).toMatchObject([{ status: 'pending' }]);
  } finally {
    child.kill('SIGKILL');
    await blocker.rollbackTransaction();
    await Promise.all([blocker.release(), gateway.stop()]);
  }

  await expect(trip.charge()).rejects.toMatchObject({ code: 'over_balance' });
  const payment = await trip.charge(12000, key);
  await hurryJobs(backend.db, 'settle_payment');
  await eventually(async () =>
    expect(
      await trip.driver.call(routes.getPayment, { params: payment }),
    ).toMatchObject({ status: 'succeeded' }),
  );
  expect(trip.taken()).toEqual([12000]);
  expect(await trip.fleet.events('payment_succeeded')).toHaveLength(1);
});
