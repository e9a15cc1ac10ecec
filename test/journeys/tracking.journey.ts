import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('Acceptance check 12: background tracking', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'en_route');
  await page.clock.install();
  await phone.signIn(driver);
  await expect.poll(() => phone.state()).toMatchObject({ tracking: true });

  await phone.set({ inFront: false, driving: true });
  const leftAt = await page.evaluate(() => new Date().toISOString());
  await page.clock.runFor('02:00');
  await phone.catchUp();

  const behind = (await fleet.track(trip.id)).filter(
    ({ recordedAt }) => recordedAt > leftAt,
  );
  expect(
    new Set(behind.map(({ lat, lng }) => `${lat} ${lng}`)).size,
  ).toBeGreaterThanOrEqual(4);
});

test('the need for location is explained before the system asks', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'accepted');
  await phone.launch({ grant: 'askable' });
  await phone.signIn(driver);
  await expect(phone.button(/Allow location/)).toBeVisible();
  await phone.button("I'm en route").click();
  await expect(phone.heading('Share your location on trips')).toBeVisible();
  await inspect(page, 'location-explainer');
  expect(await phone.state()).toMatchObject({ tracking: false });

  await phone.button('Continue').click();
  await expect.poll(() => phone.state()).toMatchObject({ tracking: true });
  await expect(phone.button(/Allow location/)).toBeHidden();
});

test('each obstacle to tracking is named on the trip, with its way to Settings', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'en_route');
  await phone.launch({ grant: 'foreground' });
  await phone.signIn(driver);
  await phone.openTrip('Upcoming');
  await phone.button("I'm on location").click();
  await expect(phone.button('Passenger on board')).toBeVisible();
  await inspect(page, 'background-denied');

  for (const [conditions, warning, settings] of [
    [{}, /Background location is off/, 'app'],
    [{ grant: 'denied' }, /Location is not allowed/, 'app'],
    [{ grant: 'always', precise: false }, /approximate location/, 'app'],
    [
      { precise: true, batteryRestricted: true },
      /Battery optimisation/,
      'battery',
    ],
    [
      { batteryRestricted: false, servicesOn: false },
      /Location is switched off/,
      'location',
    ],
  ] as const) {
    await phone.changeInSettings(conditions);
    await phone.button(warning).click();
    expect((await phone.state()).opened.at(-1)).toBe(`settings:${settings}`);
    await phone.button('Return to Landau').click();
  }
  await phone.changeInSettings({ servicesOn: true });
  await expect(phone.text('Open Settings')).toBeHidden();
  await expect(phone.text('Sharing location with dispatch')).toBeVisible();
  await expect
    .poll(async () => (await fleet.record(trip.id)).logEntries[1])
    .toMatchObject({ stage: 'on_location', lowAccuracy: false });
});

test('starting a second trip asks first, and takes the tracking over', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'en_route');
  await fleet.addTrip(driver, 'accepted', { passengerSurname: 'Haddad' });
  await phone.signIn(driver);
  await phone.openTrip('Upcoming', 'Haddad');
  await phone.button("I'm en route").click();
  await expect(phone.text(/Your trip for Osei is still running/)).toBeVisible();
  await inspect(page, 'second-trip');
  await phone.button('Start this trip').click();
  await expect(phone.text('Sharing location with dispatch')).toBeVisible();
});
