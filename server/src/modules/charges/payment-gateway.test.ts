import { json } from 'node:stream/consumers';
import { serveOnLoopback } from '../../../../dev/services/loopback';
import { httpPaymentGateway } from './payment-gateway.adapter';

const charge = {
  companyId: 'company',
  tripId: 'trip',
  cardReference: 'card',
  amountMinor: 12000,
  currency: 'USD',
};

async function exchange(status: number, reply: unknown = '') {
  const requests: object[] = [];
  const service = await serveOnLoopback(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({
      method,
      url,
      bearer: headers.authorization,
      body: await json(request),
    });
    response
      .writeHead(status, { Location: '/elsewhere' })
      .end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  });
  const answer = await httpPaymentGateway(`${service.url}/v1`, 'secret')
    .charge({ paymentId: 'payment', ...charge })
    .catch(() => 'unknown');
  await service.stop();
  return { requests, answer };
}

test('a charge is sent as documented', async () => {
  expect(await exchange(200, { status: 'succeeded', receipt: 7 })).toEqual({
    requests: [
      {
        method: 'PUT',
        url: '/v1/charges/payment',
        bearer: 'Bearer secret',
        body: charge,
      },
    ],
    answer: { status: 'succeeded', failureReason: null },
  });
});

test.each([400, 401, 403, 422])(
  '%i means that nothing was charged',
  async status => {
    expect((await exchange(status)).answer).toEqual({ status: 'rejected' });
  },
);

test.each([
  [200, '<html>Maintenance</html>'],
  [200, { status: 'approved' }],
  [202, { status: 'succeeded' }],
  [307, ''],
  [404, ''],
  [429, ''],
  [500, { status: 'failed' }],
])('%i with %j leaves the result unknown', async (status, reply) => {
  expect(await exchange(status, reply)).toMatchObject({
    requests: [{}],
    answer: 'unknown',
  });
});

test('an unreadable reason does not hide a decline', async () => {
  for (const failureReason of ['', 51, 'a\0b', 'x'.repeat(1001)]) {
    const { answer } = await exchange(200, { status: 'failed', failureReason });
    expect(answer).toEqual({ status: 'failed', failureReason: null });
  }
});
