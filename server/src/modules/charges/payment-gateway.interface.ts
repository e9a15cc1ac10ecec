export interface ChargeRequest {
  paymentId: string;
  companyId: string;
  tripId: string;
  cardReference: string;
  amountMinor: number;
  currency: string;
}

export type ChargeAnswer =
  | {
      status: 'succeeded' | 'failed' | 'pending';
      failureReason?: string | null;
    }
  /** This call charged nothing. It says nothing about earlier calls. */
  | { status: 'rejected' };

export interface PaymentGateway {
  /** One payment id is one charge, however often it is sent. Rejects when the answer is unknown. */
  charge(request: ChargeRequest): Promise<ChargeAnswer>;
}

export const GATEWAY_TIMEOUT_MS = 8000;
