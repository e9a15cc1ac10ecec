import type { Charges, Payment, PaymentInput } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import type { DataSource, EntityManager } from 'typeorm';
import { brokenUniqueKey } from '../../core/database/failures';
import { wouldChange } from '../../core/equality';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Caller } from '../accounts/gate';
import {
  currentDriverOf,
  findOwnTrip,
  lockHeldTrip,
} from '../trips/trip-access';
import { presentPayment, readBill } from './bill.service';
import { FareEntity, PaymentEntity } from './charges.entity';
import {
  announcePayment,
  bookNextTry,
  type SettlementService,
} from './settlement.service';

function requirePermission(caller: Caller): void {
  if (!caller.canViewCharges) {
    throw new ApiError(
      'not_allowed',
      'Your account does not have access to charges',
    );
  }
}

const keyReused = (): ApiError =>
  new ApiError(
    'key_reused',
    'This idempotency key belongs to a different charge',
  );

/** Stores a pending payment under the trip's lock, or finds the one that this key made. */
async function reserve(
  manager: EntityManager,
  caller: Caller,
  tripId: string,
  { amountMinor, idempotencyKey }: PaymentInput,
): Promise<{ payment: PaymentEntity; isNew: boolean }> {
  const { companyId } = caller;
  const { trip } = await lockHeldTrip(manager, caller, tripId);
  const asked = { tripId, amountMinor, createdBy: caller.id };
  const earlier = await manager.findOneBy(PaymentEntity, {
    companyId,
    idempotencyKey,
  });
  if (earlier && wouldChange(earlier, asked)) throw keyReused();
  if (earlier) return { payment: earlier, isNew: false };

  if (currentDriverOf(trip) !== caller.id) throw notFound('Trip');
  if (!trip.acceptedAt) {
    throw new ApiError(
      'not_chargeable',
      'Only a trip that you accepted can be charged',
    );
  }
  const { card } = await manager.findOneByOrFail(FareEntity, { tripId });
  if (!card) throw new ApiError('no_card', 'No card on file for this trip');
  const { balanceMinor, currency } = await readBill(manager, caller, tripId);
  if (amountMinor > balanceMinor) {
    throw new ApiError(
      'over_balance',
      balanceMinor === 0
        ? 'Nothing is due on this trip'
        : 'The amount is more than the balance',
    );
  }

  const payment: PaymentEntity = {
    ...asked,
    id: randomUUID(),
    companyId,
    currency,
    cardReference: card.reference,
    cardLast4: card.last4,
    status: 'pending',
    failureReason: null,
    tries: 1,
    idempotencyKey,
    createdAt: new Date(),
  };
  await manager.insert(PaymentEntity, payment).catch((error: unknown) => {
    // The trip's lock does not hold off the same key on another trip.
    throw brokenUniqueKey(error) ? keyReused() : error;
  });
  await bookNextTry(manager, payment);
  await announcePayment(manager, trip, payment);
  return { payment, isNew: true };
}

export class PaymentsService {
  constructor(
    private readonly db: DataSource,
    private readonly settlement: SettlementService | null,
  ) {}

  async readCharges(caller: Caller, tripId: string): Promise<Charges> {
    requirePermission(caller);
    await findOwnTrip(this.db.manager, caller, tripId);
    const bill = await readBill(this.db.manager, caller, tripId);
    return { ...bill, paymentsSetUp: this.settlement !== null };
  }

  async charge(
    caller: Caller,
    tripId: string,
    input: PaymentInput,
  ): Promise<Payment> {
    requirePermission(caller);
    if (!this.settlement) {
      throw new ApiError(
        'payments_not_set_up',
        'Card payments are not set up for your company',
      );
    }
    const { payment, isNew } = await this.db.transaction(manager =>
      reserve(manager, caller, tripId, input),
    );
    return presentPayment(isNew ? await this.settlement.ask(payment) : payment);
  }

  async readPayment(caller: Caller, id: string): Promise<Payment> {
    requirePermission(caller);
    const payment = await this.db.manager.findOneBy(PaymentEntity, {
      id,
      companyId: caller.companyId,
    });
    if (!payment) throw notFound('Payment');
    if (payment.createdBy !== caller.id)
      await findOwnTrip(this.db.manager, caller, payment.tripId);
    return presentPayment(payment);
  }
}
