import type { TripInput } from '@landau/contract/platform';
import { PLACES, type SamplePlace } from './places';

export type SampleBooking = Partial<TripInput> &
  Pick<
    TripInput,
    | 'passengerName'
    | 'passengerPhone'
    | 'vehicleLabel'
    | `${'pickup' | 'dropoff'}${'Address' | 'Lat' | 'Lng'}`
  >;

function ride(
  name: string,
  from: SamplePlace,
  to: SamplePlace,
  fare: number,
  more: Partial<TripInput> = {},
): SampleBooking {
  const digits = String(10 + ((name.length * 7) % 89));
  return {
    passengerName: name,
    passengerSurname: name.slice(name.indexOf(' ') + 1),
    passengerPhone: `(312) 555-01${digits}`,
    pickupAddress: from.address,
    pickupCity: from.city,
    pickupLat: from.lat,
    pickupLng: from.lng,
    dropoffAddress: to.address,
    dropoffCity: to.city,
    dropoffLat: to.lat,
    dropoffLng: to.lng,
    vehicleLabel: 'Mercedes S-Class',
    chargeItems: [
      {
        label: [from, to].includes(PLACES.midway)
          ? 'Airport transfer'
          : 'Point to point',
        amountMinor: fare * 100,
      },
      ...(more.stops ?? []).map(() => ({
        label: 'Extra stop',
        amountMinor: 2000,
      })),
    ],
    card: { reference: `card-${digits}`, last4: `44${digits}` },
    ...more,
  };
}

const stop = (
  { address, lat, lng }: SamplePlace,
  note: string | null = null,
) => ({ address, lat, lng, note });

const {
  midway,
  langham,
  willis,
  unionStation,
  mcCormick,
  drake,
  lyric,
  lincolnPark,
  hydePark,
  fulton,
  oakPark,
  cicero,
} = PLACES;
const escalade = { vehicleLabel: 'Cadillac Escalade' };

export const BOOKINGS = {
  whitfield: ride('Eleanor Whitfield', midway, drake, 145, {
    passengerCompany: 'Northgate Partners',
    passengerCompanyLogoUrl: '/logos/northgate.svg',
    flightCarrier: 'WN',
    flightNumber: '1172',
    stops: [stop(willis, 'collect documents')],
    notes: 'Prefers a quiet ride. Two large cases.',
  }),
  lindqvist: ride('Astrid Lindqvist', lyric, oakPark, 110, escalade),
  haddad: ride('Omar Haddad', langham, hydePark, 95, {
    passengerCompany: 'Cedar & Finch',
  }),
  tanaka: ride('Kenji Tanaka', midway, langham, 145, {
    flightCarrier: 'DL',
    flightNumber: '2418',
  }),
  vanDerBerg: ride('Willem van der Berg', oakPark, mcCormick, 130, {
    ...escalade,
    stops: [stop(fulton, 'a colleague joins'), stop(unionStation)],
  }),
  castellanos: ride('Lucía Castellanos', lincolnPark, midway, 135, {
    notes: 'Child seat, rear-facing.',
  }),
  abernathy: ride('Grace Abernathy', unionStation, lincolnPark, 85),
  osei: ride('Kwame Osei', mcCormick, drake, 120),
  moreau: ride('Camille Moreau', cicero, willis, 90),
  kowalski: ride('Peter Kowalski', fulton, midway, 125, escalade),
};

const chicagoDate = new Intl.DateTimeFormat('en-CA', {
  timeZone: 'America/Chicago',
});

/** A booking at a pickup time. Its logo is served by the dev pages at that address. */
export const timed = (
  booking: SampleBooking,
  pickupAt: Date,
  pagesUrl: string,
): SampleBooking & { pickupAt: string } => ({
  ...booking,
  pickupAt: pickupAt.toISOString(),
  flightDate: booking.flightNumber && chicagoDate.format(pickupAt),
  passengerCompanyLogoUrl:
    booking.passengerCompanyLogoUrl &&
    new URL(booking.passengerCompanyLogoUrl, pagesUrl).href,
});

const FIVE_MINUTES_MS = 300_000;

export const inMinutes = (minutes: number): Date =>
  new Date(
    Math.round((Date.now() + minutes * 60_000) / FIVE_MINUTES_MS) *
      FIVE_MINUTES_MS,
  );
