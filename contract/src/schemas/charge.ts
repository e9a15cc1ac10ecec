import * as z from 'zod';
import { id, MAX_AMOUNT_MINOR, timestamp, whole } from './primitives';

export const chargeItem = z.object({
  label: z.string(),
  amountMinor: z.number(),
});
export type ChargeItem = z.infer<typeof chargeItem>;

export const paymentInput = z.object({
  amountMinor: whole(1, MAX_AMOUNT_MINOR),
  idempotencyKey: id,
});
export type PaymentInput = z.output<typeof paymentInput>;

export const payment = z
  .object({
    id: z.string(),
    tripId: z.string(),
    amountMinor: z.number(),
    currency: z.string(),
    cardLast4: z.string(),
    status: z.enum(['pending', 'succeeded', 'failed']),
    failureReason: z.string().nullable(),
    idempotencyKey: z.string(),
    createdBy: z.string(),
    createdAt: timestamp,
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof payment>;

export const charges = z.object({
  items: z.array(chargeItem).describe("The platform's line items"),
  tollsMinor: z.number(),
  parkingMinor: z.number(),
  totalMinor: z.number(),
  prepaidMinor: z.number(),
  paidMinor: z.number().describe('Prepaid plus succeeded payments'),
  pendingMinor: z.number(),
  balanceMinor: z.number(),
  currency: z.string(),
  cardLast4: z.string().nullable(),
  payments: z.array(payment),
  paymentsSetUp: z.boolean(),
});
export type Charges = z.infer<typeof charges>;
