import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('Acceptance check 1: accept an offer', async ({
  phone,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver);
  await phone.signIn(driver);
  await phone.button('Accept').click();
  await expect(phone.heading('No trips assigned yet')).toBeVisible();

  await phone.tab('Upcoming').click();
  await expect(phone.button(/Accepted.*Osei/)).toBeVisible();
  expect(await fleet.record(trip.id)).toMatchObject({
    status: 'accepted',
    driverId: driver.id,
  });
});

test('Acceptance check 2: decline an offer', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver);
  await phone.signIn(driver);
  await phone.openTrip('Offered');
  await inspect(page, 'offer-detail');
  await phone.button('Decline').click();
  await phone.field('Reason (optional)').fill('x'.repeat(201));
  await phone.button('Decline trip').click();
  await expect(phone.text('Use at most 200 characters')).toBeVisible();

  await phone.field('Reason (optional)').fill('Vehicle in service');
  await inspect(page, 'decline');
  await phone.button('Decline trip').click();
  await expect(phone.heading('No trips assigned yet')).toBeVisible();
  expect(await fleet.record(trip.id)).toMatchObject({
    status: 'declined',
    declineReason: 'Vehicle in service',
  });
});

test('Acceptance check 3: reassigned offer', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver);
  // The long poll hears nothing, so the list goes stale.
  await page.route(/\/sync\?.*wait=15/, () => undefined);
  await phone.signIn(driver);
  await fleet.changeTrip(trip.id, { driverId: (await fleet.addDriver()).id });

  await phone.button('Accept').click();
  await expect(phone.text('Trip was reassigned')).toBeVisible();
  await expect(phone.heading('No trips assigned yet')).toBeVisible();
});

test('answers need a connection, and are never sent later', async ({
  phone,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver);
  await phone.signIn(driver);
  await phone.set({ airplane: true });
  await phone.button('Accept').click();
  await expect(phone.text('Accepting a trip needs a connection')).toBeVisible();
  await phone.button('Decline').click();
  await phone.field('Reason (optional)').fill('Too far');
  await phone.button('Decline trip').click();
  await expect(phone.text('Declining a trip needs a connection')).toBeVisible();
  await expect(phone.field('Reason (optional)')).toHaveValue('Too far');
  await phone.button('Keep offer').click();

  await phone.set({ airplane: false });
  await expect(phone.text(/^Offline/)).toBeHidden();
  expect((await fleet.record(trip.id)).status).toBe('offered');
});

test('an overlapping offer says so, and a double tap accepts only that one', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const { pickupAt } = await fleet.addTrip(driver, 'accepted', {
    passengerSurname: 'Haddad',
  });
  const after = (minutes: number) =>
    new Date(Date.parse(pickupAt) + minutes * 60_000).toISOString();
  const first = await fleet.addTrip(driver, 'offered', { pickupAt: after(5) });
  const second = await fleet.addTrip(driver, 'offered', { pickupAt: after(6) });
  await page.clock.install();
  await phone.signIn(driver);
  await expect(phone.text(/Overlaps your .* trip for Haddad/)).toHaveCount(2);

  await phone.doubleTap(phone.button('Accept').first(), () =>
    expect(phone.tab('Offered, 1 waiting')).toBeVisible(),
  );
  await phone.catchUp();
  expect((await fleet.record(first.id)).status).toBe('accepted');
  expect((await fleet.record(second.id)).status).toBe('offered');
});
