import { STAGES } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('Acceptance check 4: offline log entry', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'accepted');
  await phone.signIn(driver);
  await phone.set({ airplane: true });
  await expect(
    phone.text(/^Offline · last synced \d+:\d\d [AP]M$/),
  ).toBeVisible();
  await phone.openLog();

  const beforeTap = Date.now();
  await phone.button("I'm en route").click();
  await expect(phone.text('Waiting to upload')).toBeVisible();
  const afterTap = Date.now();
  await inspect(page, 'trip-log-offline');
  expect((await fleet.record(trip.id)).logEntries).toEqual([]);

  await phone.set({ airplane: false });
  await expect(phone.text(/· uploaded$/)).toBeVisible();
  const [entry, ...others] = (await fleet.record(trip.id)).logEntries;
  expect(others).toEqual([]);
  expect(entry).toMatchObject({ stage: 'en_route', offline: true });
  expect(Date.parse(entry.recordedAt)).toBeGreaterThanOrEqual(beforeTap);
  expect(Date.parse(entry.recordedAt)).toBeLessThanOrEqual(afterTap);
});

test('Acceptance check 5: signature required', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'passenger_on_board', {
    pickupAt: new Date(Date.now() - 1_800_000).toISOString(),
  });
  const blocked = phone.text('A signature is needed to complete the trip');
  await phone.signIn(driver);
  await phone.button('Drop off and sign').click();
  await phone.button('Complete trip').click();
  await expect(blocked).toBeVisible();

  await phone.sign();
  await expect(blocked).toBeHidden();
  await phone.button('Clear').click();
  await phone.field('Printed name').fill('K. Osei');
  await phone.button('Complete trip').click();
  await expect(blocked).toBeVisible();

  await phone.sign();
  await phone.field('Printed name').fill('  ');
  await phone.button('Complete trip').click();
  await expect(
    phone.text('Enter the name of the person signing'),
  ).toBeVisible();
  expect((await fleet.record(trip.id)).status).toBe('passenger_on_board');

  await phone.field('Printed name').fill('Kwame Osei');
  await inspect(page, 'signature');
  // Turning the phone keeps the strokes.
  await page.setViewportSize({ width: 844, height: 390 });
  await page.setViewportSize({ width: 390, height: 844 });
  await phone.button('Complete trip').click();
  await expect(phone.heading('Trip completed')).toBeVisible();
  await inspect(page, 'signed');

  await expect
    .poll(() => fleet.record(trip.id))
    .toMatchObject({
      status: 'completed',
      signature: { signerName: 'Kwame Osei', signedBy: 'passenger' },
    });
  const image = await fleet.platform(platformRoutes.getRecordedSignature, {
    params: (await fleet.record(trip.id)).signature!,
  });
  expect(image.length).toBeGreaterThan(2000);
});

test('a whole trip is worked with no signal, across relaunches', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'accepted');
  await phone.signIn(driver);
  await phone.set({ airplane: true });
  for (const stage of [
    "I'm en route",
    "I'm on location",
    'Passenger on board',
  ]) {
    await phone.button(stage).click();
    await expect(phone.button('Undo')).toBeVisible();
    await page.reload();
  }
  await phone.button('Drop off and sign').click();
  await phone.button("Passenger can't sign").click();
  await phone.sign();
  await phone.button('Complete trip').click();
  await expect(phone.text('Say why the passenger did not sign')).toBeVisible();
  await phone.field('Why the passenger did not sign').fill('Ran for a train');
  await inspect(page, 'driver-signs');
  await phone.button('Complete trip').click();
  await expect(phone.heading('Trip completed')).toBeVisible();

  await page.reload();
  await phone.button(/4 entries will upload when you reconnect/).click();
  await expect(phone.text('Drop-off and signature')).toBeVisible();
  await inspect(page, 'unsent-work');
  await phone.set({ airplane: false });
  await expect(phone.heading('Nothing is waiting')).toBeVisible();
  expect(await fleet.record(trip.id)).toMatchObject({
    status: 'completed',
    logEntries: STAGES.map(stage => ({ stage, offline: true })),
    signature: {
      signedBy: 'driver',
      signerName: 'Daniel Okafor',
      reason: 'Ran for a train',
    },
  });
});

