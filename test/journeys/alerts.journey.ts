import { routes } from '@landau/contract';
import { workTrip } from '../../dev/sample/work-trip';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('Acceptance check 11: manager alert', async ({ phone, page, fleet }) => {
  const manager = await fleet.addDriver({ role: 'manager' });
  await phone.signIn(manager);
  await phone.button('Profile').click();
  await page.getByRole('switch', { name: 'New client reservations' }).click();
  await expect
    .poll(() => manager.call(routes.getMe, {}))
    .toMatchObject({ notifyNewReservations: true });
  await phone.leaveApp();

  await fleet.addTrip(null, 'offered', { bookedBy: 'client' });
  await phone.notification('New client reservation').click();
  await expect(phone.heading('Reservation')).toBeVisible();
  await expect(phone.text('Unassigned')).toBeVisible();
  await expect(phone.text('Kwame Osei')).toBeVisible();
  await expect(phone.button('Accept')).toHaveCount(0);
  await inspect(page, 'reservation');
});

test("a driver who takes over a manager's phone gets none of the manager's alerts", async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const manager = await fleet.addDriver({ role: 'manager' });
  await manager.call(routes.updateMe, {
    body: { notifyNewReservations: true },
  });
  await phone.signIn(manager);
  await phone.signOut();
  await phone.signIn(driver);
  await phone.leaveApp();

  await fleet.addTrip(null, 'offered', { bookedBy: 'client' });
  await phone.catchUp();
  expect((await phone.state()).tray).toEqual([]);
  await phone.button('Open Landau').click();
  await phone.button('Alerts').click();
  await expect(phone.heading('No alerts yet')).toBeVisible();
  await inspect(page, 'alerts-empty');
});

test('with no push channel, as in a release, an offer still alerts in front and behind', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await phone.launch({ pushChannel: false });
  await phone.signIn(driver);
  await fleet.addTrip(driver);
  await page
    .getByRole('alert')
    .getByRole('button', { name: 'New trip offer' })
    .click();
  await expect(phone.heading('Trip 70001')).toBeVisible();
  await expect.poll(() => fleet.events('alert_shown')).toHaveLength(1);

  await phone.leaveApp();
  await fleet.addTrip(driver, 'offered', { reference: '70002' });
  await phone.catchUp();
  await phone.notification('New trip offer').click();
  await expect(phone.heading('Trip 70002')).toBeVisible();
  await expect.poll(() => fleet.events('alert_shown')).toHaveLength(2);
});

test('a tap opens its trip from a cold start, and after signing in', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver);
  const tap = {
    id: 'tapped',
    target: { type: 'trip_offered', tripId: trip.id, userId: driver.id },
  };
  // The system reports the launching tap before the app has drawn anything.
  await page.addInitScript(
    tapped =>
      addEventListener('DOMContentLoaded', () =>
        window.landau.phone.tray.tap(tapped),
      ),
    tap,
  );
  await phone.submitSignIn(driver);
  await expect(phone.heading('Trip 70001')).toBeVisible();
  await page.reload();
  await expect(phone.heading('Trip 70001')).toBeVisible();
});

test('old alerts wait unread in the list, and an old offer opens with no answer to give', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver);
  await workTrip(driver.call, trip, 'completed');
  const other = await fleet.addTrip(driver, 'accepted', {
    passengerSurname: 'Haddad',
    pickupCity: 'Oak Park',
    pickupAt: '2027-03-05T00:00:00Z',
  });
  await fleet.changeTrip(other.id, { pickupAt: '2027-03-05T00:30:00Z' });
  await fleet.cancel(other.id);

  await phone.signIn(driver);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await phone.button('Alerts, 2 unread').click();
  await expect(phone.text('6:00 PM → 6:30 PM · Haddad')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await inspect(page, 'alerts');

  await phone.button(/^New trip offer.*Chicago/).click();
  await expect(phone.text('Completed')).toBeVisible();
  await expect(phone.button(/^(Accept|Decline)$/)).toHaveCount(0);
  await phone.button('Back').click();
  await phone.button('Back').click();
  await expect(phone.button('Alerts')).toBeVisible();
});

test('a crowd of alerts after time offline leads with the cancellation', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'accepted');
  await phone.launch({ pushChannel: false });
  await phone.signIn(driver);
  await phone.set({ airplane: true });
  for (let offers = 0; offers < 4; offers++) await fleet.addTrip(driver);
  await fleet.cancel(trip.id);
  await phone.set({ airplane: false });
  await expect(page.getByRole('alert')).toHaveText(
    /Trip cancelled.*And 4 more alerts/,
  );
  await inspect(page, 'banner');
});

test('with notifications denied, the list says so until they are allowed', async ({
  phone,
  page,
  driver,
}) => {
  await phone.launch({ notifications: 'denied' });
  await phone.signIn(driver);
  await inspect(page, 'notifications-denied');
  await phone.button(/Notifications are off/).click();
  expect((await phone.state()).opened).toEqual(['settings:notifications']);
  await phone.changeInSettings({ notifications: 'granted' });
  await expect(phone.button(/Notifications are off/)).toBeHidden();
});
