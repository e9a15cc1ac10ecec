import { metresBetween } from '@landau/contract';
import { inMinutes } from '../../dev/sample/bookings';
import { PLACES } from '../../dev/sample/places';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const ETA = /^[\d.]+ mi · arrive \d+:\d\d\s[AP]M$/;
const { address, lat, lng } = PLACES.willis;
const stops = [{ address, lat, lng, note: 'Collect documents' }];

async function guidedTo(phone, app) {
  await phone.button(`Start in ${app}`).click();
  const other = phone.page.getByRole('dialog', { name: app });
  const summary = await other.getByRole('paragraph').innerText();
  await phone.button('Return to Landau').click();
  return summary;
}

test('the preview times the drive to the pickup, and the map app is remembered', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'en_route', {
    pickupAt: inMinutes(40).toISOString(),
  });
  await phone.signIn(driver);
  await phone.button('Navigate').click();
  await expect(phone.text(ETA)).toBeVisible();
  await expect(phone.text(/^\d+ min early$/)).toBeVisible();
  await expect(phone.text(/estimate/)).toBeHidden();
  await expect(page.getByRole('img', { name: 'Route map' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await inspect(page, 'navigate');
  expect(await guidedTo(phone, 'Google Maps')).toBe(
    'Driving to 41.8517,-87.6187',
  );

  await fleet.changeTrip(trip.id, {
    pickupAt: inMinutes(5).toISOString(),
    pickupAddress: PLACES.midway.address,
    pickupLat: PLACES.midway.lat,
    pickupLng: PLACES.midway.lng,
  });
  await expect(phone.text(/^\d+ min late$/)).toBeVisible();
  await phone.button('Use another app').click();
  await expect(phone.button('Apple Maps')).toBeVisible();
  await inspect(page, 'navigate-apps');
  await phone.button('Waze').click();
  await phone.button('Return to Landau').click();

  await page.reload();
  await phone.button('Navigate').click();
  expect(await guidedTo(phone, 'Waze')).toBe('Driving to 41.7883,-87.7417');
});

test('with the passenger on board the target is the drop-off, and a stop can be chosen', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'on_location', { stops });
  await phone.launch({ platform: 'android' });
  await phone.signIn(driver);
  await phone.button('Passenger on board').click();
  await phone.button('Navigate').click();
  await expect(phone.text(ETA)).toBeVisible();
  await expect(phone.text(/min (early|late)$/)).toBeHidden();
  expect(await guidedTo(phone, 'Google Maps')).toBe(
    'Driving to 41.9003,-87.6234',
  );

  await phone.button(/Drop-off · Chicago · after 1 stop/).press('Enter');
  const stop = page.getByRole('radio', { name: 'Stop 1' });
  await expect(stop).toBeVisible();
  await inspect(page, 'navigate-targets');
  await stop.click();
  expect(await guidedTo(phone, 'Google Maps')).toBe(`Driving to ${lat},${lng}`);
});

test('the handoff works with no fix, no signal and no map key', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'accepted', { stops });
  await phone.launch({ gps: 'none' });
  await phone.signIn(driver);
  await phone.button('Navigate').click();
  await expect(phone.text(/No GPS fix, so no ETA/)).toBeVisible();
  await inspect(page, 'navigate-no-fix');
  expect(await guidedTo(phone, 'Google Maps')).toBe(
    'Driving to 41.8517,-87.6187',
  );

  await phone.button('Back').click();
  await phone.set({ gps: 'good', airplane: true });
  await page.evaluate(() => {
    window.landau.runtime.phase.get().shift.devices.RouteMap = null;
  });
  await phone.button('Navigate').click();
  await expect(phone.text(/No connection, so no ETA/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Route map' })).toBeHidden();
  expect(await guidedTo(phone, 'Google Maps')).toBe(
    'Driving to 41.8517,-87.6187',
  );

  await phone.set({ airplane: false });
  await expect(phone.text(ETA)).toBeVisible();
  await inspect(page, 'navigate-no-map');
});

test('a pickup off the road map gets an estimate that says so', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'accepted', {
    pickupAddress: "O'Hare Airport, Terminal 5",
    pickupLat: 41.9742,
    pickupLng: -87.8906,
    pickupAt: inMinutes(600).toISOString(),
  });
  await phone.signIn(driver);
  await phone.openTrip('Upcoming');
  await phone.button(/^Directions to Pickup/).click();
  await expect(phone.text('An estimate, from distance alone')).toBeVisible();
  await expect(phone.text(/^Leave by/)).toBeVisible();
  await inspect(page, 'navigate-estimate');
});

test('the simulated car drives the previewed route to the pickup', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const pickup = { lat: 41.8735, lng: -87.6567 };
  await fleet.addTrip(driver, 'en_route', {
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
  });
  await page.clock.install();
  await phone.signIn(driver);
  await expect.poll(() => phone.state()).toMatchObject({ tracking: true });
  const fixes = await page.evaluateHandle(() => {
    const seen = [window.landau.phone.gps.car];
    window.landau.phone.gps.onFix(fix => seen.push(fix));
    return seen;
  });
  const planned = page.waitForResponse(/\/roads\/route\//);
  await phone.set({ driving: true });
  const [road] = (await (await planned).json()).routes;

  await expect(async () => {
    await page.clock.runFor('00:20');
    expect((await fixes.jsonValue()).at(-1)).toMatchObject(pickup);
  }).toPass({ intervals: [0] });
  const track = await fixes.jsonValue();
  expect(road.geometry.coordinates.length).toBeGreaterThan(2);
  for (const [lng, lat] of road.geometry.coordinates) {
    const gaps = track.map(fix => metresBetween(fix, { lat, lng }));
    expect(Math.min(...gaps)).toBeLessThan(40);
  }
});