test('two taps 200 ms apart log one stage, and Undo takes it back', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'accepted');
  await page.clock.install();
  await phone.signIn(driver);
  await phone.openTrip('Upcoming');
  await phone.doubleTap(phone.button("I'm en route"));
  await expect(phone.button("I'm on location")).toBeVisible();

  await phone.button('Undo').click();
  await expect(phone.button("I'm en route")).toBeVisible();
  await expect.poll(() => phone.state()).toMatchObject({ tracking: false });
  await page.clock.fastForward(6000);
  await phone.catchUp();
  expect(await fleet.record(trip.id)).toMatchObject({
    status: 'accepted',
    logEntries: [],
  });
  expect(await fleet.track(trip.id)).toEqual([]);
});

test('a poor fix, an old one and none are each flagged as low accuracy', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'accepted');
  await phone.launch({ gps: 'none' });
  await phone.signIn(driver);
  await phone.openLog();
  await phone.button("I'm en route").click();
  await expect(phone.text(/^No position/)).toBeVisible();
  await phone.set({ gps: 'poor' });
  await phone.button("I'm on location").click();
  await expect(phone.text(/±240 m/)).toBeVisible();
  await phone.set({ gps: 'none' });
  await phone.button('Passenger on board').click();
  await expect(phone.text(/^41\.8671, −87\.6663 · last known/)).toBeVisible();
  await expect(phone.text('Low accuracy')).toHaveCount(3);
  await inspect(page, 'low-accuracy');
});

test('extras take amounts as typed, suggest the wait, and are not lost on leaving', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'passenger_on_board');
  await phone.signIn(driver);
  await phone.openLog();
  await phone.button(/6 min from pickup time to boarding/).click();
  await phone.field('Parking').fill('19,99');
  await phone.field('Tolls').fill('1,250');
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await expect(
    phone.text('1,250 can be read two ways. Type 1250 or 1.25'),
  ).toBeVisible();
  await inspect(page, 'extras-invalid');

  await phone.field('Tolls').fill(' $6.94 ');
  await phone.field('Note').fill('Bags were late to the belt');
  await inspect(page, 'trip-log');
  await phone.button('Back').click();
  await expect(phone.heading('Trip 70001')).toBeVisible();
  await expect
    .poll(async () => (await fleet.record(trip.id)).extras)
    .toEqual({
      waitMinutes: 6,
      tollsMinor: 694,
      parkingMinor: 1999,
      note: 'Bags were late to the belt',
    });
});

test('a refused entry stays on the phone with its reason, until a retry gets through', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'accepted');
  await page.route(
    '**/log-entries',
    route =>
      route.fulfill({
        status: 409,
        json: { code: 'conflict', message: 'Accept the trip first' },
      }),
    { times: 1 },
  );
  await phone.signIn(driver);
  await phone.button("I'm en route").click();
  await phone.button('1 entry was refused. See why').click();
  await expect(phone.text('Accept the trip first')).toBeVisible();
  await inspect(page, 'refused');
  await phone.button('Retry').click();
  await expect(phone.heading('Nothing is waiting')).toBeVisible();
  expect((await fleet.record(trip.id)).status).toBe('en_route');
});

test('a stage that the phone cannot store is not shown as saved', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.addTrip(driver, 'accepted');
  await phone.signIn(driver);
  await page.evaluate(() => {
    window.landau.phone.devices.storage.setItem = () =>
      Promise.reject(new Error('Disk full'));
  });
  await phone.button("I'm en route").click();
  await expect(phone.text('Your phone could not save this')).toBeVisible();
  await expect(phone.text('Your phone failed to save some data')).toBeVisible();
  await expect(phone.button("I'm en route")).toBeVisible();
});

test('a trip reassigned while the passenger signs keeps the signature as evidence', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'passenger_on_board');
  await phone.signIn(driver);
  await phone.button('Drop off and sign').click();
  await phone.sign();
  await fleet.changeTrip(trip.id, { driverId: (await fleet.addDriver()).id });
  await phone.catchUp();
  await expect(page.getByText('Trip withdrawn')).toHaveCount(0);

  await phone.button('Complete trip').click();
  await phone.button('Done').click();
  await expect(phone.text('Trip withdrawn')).toBeVisible();
  await expect(phone.heading('This trip is no longer yours')).toBeVisible();
  await inspect(page, 'trip-gone');
  await phone.button('Back to trips').click();
  await expect(
    phone.text(/Dispatch has kept all that you recorded/),
  ).toBeVisible();
  expect(await fleet.record(trip.id)).toMatchObject({
    status: 'offered',
    evidenceSignatures: [{ signerName: 'Kwame Osei' }],
  });
});
