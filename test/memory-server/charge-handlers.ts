import { randomUUID } from 'node:crypto';
import type { MemoryServer } from './memory-server';
import { refuse } from './refuse';

const sum = items =>
  items.reduce((total, { amountMinor }) => total + amountMinor, 0);

export function chargeHandlers(server: MemoryServer) {
  function getCharges({ params }, user) {
    if (!user.canViewCharges)
      refuse('not_allowed', 'Your account does not have access to charges');
    const booked = server.bookings.get(params.id);
    const { trip, items, payments } =
      booked?.trip.driverId === user.id
        ? booked
        : refuse('not_found', 'Trip not found');
    const { tollsMinor = 0, parkingMinor = 0 } = trip.extras ?? {};
    const totalMinor = sum(items) + tollsMinor + parkingMinor;
    const paidMinor = sum(
      payments.filter(({ status }) => status === 'succeeded'),
    );
    const amounts = {
      tollsMinor,
      parkingMinor,
      totalMinor,
      paidMinor,
      prepaidMinor: 0,
      pendingMinor: 0,
      balanceMinor: totalMinor - paidMinor,
    };
    return {
      ...amounts,
      items,
      payments,
      currency: server.company.currency,
      cardLast4: '4480',
      paymentsSetUp: true,
    };
  }

  function createPayment({ params, body }, user) {
    const { payments, balanceMinor, currency, cardLast4 } = getCharges(
      { params },
      user,
    );
    const earlier = payments.find(
      ({ idempotencyKey }) => idempotencyKey === body.idempotencyKey,
    );
    if (earlier) return earlier;
    if (body.amountMinor > balanceMinor)
      refuse('over_balance', 'The amount is more than the balance');
    payments.push({
      ...body,
      ...(server.declinesCards
        ? { status: 'failed', failureReason: 'Insufficient funds' }
        : { status: 'succeeded', failureReason: null }),
      id: randomUUID(),
      tripId: params.id,
      currency,
      cardLast4,
      createdBy: user.id,
      createdAt: new Date().toISOString(),
    });
    server.change(server.bookings.get(params.id)!.trip);
    return payments.at(-1);
  }

  return { getCharges, createPayment };
}
