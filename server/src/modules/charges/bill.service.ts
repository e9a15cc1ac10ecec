import { payment, type Charges, type Payment } from '@landau/contract';
import type { EntityManager } from 'typeorm';
import { isSame } from '../../core/equality';
import { readCompany } from '../accounts/company.service';
import type { Caller } from '../accounts/gate';
import { ExtrasEntity, FareEntity, PaymentEntity } from './charges.entity';

type Bill = Omit<Charges, 'paymentsSetUp'>;

const sum = (items: { amountMinor: number }[]): number =>
  items.reduce((total, item) => total + item.amountMinor, 0);

export const presentPayment = (stored: PaymentEntity): Payment =>
  payment.parse({ ...stored, createdAt: stored.createdAt.toISOString() });

/** The bill of a trip that is known to be the caller's. */
export async function readBill(
  manager: EntityManager,
  caller: Caller,
  tripId: string,
): Promise<Bill> {
  const { chargeItems, prepaidMinor, card } = await manager.findOneByOrFail(
    FareEntity,
    { tripId },
  );
  const { tollsMinor = 0, parkingMinor = 0 } =
    (await manager.findOneBy(ExtrasEntity, { tripId, driverId: caller.id })) ??
    {};
  const payments = await manager.find(PaymentEntity, {
    where: { tripId },
    order: { createdAt: 'ASC' },
  });
  const { currency } = await readCompany(manager, caller.companyId);

  const totalMinor = sum(chargeItems) + tollsMinor + parkingMinor;
  const paidMinor =
    prepaidMinor + sum(payments.filter(({ status }) => status === 'succeeded'));
  const pendingMinor = sum(
    payments.filter(({ status }) => status === 'pending'),
  );
  return {
    items: chargeItems,
    tollsMinor,
    parkingMinor,
    totalMinor,
    prepaidMinor,
    paidMinor,
    pendingMinor,
    balanceMinor: Math.max(0, totalMinor - paidMinor - pendingMinor),
    currency,
    cardLast4: card?.last4 ?? null,
    payments: payments.map(presentPayment),
  };
}

/** Says whether the fare differed from the stored one. */
export async function saveFare(
  manager: EntityManager,
  fare: FareEntity,
): Promise<boolean> {
  if (
    isSame(fare, await manager.findOneBy(FareEntity, { tripId: fare.tripId }))
  )
    return false;
  await manager.upsert(FareEntity, fare, ['tripId']);
  return true;
}
