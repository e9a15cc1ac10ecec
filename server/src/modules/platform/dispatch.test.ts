import { routes, TRIP_STATUSES } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { randomUUID } from 'node:crypto';
import {
  booking,
  createFleet,
  type Driver,
  type Fleet,
} from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let fleet: Fleet, driver: Driver, colleague: Driver;
beforeAll(async () => {
  fleet = await createFleet(backend);
  [driver, colleague] = [await fleet.addDriver(), await fleet.addDriver()];
});

const BARE_TRIP = {
  passengerName: 'Zoë O’Brien <b>',
  passengerPhone: '020 7946 0018',
  pickupAddress: "Claridge's, Brook Street",
  pickupLat: 51.5126,
  pickupLng: -0.1477,
  dropoffAddress: 'Heathrow Terminal 5',
  dropoffLat: 51.4723,
  dropoffLng: -0.4881,
  pickupAt: '2027-07-04T14:00:00.000Z',
  vehicleLabel: 'Jaguar XJ',
};
const put = (body, id = randomUUID()) =>
  fleet.platform(platformRoutes.putTrip, { params: { id }, body });

describe('a trip', () => {
  test('needs only the required fields, gets its zone and distance, and guesses no name or city', async () => {
    const trip = await put(BARE_TRIP);
    expect(trip).toMatchObject({
      ...BARE_TRIP,
      driverId: null,
      passengerSurname: null,
      pickupCity: null,
      pickupTimeZone: 'Europe/London',
      pickupUtcOffsetMin: 60,
      stops: [],
      logEntries: [],
      signature: null,
      extras: null,
      messages: [],
      payments: [],
    });
    expect(trip.distanceM).toBeGreaterThan(24_000);
    const detour = await fleet.changeTrip(trip.id, {
      stops: [{ address: 'Greenwich', lat: 51.48, lng: 0 }],
    });
    expect(detour.distanceM).toBeGreaterThan(trip.distanceM + 15_000);
  });

  test.each(TRIP_STATUSES)(
    'that is %s is untouched by a repeat of its booking',
    async status => {
      const fields = {
        flightNumber: '117',
        flightDate: '2027-03-04',
        stops: [{ address: 'Navy Pier', lat: 41.89, lng: -87.6 }],
      };
      const trip = await fleet.addTrip(driver, status, fields);
      expect(
        await put(
          booking({ ...fields, driverId: driver.id, pickupAt: trip.pickupAt }),
          trip.id,
        ),
      ).toEqual(trip);
    },
  );

  test('sent several times at once is made and offered once', async () => {
    const [id, body] = [randomUUID(), booking({ driverId: driver.id })];
    await Promise.all(Array.from({ length: 5 }, () => put(body, id)));
    expect(
      await backend.db.query('SELECT type FROM alerts WHERE "tripId" = $1', [
        id,
      ]),
    ).toEqual([{ type: 'trip_offered' }]);
  });

  test('starts over as an offer when it is reassigned mid-way', async () => {
    const { id } = await fleet.addTrip(driver, 'on_location');
    expect(
      await fleet.changeTrip(id, { driverId: colleague.id }),
    ).toMatchObject({
      status: 'offered',
      acceptedAt: null,
      logEntries: Array(2).fill({ driverId: driver.id }),
    });
  });

  test.each(['completed', 'cancelled'] as const)(
    'that is %s takes no new driver, nor the rest of that write',
    async status => {
      const trip = await fleet.addTrip(driver, status);
      const [body, refusal] = [
        { driverId: colleague.id },
        { status: 409, code: 'trip_finished' },
      ];
      await expect(
        fleet.changeTrip(trip.id, { ...body, prepaidMinor: 1 }),
      ).rejects.toMatchObject(refusal);
      await expect(
        fleet.platform(platformRoutes.offerTrip, { params: trip, body }),
      ).rejects.toMatchObject(refusal);
      expect(await fleet.record(trip.id)).toEqual(trip);
    },
  );

  test('can be cancelled until it is completed', async () => {
    const running = await fleet.addTrip(driver, 'passenger_on_board');
    const completed = await fleet.addTrip(driver, 'completed');
    expect((await fleet.cancel(running.id)).status).toBe('cancelled');
    await expect(fleet.cancel(completed.id)).rejects.toMatchObject({
      status: 409,
    });
  });

  test("goes to no unknown, disabled or other company's driver", async () => {
    const stranger = await (await createFleet(backend)).addDriver();
    const disabled = await (await fleet.addDriver()).change({ active: false });
    for (const driverId of [randomUUID(), stranger.id, disabled.id]) {
      await expect(put(booking({ driverId }))).rejects.toHaveProperty(
        'fields.driverId',
      );
    }
  });

  test.each([
    '2027-07-04T15:00:00+01:00',
    '2027-07-04T19:30:00+0530',
    '2027-07-04 08:00:00-06',
    ' 2027-07-04t14:00z ',
    '2027-07-04T14:00:00.0000000Z',
  ])('reads the pickup time %j', async pickupAt => {
    expect((await put({ ...BARE_TRIP, pickupAt })).pickupAt).toBe(
      BARE_TRIP.pickupAt,
    );
  });

  test.each([
    ['pickupAt', '2027-07-04T14:00:00'],
    ['pickupAt', '2027-07-04'],
    ['pickupAt', '2027-02-30T14:00:00Z'],
    ['flightDate', '04/07/2027'],
    ['pickupTimeZone', 'BST'],
    ['pickupTimeZone', 'Europe/Atlantis'],
    ['passengerCompanyLogoUrl', 'javascript:alert(1)'],
    ['driver_id', 'any'],
    ['DriverId', 'any'],
  ])('refuses %s: %j by name', async (field, value) => {
    await expect(put({ ...BARE_TRIP, [field]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });
});

describe('a user', () => {
  test("keeps their own edits through a repeat, but takes the platform's real changes", async () => {
    const user = await fleet.addDriver();
    const edits = { fullName: 'Dan Okafor', phone: '(312) 555-0177' };
    await user.call(routes.updateMe, { body: edits });
    expect(await user.change({ canViewCharges: true })).toMatchObject({
      ...edits,
      canViewCharges: true,
    });
    expect(await user.change({ phone: '312-555-0188' })).toMatchObject({
      ...edits,
      phone: '312-555-0188',
    });
  });

  test("cannot take another's address, in any case", async () => {
    const email = driver.email.toUpperCase();
    for (const write of [
      () => colleague.change({ email }),
      () => fleet.addDriver({ email }),
    ]) {
      await expect(write()).rejects.toMatchObject({
        status: 409,
        fields: { email: expect.any(String) },
      });
    }
  });
});

test("the company's details are replaced whole, and its currency is not among them", async () => {
  const set = body => fleet.platform(platformRoutes.putCompany, { body });
  expect(
    await set({
      name: ' Mayfair Cars ',
      country: 'gb',
      dispatchPhone: '020 7946 0000',
      currency: 'GBP',
    }),
  ).toEqual({
    id: fleet.companyId,
    name: 'Mayfair Cars',
    country: 'GB',
    dispatchPhone: '020 7946 0000',
    logoUrl: null,
    currency: 'USD',
  });
  expect(await set({ name: 'Harbor Livery' })).toMatchObject({
    country: 'US',
    dispatchPhone: null,
  });
});
