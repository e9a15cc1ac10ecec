import { charges, payment, paymentInput } from '../schemas/charge';
import { byId } from '../schemas/primitives';
import type { Route } from './route';

/** All of these answer 403 without `canViewCharges`. */
export const chargeRoutes = {
  getCharges: {
    method: 'get',
    path: '/trips/:id/charges',
    access: 'driver',
    summary: "A trip's line items, payments and balance",
    params: byId,
    reply: charges,
  },
  createPayment: {
    method: 'post',
    path: '/trips/:id/payments',
    access: 'driver',
    summary: 'Charge the card on file. The same key returns the same payment',
    params: byId,
    body: paymentInput,
    reply: payment,
  },
  getPayment: {
    method: 'get',
    path: '/payments/:id',
    access: 'driver',
    summary: 'A payment, for polling while it is pending',
    params: byId,
    reply: payment,
  },
} as const satisfies Record<string, Route>;
