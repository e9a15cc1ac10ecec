import { routes, type Alert } from '@landau/contract';
import {
  selectToShow,
  selectUnread,
} from '../../app/src/modules/alerts/store/alerts.slice';
import { selectOffers } from '../../app/src/modules/trips/store/trips.selector';
import { Listeners } from '../../dev/phone/devices/listeners';
import { createFleet, type Driver, type Fleet } from '../support/fleet';
import { useBackend } from '../support/test-backend';
import { TestPhone } from '../support/test-phone';

const HOUR_MS = 3_600_000;
const backend = useBackend();
let fleet: Fleet, driver: Driver, phone: TestPhone;

const tray = async () => {
  await phone.runtime.catchUp();
  return phone.tray.shown.get().map(({ title }) => title);
};
const reminders = async () => {
  await phone.runtime.catchUp();
  return [...phone.tray.scheduled.values()].map(({ atMs }) =>
    new Date(atMs + HOUR_MS).toISOString(),
  );
};
const deviceTokens = () =>
  backend.db.query('SELECT token FROM device_tokens WHERE "userId" = $1', [
    driver.id,
  ]);

beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
  phone = new TestPhone(backend.url, { conditions: { inFront: false } });
  await phone.signIn(driver);
});
afterEach(() => phone.kill());

test("a trip's notification is replaced by its next news, and each is confirmed once shown", async () => {
  const trip = await fleet.addTrip(driver);
  expect(await tray()).toEqual(['New trip offer']);
  await fleet.changeTrip(trip.id, { vehicleLabel: 'Cadillac Escalade' });
  expect(await tray()).toEqual(['Vehicle changed']);
  await fleet.cancel(trip.id);
  expect(await tray()).toEqual(['Trip cancelled']);
  expect(await fleet.events('alert_shown')).toHaveLength(3);
});

test('an offer that was answered elsewhere leaves the tray', async () => {
  const [taken, refused] = [
    await fleet.addTrip(driver),
    await fleet.addTrip(driver),
  ];
  expect(await tray()).toHaveLength(2);
  await driver.call(routes.acceptTrip, { params: taken });
  await driver.call(routes.declineTrip, { params: refused, body: {} });
  expect(await tray()).toEqual([]);
  expect(phone.shift.select(selectUnread)).toEqual([]);
});

test('without permission nothing is confirmed, and the alert waits for its banner', async () => {
  phone.set({ notifications: 'denied' });
  await fleet.addTrip(driver);
  expect(await tray()).toEqual([]);
  expect(await fleet.events('alert_shown')).toEqual([]);
  await phone.relaunch();
  expect(phone.shift.select(selectToShow)).toHaveLength(1);
});

test('a muted offer reaches the list in silence, and a cancellation still sounds', async () => {
  await driver.call(routes.updateMe, { body: { notifyTripOffers: false } });
  await fleet.addTrip(driver);
  await fleet.addTrip(driver, 'cancelled');
  expect(await tray()).toEqual(['Trip cancelled']);
  expect(phone.shift.select(selectOffers)).toHaveLength(1);
});

test('an alert shows once by push, by sync and across a relaunch, and never for another user', async () => {
  const [messages, opens] = [new Listeners<Alert>(), new Listeners<Alert>()];
  phone.devices.pushChannel = {
    register: async () => 'channel-token',
    onMessage: messages.add,
    onOpen: opens.add,
  };
  const show = jest.spyOn(phone.tray, 'show');
  await phone.relaunch();
  await phone.runtime.catchUp();
  expect(await deviceTokens()).toEqual([{ token: 'channel-token' }]);

  phone.set({ airplane: true });
  await fleet.addTrip(driver);
  const [alert] = (await driver.call(routes.sync, { query: {} })).alerts;
  messages.tell({ ...alert, id: 'not-theirs', userId: 'someone-else' });
  messages.tell(alert);
  expect(await tray()).toEqual(['New trip offer']);

  await phone.relaunch();
  phone.set({ airplane: false });
  messages.tell(alert);
  expect(await tray()).toEqual(['New trip offer']);
  expect(show).toHaveBeenCalledTimes(1);

  opens.tell(alert);
  expect(phone.runtime.tapped.get()).toMatchObject({ tripId: alert.tripId });
});

test('a reminder moves with its trip, fires with the app closed, and goes with the trip', async () => {
  const trip = await fleet.addTrip(driver, 'accepted');
  expect(await reminders()).toEqual([trip.pickupAt]);
  const moved = await fleet.changeTrip(trip.id, {
    pickupAt: new Date(Date.parse(trip.pickupAt) + HOUR_MS).toISOString(),
  });
  const dropped = await fleet.addTrip(driver, 'accepted');
  expect((await reminders()).sort()).toEqual([
    dropped.pickupAt,
    moved.pickupAt,
  ]);
  await fleet.cancel(dropped.id);
  await phone.relaunch();
  expect(await reminders()).toEqual([moved.pickupAt]);

  phone.kill();
  phone.clock.advance(2.1 * HOUR_MS);
  expect(phone.tray.shown.get()[0]).toMatchObject({
    title: 'Pickup in 1 hour',
    target: { tripId: trip.id },
  });
});

test('reminders follow their preference', async () => {
  await fleet.addTrip(driver, 'accepted');
  expect(await reminders()).toHaveLength(1);
  await driver.call(routes.updateMe, {
    body: { notifyPickupReminders: false },
  });
  expect(await reminders()).toEqual([]);
});

test('signing out clears the tray, the reminders and the device token, and signing in replays nothing', async () => {
  await fleet.addTrip(driver);
  await fleet.addTrip(driver, 'accepted');
  expect(await tray()).toEqual(['New trip offer']);
  const installation = await deviceTokens();

  await phone.shift.signOut();
  expect([await tray(), await reminders(), await deviceTokens()]).toEqual([
    [],
    [],
    [],
  ]);

  await phone.signIn(driver);
  expect(await tray()).toEqual([]);
  expect(await deviceTokens()).toEqual(installation);
});
