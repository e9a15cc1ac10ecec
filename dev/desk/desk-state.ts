import type { Booking } from '@landau/contract';
import type { ReceivedMail } from '../services/mail-inbox';
import type { PaymentMode } from '../services/payment-service';

export type ListedTrip = Pick<
  Booking,
  | 'id'
  | 'reference'
  | 'driverId'
  | 'status'
  | 'passengerName'
  | 'pickupAt'
  | 'updatedAt'
>;

/** What a real platform would know from its own database. */
export interface DeskState {
  apiKey: string;
  trips: ListedTrip[];
  mails: ReceivedMail[];
  paymentMode: PaymentMode;
}
