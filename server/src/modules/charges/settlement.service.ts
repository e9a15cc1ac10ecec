import type { Logger } from 'pino';
import type { DataSource, EntityManager } from 'typeorm';
import { FOR_CHANGE } from '../../core/database/locks';
import { defineJob } from '../../core/jobs';
import { fromNow, MINUTE_MS, SECOND_MS } from '../../core/time';
import { recordEvent } from '../events/events.service';
import { lockTrip } from '../trips/trip-access';
import { changeTrip } from '../trips/trip-change';
import type { TripEntity } from '../trips/trip.entity';
import { presentPayment } from './bill.service';
import { PaymentEntity } from './charges.entity';
import {
  GATEWAY_TIMEOUT_MS,
  type ChargeAnswer,
  type PaymentGateway,
} from './payment-gateway.interface';

const FIRST_WAIT_MS = GATEWAY_TIMEOUT_MS + 2 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;
const REJECTED = 'The payment service refused the request';

export const settlementJob = defineJob<{ paymentId: string }>('settle_payment');

/** Booked before the gateway is called, so that a crash during the call leaves a next try. */
export function bookNextTry(
  manager: EntityManager,
  { id, tries }: PaymentEntity,
): Promise<void> {
  const waitMs = Math.min(FIRST_WAIT_MS * 1.3 ** (tries - 1), LONGEST_WAIT_MS);
  return settlementJob.add(
    manager,
    { paymentId: id },
    { runAt: fromNow(waitMs), key: id },
  );
}

export async function announcePayment(
  manager: EntityManager,
  trip: TripEntity,
  payment: PaymentEntity,
): Promise<void> {
  await changeTrip(manager, trip);
  await recordEvent(
    manager,
    { id: payment.createdBy, companyId: payment.companyId },
    {
      type: `payment_${payment.status}`,
      tripId: trip.id,
      data: presentPayment(payment),
    },
  );
}

type Result = Pick<PaymentEntity, 'status' | 'failureReason'>;

function resultOf(answer: ChargeAnswer, tries: number): Result | null {
  switch (answer.status) {
    case 'succeeded':
      return { status: 'succeeded', failureReason: null };
    case 'failed':
      return {
        status: 'failed',
        failureReason: answer.failureReason ?? 'The card was declined',
      };
    case 'rejected':
      // After an unanswered try the card may have been charged, whatever this one says.
      return tries === 1 ? { status: 'failed', failureReason: REJECTED } : null;
    case 'pending':
      return null;
  }
}

/** Asks the gateway about a stored payment, under its one id, until the result is known. */
export class SettlementService {
  constructor(
    private readonly db: DataSource,
    private readonly gateway: PaymentGateway,
    private readonly logger: Logger,
  ) {}

  async ask(payment: PaymentEntity): Promise<PaymentEntity> {
    const { id, companyId, tripId, cardReference, amountMinor, currency } =
      payment;
    const answer = await this.gateway
      .charge({
        paymentId: id,
        companyId,
        tripId,
        cardReference,
        amountMinor,
        currency,
      })
      .catch((err: unknown): ChargeAnswer => {
        this.logger.warn(
          { err, paymentId: id },
          'The payment service did not answer',
        );
        return { status: 'pending' };
      });
    if (answer.status === 'rejected')
      this.logger.warn({ paymentId: id }, REJECTED);

    return this.db.transaction(async manager => {
      const trip = await lockTrip(manager, companyId, tripId);
      const current = await manager.findOneOrFail(PaymentEntity, {
        where: { id },
        lock: FOR_CHANGE,
      });
      const result =
        current.status === 'pending' && resultOf(answer, current.tries);
      if (!result) return current;
      const settled = { ...current, ...result };
      await manager.update(PaymentEntity, id, result);
      await announcePayment(manager, trip, settled);
      return settled;
    });
  }

  async askAgain(id: string): Promise<void> {
    const payment = await this.db.transaction(async manager => {
      const pending = { id, status: 'pending' } as const;
      await manager.increment(PaymentEntity, pending, 'tries', 1);
      const counted = await manager.findOneBy(PaymentEntity, pending);
      if (counted) await bookNextTry(manager, counted);
      return counted;
    });
    if (payment) await this.ask(payment);
  }
}
