import { routes } from '@landau/contract';
import type { Page } from '@playwright/test';
import type { FlightAction } from '../../dev/services/flight-plan';
import {
  createArrivalBooking,
  createDepartureBooking,
} from '../support/flight-bookings';
import { expect, test as base } from './support/fixtures';
import { inspect } from './support/inspect';
import type { PhonePage } from './support/phone-page';

let flightCount = 0;

/** Tests share the server's flight cache, so each gets a unique flight number. */
const test = base.extend<{ number: string }>({
  number: ({}, use, { workerIndex }) =>
    use(String(3000 + workerIndex * 100 + flightCount++)),
});

async function postToDesk(page: Page, path: string, data: object) {
  await expect(
    await page.request.post(`/desk-api/flights/${path}`, { data }),
  ).toBeOK();
}

const changeFlight = (page: Page, trip: { id: string }, action: FlightAction) =>
  postToDesk(page, 'change', { tripId: trip.id, action });

async function openFlight(phone: PhonePage, surname = 'Tanaka') {
  await phone.openTrip('Upcoming', surname);
  await phone.button('Flight').click();
  await expect(phone.heading('Flight Status')).toBeVisible();
}

const getTile = (page: Page, name: string) => page.getByRole('group', { name });

test('a delay at the provider reaches the driver, whose tap opens the updated flight', async ({
  phone,
  page,
  fleet,
  driver,
  number,
}) => {
  const trip = await fleet.addTrip(driver, 'en_route', {
    ...createArrivalBooking(`dl 0${number}`),
    flightCarrier: 'dl',
  });
  await phone.signIn(driver);
  await phone.tab('Upcoming').click();
  await expect(
    phone.text(RegExp(`^DL ${number} due .*M · On time$`)),
  ).toBeVisible();
  await phone.leaveApp();

  await changeFlight(page, trip, 'delay');
  await phone.notification(`DL ${number} is 15 min late`).click();
  await expect(phone.heading(`DL ${number}`)).toBeVisible();
  await expect(phone.text(/^15 min late$/)).toBeVisible();
  await expect(phone.text(/^In the air · at the gate in/)).toBeVisible();
  await expect(
    phone.text(/^Pickup at .* is 10 min after arrival$/),
  ).toBeVisible();
  await expect(getTile(page, 'Gate B14')).toBeVisible();
  await inspect(page, 'flight');

  await changeFlight(page, trip, 'delayLong');
  await expect(
    phone.text('but the plane now arrives 50 min later'),
  ).toBeVisible();
  await inspect(page, 'flight-after-pickup');
  await page.reload();
  await phone.tab('Upcoming').click();
  await expect(phone.text(/ due .*M · 1 h 15 min late$/)).toBeVisible();
  await inspect(page, 'flight-line');
});

test('the open screen follows the flight, also with its alerts muted', async ({
  phone,
  page,
  fleet,
  driver,
  number,
}) => {
  await driver.call(routes.updateMe, { body: { notifyFlightUpdates: false } });
  const trip = await fleet.addTrip(
    driver,
    'accepted',
    createArrivalBooking(number),
  );
  await phone.signIn(driver);
  await openFlight(phone);

  await changeFlight(page, trip, 'changeGate');
  await expect(getTile(page, 'Gate B17')).toBeVisible();
  await changeFlight(page, trip, 'cancel');
  await expect(
    phone.text('The flight was cancelled. Ask dispatch'),
  ).toBeVisible();
  await changeFlight(page, trip, 'divert');
  await expect(
    phone.text('The flight was diverted to Milwaukee (MKE)'),
  ).toBeVisible();
  await inspect(page, 'flight-diverted');
  await changeFlight(page, trip, 'land');
  await expect(phone.text(/^Landed .*, taxiing$/)).toBeVisible();
  await inspect(page, 'flight-landed');
  await phone.button('Back').click();
  await expect(phone.text(/ landed .*M · Gate B17$/)).toBeVisible();
});

test('the last result stays readable with the provider down, and offline after a restart', async ({
  phone,
  page,
  fleet,
  driver,
  number,
}) => {
  await fleet.addTrip(driver, 'accepted', createArrivalBooking(number));
  await phone.signIn(driver);
  await openFlight(phone);
  await expect(getTile(page, 'Gate B14')).toBeVisible();

  const unavailable = phone.text(
    /^Flight data unavailable\. Last fetched .*\d:\d\d [AP]M/,
  );
  await postToDesk(page, 'provider', { mode: 'down', number });
  await expect(unavailable).toBeVisible();
  await expect(getTile(page, 'Gate B14')).toBeVisible();
  await inspect(page, 'flight-stale');
  await postToDesk(page, 'provider', { mode: 'up', number });
  await expect(unavailable).toBeHidden();

  await phone.set({ airplane: true });
  await page.reload();
  await phone.openTrip('Upcoming', 'Tanaka');
  await expect(phone.text(/On time · as of /)).toBeVisible();
  await phone.button('Flight').click();
  await expect(unavailable).toBeVisible();
  await expect(getTile(page, 'Gate B14')).toBeVisible();
  await phone.set({ airplane: false });
  await expect(unavailable).toBeHidden();
});

test('it refreshes every 5 minutes, and on returning to the front', async ({
  phone,
  page,
  fleet,
  driver,
  number,
}) => {
  // The server does not poll an offered trip's flight, so only the app's refetch updates it.
  const trip = await fleet.addTrip(
    driver,
    'offered',
    createArrivalBooking(number),
  );
  await page.clock.install();
  await phone.signIn(driver);
  await phone.openTrip('Offered', 'Tanaka');
  await expect(phone.text(/ · On time$/)).toBeVisible();
  const flightResponse = page.waitForResponse(/\/api\/flights/);
  await phone.button('Flight').click();
  await (await flightResponse).finished();

  await changeFlight(page, trip, 'changeGate');
  await page.clock.fastForward('04:00');
  await expect(getTile(page, 'Gate B14')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(getTile(page, 'Gate B17')).toBeVisible();

  await phone.leaveApp();
  await changeFlight(page, trip, 'changeGate');
  await phone.button('Open Landau').click();
  await expect(getTile(page, 'Gate B20')).toBeVisible();
});

test('an outbound flight shows its departure, and no arrival warning', async ({
  phone,
  page,
  fleet,
  driver,
  number,
}) => {
  await fleet.addTrip(driver, 'accepted', createDepartureBooking(number));
  await phone.signIn(driver);
  await openFlight(phone, 'Kowalski');
  await expect(phone.heading('Departure')).toBeVisible();
  await expect(phone.text(/is 2 h 30 min before departure$/)).toBeVisible();
  await expect(phone.text('the plane now arrives')).toHaveCount(0);
  await inspect(page, 'flight-outbound');
});

test('an unlisted flight shows the cause', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'accepted', createArrivalBooking('9999'));
  await phone.signIn(driver);
  await openFlight(phone);
  await expect(phone.heading('Flight data unavailable')).toBeVisible();
  await expect(phone.text('DL 9999 is not listed for that date')).toBeVisible();
  await inspect(page, 'flight-unlisted');
});

test('a trip with no flightDate has no flight UI', async ({
  phone,
  fleet,
  driver,
  number,
}) => {
  await fleet.addTrip(driver, 'accepted', {
    ...createArrivalBooking(number),
    flightDate: null,
  });
  await phone.signIn(driver);
  await phone.openTrip('Upcoming', 'Tanaka');
  await expect(phone.button('Greet Sign')).toBeVisible();
  await expect(phone.button('Flight')).toHaveCount(0);
  await expect(phone.text(`DL ${number}`)).toHaveCount(0);
});
