import { trip, type Trip, type User } from '@landau/contract';
import { tripInput } from '@landau/contract/platform';
import { randomUUID } from 'node:crypto';
import { BOOKINGS, inMinutes } from '../../dev/sample/bookings';

export function newUser(companyId: string): User {
  const id = randomUUID();
  return {
    id,
    companyId,
    authSubject: id,
    fullName: 'Daniel Okafor',
    email: `driver-${id.slice(0, 8)}@example.com`,
    phone: '(312) 555-0112',
    licenceNo: null,
    photoUrl: null,
    role: 'driver',
    canViewCharges: false,
    active: true,
    notifyTripOffers: true,
    notifyFlightUpdates: true,
    notifyPickupReminders: true,
    notifyNewReservations: false,
    updatedAt: new Date().toISOString(),
  };
}

export const newTrip = (companyId: string): Trip =>
  trip.parse({
    ...tripInput.parse({
      ...BOOKINGS.osei,
      pickupAt: inMinutes(120).toISOString(),
      stops: [],
    }),
    id: randomUUID(),
    companyId,
    status: 'offered',
    assignment: 1,
    pickupTimeZone: 'America/Chicago',
    pickupUtcOffsetMin: -360,
    pickupZoneLabel: 'CST',
    distanceM: 7000,
    durationS: 840,
    declineReason: null,
    acceptedAt: null,
    finishedAt: null,
    updatedAt: new Date().toISOString(),
    logEntries: [],
    signature: null,
    extras: null,
    messages: [],
    problems: [],
  });
