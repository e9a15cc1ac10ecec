import express from 'express';
import { randomUUID } from 'node:crypto';
import { serveOnLoopback, type LocalService } from './loopback';

export type PaymentMode = 'approve' | 'decline' | 'stall';

interface Charge {
  tripId: string;
  amountMinor: number;
  status: 'succeeded' | 'failed' | 'pending';
  failureReason?: string;
}

export interface PaymentService extends LocalService {
  key: string;
  control: { mode: PaymentMode };
  /** By payment id. */
  charges: Map<string, Charge>;
}

const OUTCOMES = {
  approve: { status: 'succeeded' },
  decline: { status: 'failed', failureReason: 'Insufficient funds' },
  stall: { status: 'pending' },
} as const;

/** The platform's side of the payment interface. One id is one charge. */
export async function startPaymentService(): Promise<PaymentService> {
  const key = randomUUID();
  const control: PaymentService['control'] = { mode: 'approve' };
  const charges = new Map<string, Charge>();

  const app = express().put(
    '/charges/:id',
    express.json(),
    (request, response) => {
      if (request.headers.authorization !== `Bearer ${key}`)
        return response.sendStatus(401);
      const known = charges.get(request.params.id);
      const charge: Charge =
        known && known.status !== 'pending'
          ? known
          : { ...request.body, ...OUTCOMES[control.mode] };
      charges.set(request.params.id, charge);
      return response.json({
        status: charge.status,
        failureReason: charge.failureReason,
      });
    },
  );
  return { ...(await serveOnLoopback(app)), key, control, charges };
}
