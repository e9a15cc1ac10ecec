import express from 'express';
import { randomUUID } from 'node:crypto';
import type { ChargeRequest } from '../../server/src/modules/charges/payment-gateway.interface';
import { serveOnLoopback, type LocalService } from './loopback';

const OUTCOMES = {
  approve: { status: 'succeeded' },
  decline: { status: 'failed', failureReason: 'Insufficient funds' },
  stall: { status: 'pending' },
  // These two take the money and keep it from Landau: one never answers, one answers 500.
  hang: { status: 'succeeded' },
  crash: { status: 'succeeded' },
} as const;

export type PaymentMode = keyof typeof OUTCOMES | 'reject';

interface Charge extends Omit<ChargeRequest, 'paymentId'> {
  status: 'succeeded' | 'failed' | 'pending';
  failureReason?: string;
}

export interface PaymentService extends LocalService {
  key: string;
  /** A mode under `card:<reference>` holds for that card, whatever `mode` says. */
  control: { mode: PaymentMode; [card: `card:${string}`]: PaymentMode };
  /** By payment id. */
  charges: Map<string, Charge>;
}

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
      const mode =
        control[`card:${request.body.cardReference}`] ?? control.mode;
      if (mode === 'reject') return response.sendStatus(422);

      const known = charges.get(request.params.id);
      const charge: Charge =
        known && known.status !== 'pending'
          ? known
          : { ...request.body, ...OUTCOMES[mode] };
      charges.set(request.params.id, charge);
      if (mode === 'hang') return;
      if (mode === 'crash') return response.sendStatus(500);
      return response.json({
        status: charge.status,
        failureReason: charge.failureReason,
      });
    },
  );
  return { ...(await serveOnLoopback(app)), key, control, charges };
}
