import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('signing in takes an address as it is typed, and explains each refusal', async ({
  phone,
  page,
  driver,
}) => {
  await phone.launch();
  await inspect(page, 'sign-in');
  await phone.button('Sign in').click();
  await expect(
    phone.text('Enter an email address like you@company.com'),
  ).toBeVisible();
  await expect(phone.text('Enter your password')).toBeVisible();

  await phone.submitSignIn({ ...driver, password: 'not-the-password' });
  await expect(phone.text('Wrong email or password')).toBeVisible();
  await inspect(page, 'sign-in-refused');

  await phone.signIn({ ...driver, email: ` ${driver.email.toUpperCase()} ` });
  await expect(phone.heading('No trips assigned yet')).toBeVisible();
  await inspect(page, 'empty-list');
});

test('deactivation signs the phone out mid-trip, stops tracking and says why', async ({
  phone,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'en_route');
  await phone.signIn(driver);
  await expect.poll(() => phone.state()).toMatchObject({ tracking: true });

  await driver.change({ active: false });
  await expect(
    phone.text('Account disabled, contact your dispatcher'),
  ).toBeVisible();
  await expect.poll(() => phone.state()).toMatchObject({ tracking: false });

  await phone.page.reload();
  await phone.submitSignIn(driver);
  await expect(
    phone.text('Account disabled, contact your dispatcher'),
  ).toBeVisible();
});

test('a no-show with no signal, and then the phone is handed over', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'on_location', {
    pickupAt: new Date(Date.now() - 25 * 60_000).toISOString(),
  });
  const colleague = await fleet.addDriver({ fullName: 'Bea Lund' });
  await phone.signIn(driver);
  await expect(phone.text(/^Waiting 2\d:\d\d$/)).toBeVisible();
  await phone.set({ airplane: true });
  await phone.openTrip('Upcoming');
  await phone.button('Report a problem').click();
  await page.getByRole('radio', { name: 'Passenger did not show' }).click();
  await phone.field('Note (optional)').fill('Rang twice');
  await inspect(page, 'problem');
  await phone.button('Send report').click();
  await phone.button('Back').click();

  await phone.button('Profile').click();
  await phone.button('Sign out').click();
  await expect(phone.text(/Not uploaded yet: 1 entry/)).toBeVisible();
  await inspect(page, 'sign-out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await page.route('**/sync?*', route => route.abort());
  await phone.set({ airplane: false });
  await phone.signIn(colleague);
  await phone.tab('Upcoming').click();
  await expect(phone.heading('Could not load your trips')).toBeVisible();
  await expect(page.getByText('Osei')).toHaveCount(0);
  await inspect(page, 'list-failed');
  expect((await fleet.record(trip.id)).problems).toEqual([]);

  await page.unrouteAll();
  await phone.signOut();
  await phone.signIn(driver);
  await expect
    .poll(async () => (await fleet.record(trip.id)).problems)
    .toMatchObject([
      {
        kind: 'no_show',
        note: 'Rang twice',
        driverId: driver.id,
        lat: expect.any(Number),
      },
    ]);
});
