import { BOOKINGS, inMinutes, timed } from '../../dev/sample/bookings';

/** A booking whose Delta flight arrives at Midway 25 minutes before the pickup. */
export const createArrivalBooking = (
  flightNumber: string,
  minutesToPickup = 60,
) =>
  timed({ ...BOOKINGS.tanaka, flightNumber }, inMinutes(minutesToPickup), '');

/** A booking whose Delta flight departs from Midway 150 minutes after the pickup. */
export const createDepartureBooking = (
  flightNumber: string,
  minutesToPickup = 60,
) =>
  timed(
    { ...BOOKINGS.kowalski, flightCarrier: 'DL', flightNumber },
    inMinutes(minutesToPickup),
    '',
  );
