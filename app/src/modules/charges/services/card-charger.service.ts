import type { Charges, Payment, PaymentInput } from '@landau/contract';
import { v4 as uuid } from 'uuid';
import { isRefusal, NoAnswer } from '../../../core/api/api-failure';
import { Observable } from '../../../core/observable';
import type { Shelf } from '../../../core/shelf';
import type { Shift } from '../../../core/shift';
import { carryOn, takeTurns } from '../../../core/turns';
import { chargesRepository } from '../repositories/charges.repository';

export interface ChargeAttempt extends PaymentInput {
  tripId: string;
}

/** After such a failure the card may have been charged, or not. */
export const leavesInDoubt = (error: unknown): boolean =>
  error instanceof NoAnswer ||
  isRefusal(error, 'internal', 'unavailable', 'key_reused');

/** Stores each charge's key before sending it, until a final answer. It never sends unasked. */
export class CardCharger {
  /** Charges that were sent, and for which the server has shown no payment. */
  readonly unanswered = new Observable<ChargeAttempt[]>([]);
  private readonly answeredKeys = new Set<string>();
  private readonly inTurn = takeTurns();
  private readonly repository: ReturnType<typeof chargesRepository>;
  private readonly shelf: Shelf;

  constructor(shift: Shift) {
    this.repository = chargesRepository(shift.api);
    this.shelf = shift.work.within('charges');
  }

  /** Also looks the stored keys up among the trip's payments. */
  async readCharges(tripId: string): Promise<Charges> {
    const charges = await this.repository.charges(tripId);
    await this.takeNote(charges.payments);
    return charges;
  }

  async readPayment(id: string): Promise<Payment> {
    const payment = await this.repository.payment(id);
    await this.takeNote([payment]).catch(carryOn);
    return payment;
  }

  /**
   * For use once the trip's charges are read. An unanswered charge may still arrive,
   * so the next one shares its key, whatever the amount, and the server takes one of them.
   */
  nextKey(tripId: string): string {
    return (
      this.unanswered.get().find(attempt => attempt.tripId === tripId)
        ?.idempotencyKey ?? uuid()
    );
  }

  async charge(attempt: ChargeAttempt): Promise<Payment> {
    const key = attempt.idempotencyKey;
    const earlierTry = await this.inTurn(async () => {
      const stored = await this.shelf.read<ChargeAttempt>(key);
      await this.shelf.write(key, attempt);
      this.unanswered.set([...this.unansweredBesides(key), attempt]);
      return stored;
    });
    try {
      const payment = await this.send(attempt);
      await this.takeNote([payment]).catch(carryOn);
      return payment;
    } catch (error) {
      // A refusal speaks only for its own try.
      if (!earlierTry && !leavesInDoubt(error)) await this.drop(key);
      throw error;
    }
  }

  private async send({ tripId, ...input }: ChargeAttempt): Promise<Payment> {
    try {
      return await this.repository.charge(tripId, input);
    } catch (error) {
      if (!isRefusal(error, 'key_reused')) throw error;
      // An earlier try, for another amount, arrived after all.
      const { payments } = await this.repository.charges(tripId);
      const earlier = payments.find(
        ({ idempotencyKey }) => idempotencyKey === input.idempotencyKey,
      );
      if (!earlier) throw error;
      return earlier;
    }
  }

  private unansweredBesides(key: string): ChargeAttempt[] {
    return this.unanswered
      .get()
      .filter(({ idempotencyKey }) => idempotencyKey !== key);
  }

  private drop(key: string): Promise<void> {
    return this.inTurn(async () => {
      await this.shelf.remove([key]).catch(carryOn);
      this.unanswered.set(this.unansweredBesides(key));
    });
  }

  private takeNote(payments: Payment[]): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.shelf.readAll<ChargeAttempt>();
      for (const { idempotencyKey } of payments)
        this.answeredKeys.add(idempotencyKey);
      this.unanswered.set(
        stored.filter(
          ({ idempotencyKey }) => !this.answeredKeys.has(idempotencyKey),
        ),
      );
      const settledKeys = payments
        .filter(({ status }) => status !== 'pending')
        .map(({ idempotencyKey }) => idempotencyKey);
      await this.shelf.remove(settledKeys).catch(carryOn);
    });
  }
}
