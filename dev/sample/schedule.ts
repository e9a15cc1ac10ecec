import type { TripStatus } from '@landau/contract';
import { BOOKINGS, type SampleBooking } from './bookings';
import { PEOPLE, type SamplePerson } from './people';

const HOUR = 60;
const DAY = 24 * HOUR;
const FIRST_REFERENCE = 48213;

type Plan = [
  keyof typeof PEOPLE | null,
  keyof typeof BOOKINGS,
  TripStatus,
  minutesFromNow: number,
];

const PLANS: Plan[] = [
  ['driver', 'whitfield', 'en_route', 40],
  ['driver', 'haddad', 'accepted', 4 * HOUR],
  ['driver', 'lindqvist', 'offered', 4 * HOUR + 10],
  ['driver', 'tanaka', 'offered', 21 * HOUR],
  ['driver', 'vanDerBerg', 'accepted', 18 * HOUR],
  ['driver', 'castellanos', 'accepted', 25 * HOUR],
  ['driver', 'abernathy', 'completed', -3 * HOUR],
  ['driver', 'moreau', 'cancelled', -DAY],
  ['driver', 'osei', 'completed', -DAY - 3 * HOUR],
  ['driver', 'kowalski', 'completed', -3 * DAY],
  ['permitted', 'osei', 'passenger_on_board', -15],
  ['permitted', 'whitfield', 'accepted', DAY + 40],
  ['permitted', 'kowalski', 'offered', 6 * HOUR],
  ['permitted', 'moreau', 'declined', 8 * HOUR],
  ['permitted', 'vanDerBerg', 'completed', -5 * HOUR],
  ['manager', 'castellanos', 'on_location', -5],
  ['manager', 'abernathy', 'accepted', 7 * HOUR],
  [null, 'haddad', 'offered', 2 * DAY],
];

export interface SampleTrip {
  id: string;
  driver: SamplePerson | null;
  booking: SampleBooking;
  status: TripStatus;
  minutesFromNow: number;
}

export const SAMPLE_TRIPS = PLANS.map(
  ([who, name, status, minutesFromNow], index): SampleTrip => {
    const reference = String(FIRST_REFERENCE + index);
    const driver = who && PEOPLE[who];
    return {
      id: `5a3b1e00-0000-4000-8000-1000000${reference}`,
      driver,
      status,
      minutesFromNow,
      booking: {
        ...BOOKINGS[name],
        reference,
        driverId: driver?.id,
        bookedBy: driver ? 'dispatcher' : 'client',
      },
    };
  },
);
