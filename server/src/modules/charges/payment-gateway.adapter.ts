import { optional, payment, text } from '@landau/contract';
import * as z from 'zod';
import {
  GATEWAY_TIMEOUT_MS,
  type PaymentGateway,
} from './payment-gateway.interface';

const NOTHING_CHARGED = [400, 401, 403, 422];

const answer = z.object({
  status: payment.shape.status,
  // An unreadable reason must not hide a known result.
  failureReason: optional(text(1000)).catch(null),
});

export const httpPaymentGateway = (
  baseUrl: string,
  key: string,
): PaymentGateway => ({
  async charge({ paymentId, ...charge }) {
    const response = await fetch(`${baseUrl}/charges/${paymentId}`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${key}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(charge),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    if (response.status === 200) return answer.parse(await response.json());
    await response.body?.cancel();
    if (NOTHING_CHARGED.includes(response.status))
      return { status: 'rejected' };
    throw new Error(`The payment service answered ${response.status}`);
  },
});
