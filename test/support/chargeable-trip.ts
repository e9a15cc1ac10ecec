import { routes, type TripStatus } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import type { Backend } from '../../dev/services/backend';
import type { PaymentMode } from '../../dev/services/payment-service';
import { createFleet, type TripFields } from './fleet';

/** A permitted driver's trip for 120.00, with a card of its own at the stand-in payment service. */
export async function chargeableTrip(
  backend: Backend,
  status: TripStatus = 'accepted',
  fields: TripFields = {},
) {
  const fleet = await createFleet(backend);
  const driver = await fleet.addDriver({ canViewCharges: true });
  const card = { reference: randomUUID(), last4: '4417' };
  const { id } = await fleet.addTrip(driver, status, { card, ...fields });
  const params = { id };
  return {
    id,
    fleet,
    driver,
    card,
    setCard: (mode: PaymentMode) =>
      void (backend.payments.control[`card:${card.reference}`] = mode),
    bill: (call = driver.call) => call(routes.getCharges, { params }),
    charge: (
      amountMinor = 12000,
      idempotencyKey: string = randomUUID(),
      call = driver.call,
    ) =>
      call(routes.createPayment, {
        params,
        body: { amountMinor, idempotencyKey },
      }),
    saveExtras: (tollsMinor: number, parkingMinor = 0) =>
      driver.call(routes.saveExtras, {
        params,
        body: { waitMinutes: 18, tollsMinor, parkingMinor },
      }),
    /** The amounts that the payment service really took. */
    taken: () =>
      [...backend.payments.charges.values()]
        .filter(charge => charge.tripId === id && charge.status === 'succeeded')
        .map(charge => charge.amountMinor),
  };
}
