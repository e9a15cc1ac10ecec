import { routes } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import { drawSignature } from '../../../dev/sample/signature';
import type { Backend } from '../../../dev/services/backend';
import { booking, createFleet } from '../../support/fleet';
import { createArrivalBooking } from '../../support/flight-bookings';

/** Creates a driver and, for every route, a valid request for that driver's resources with every field set. */
export async function createRequestFixtures(backend: Backend) {
  const now = new Date().toISOString();
  const { pickupAt, flightDate } = createArrivalBooking('1172');
  const flight = {
    flightCarrier: 'WN',
    flightNumber: '1172',
    flightDate,
    pickupAt,
  };
  const coordinates = { lat: 41.88, lng: -87.63 };
  const imageBase64 = await drawSignature();

  const fleet = await createFleet(backend);
  const permissions = {
    role: 'manager',
    canViewCharges: true,
    active: true,
  } as const;
  const driver = await fleet.addDriver(permissions);
  const { email, password, refreshToken, call } = driver;
  const details = { fullName: 'Daniel Okafor', email, phone: '(312) 555-0112' };

  const createTripParams = async status => ({
    id: (await fleet.addTrip(driver, status, flight)).id,
  });
  const params = await createTripParams('passenger_on_board');
  const signature = {
    id: (await fleet.addTrip(driver, 'completed')).signature!.id,
  };
  const charge = {
    params,
    body: { amountMinor: 100, idempotencyKey: randomUUID() },
  };
  const payment = await call(routes.createPayment, charge);
  const { photoUrl } = await call(routes.savePhoto, { body: { imageBase64 } });
  const poll = { query: { cursor: '', wait: 0 } };

  const requests: Record<keyof typeof routes, { params?; query?; body? }> = {
    checkHealth: {},
    signIn: { body: { email, password } },
    refresh: { body: { refreshToken } },
    signOut: { body: { refreshToken: 'of another device' } },
    requestReset: { body: { email } },
    confirmReset: {
      body: { email, code: '1357-2468', newPassword: 'a reset password' },
    },
    getMe: {},
    updateMe: {
      body: {
        ...details,
        licenceNo: 'C-204',
        notifyTripOffers: true,
        currentPassword: password,
      },
    },
    changePassword: {
      body: { currentPassword: password, newPassword: 'a changed password' },
    },
    getPhoto: { params: { id: photoUrl!.split('/').at(-1) } },
    savePhoto: { body: { imageBase64 } },
    saveDeviceToken: { body: { token: randomUUID(), platform: 'ios' } },
    sync: poll,
    confirmAlerts: {
      body: { shownIds: [randomUUID()], readIds: [randomUUID()] },
    },
    listTrips: { query: { tab: 'past', cursor: '' } },
    getTrip: { params },
    acceptTrip: { params: await createTripParams('offered') },
    declineTrip: {
      params: await createTripParams('offered'),
      body: { reason: 'Vehicle in service' },
    },
    getReservation: { params },
    previewRoute: {
      params,
      query: { ...coordinates, target: 'pickup', stop: 0 },
    },
    getFlight: {
      query: {
        carrier: 'WN',
        number: '1172',
        date: flight.flightDate,
        tripId: params.id,
      },
    },
    listTemplates: {},
    logStage: {
      params: await createTripParams('passenger_on_board'),
      body: {
        id: randomUUID(),
        stage: 'dropped_off',
        recordedAt: now,
        ...coordinates,
        accuracyM: 5,
        offline: false,
        lowAccuracy: false,
        assignment: 1,
        signature: {
          id: randomUUID(),
          signerName: 'Kwame Osei',
          imageBase64,
          signedBy: 'driver',
          reason: 'Asleep',
        },
      },
    },
    saveExtras: {
      params,
      body: {
        waitMinutes: 5,
        tollsMinor: 250,
        parkingMinor: 0,
        note: 'Skyway',
      },
    },
    reportProblem: {
      params,
      body: {
        id: randomUUID(),
        kind: 'running_late',
        note: 'Traffic',
        reportedAt: now,
        ...coordinates,
      },
    },
    logMessage: {
      params,
      body: { id: randomUUID(), body: 'Outside, Mr Osei', sentAt: now },
    },
    postPositions: {
      body: {
        positions: [
          {
            tripId: params.id,
            ...coordinates,
            speedMps: 9,
            heading: 45,
            recordedAt: now,
          },
        ],
      },
    },
    getSignatureImage: { params: signature },
    getCharges: { params },
    createPayment: charge,
    getPayment: { params: { id: payment.id } },
    putCompany: {
      body: {
        name: 'Harbor Livery',
        logoUrl: 'https://example.com/logo.svg',
        dispatchPhone: '312 555 0100',
        country: 'US',
      },
    },
    putUser: {
      params: { id: driver.id },
      body: { ...details, ...permissions },
    },
    putTrip: {
      params,
      body: booking({
        ...flight,
        driverId: driver.id,
        bookedBy: 'client',
        passengerCompany: 'Northgate',
        passengerCompanyLogoUrl: 'https://example.com/northgate.svg',
        pickupTimeZone: 'America/Chicago',
        stops: [{ address: 'Navy Pier', ...coordinates, note: 'East gate' }],
        notes: 'Two cases',
        prepaidMinor: 100,
      }),
    },
    cancelTrip: { params: await createTripParams('accepted') },
    offerTrip: {
      params: await createTripParams('declined'),
      body: { driverId: driver.id },
    },
    getTripRecord: { params },
    listPositions: { params, query: { cursor: '' } },
    getRecordedSignature: { params: signature },
    putTemplates: {
      body: { templates: [{ body: 'Your driver has arrived!' }] },
    },
    listEvents: poll,
  };
  const bearerTokens = {
    public: undefined,
    driver: driver.accessToken,
    platform: fleet.apiKey,
  };
  return { fleet, driver, requests, bearerTokens };
}

export type RequestFixtures = Awaited<ReturnType<typeof createRequestFixtures>>;
