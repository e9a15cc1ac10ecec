import { platformRoutes } from '@landau/contract/platform';
import { TEMPLATES } from '../../dev/sample/people';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const addTemplates = fleet =>
  fleet.platform(platformRoutes.putTemplates, {
    body: { templates: TEMPLATES.map(body => ({ body })) },
  });

const logged = async (fleet, trip) =>
  (await fleet.record(trip.id)).messages.map(({ body }) => body);

async function openPicker(phone, driver) {
  await phone.signIn(driver);
  await phone.openTrip('Upcoming');
  await phone.button('Message').click();
}

async function send(phone) {
  await phone.button('Send text').click();
  await phone.button('Return to Landau').click();
  return (await phone.state()).opened.at(-1);
}

test('Acceptance check 10: template message', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await addTemplates(fleet);
  const trip = await fleet.addTrip(driver, 'accepted', {
    passengerPhone: '(312) 555-0147',
  });
  await openPicker(phone, driver);
  await expect(page.getByRole('radio')).toHaveText([
    /^I'm on my way, ETA \d+ min$/,
    'Your driver has arrived!',
    "I'm at McCormick Place, 2301 S King Dr",
    `Hello Kwame Osei, this is Daniel Okafor. Look for the ${trip.vehicleLabel}.`,
  ]);
  await page.getByRole('radio', { name: 'Your driver has arrived!' }).click();
  await inspect(page, 'message');

  await phone.button('Send text').click();
  await expect(page.getByRole('dialog', { name: 'Messages' })).toContainText(
    'To +13125550147 Your driver has arrived!',
  );
  await expect
    .poll(() => logged(fleet, trip))
    .toEqual(['Your driver has arrived!']);
  await phone.button('Return to Landau').click();
  await expect(phone.heading('Trip 70001')).toBeVisible();
  await expect(phone.text(/^Opened in Messages · /)).toBeVisible();
});

test('a pickup at "5th & Main" goes whole into the link, and is logged from offline', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await addTemplates(fleet);
  const trip = await fleet.addTrip(driver, 'accepted', {
    pickupAddress: '5th & Main',
    passengerPhone: '312.555.0147 x12',
  });
  await phone.launch({ platform: 'android' });
  await openPicker(phone, driver);
  await phone.set({ airplane: true });
  await page.getByRole('radio', { name: "I'm at 5th & Main" }).click();
  expect(await send(phone)).toBe(
    "sms:+13125550147?body=I'm%20at%205th%20%26%20Main",
  );
  await phone.text(/^Waiting to upload$/).scrollIntoViewIfNeeded();
  await inspect(page, 'message-earlier');

  await phone.set({ airplane: false });
  await expect.poll(() => logged(fleet, trip)).toEqual(["I'm at 5th & Main"]);
  await phone.button('Call passenger').click();
  await expect(page.getByRole('dialog', { name: 'Phone' })).toContainText(
    'Calling +13125550147, then extension 12',
  );
});

test('an unknown ETA is asked for, and never sent as {eta}', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await addTemplates(fleet);
  await fleet.addTrip(driver, 'accepted', {
    passengerPhone: '+44 (0)20 7946 0958',
  });
  await phone.launch({ gps: 'none' });
  await openPicker(phone, driver);
  await page.getByRole('radio', { name: 'ETA {eta} min' }).click();
  await phone.button('Send text').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Replace {eta} with the minutes until you arrive',
  );
  expect((await phone.state()).opened).toEqual([]);
  await inspect(page, 'message-no-eta');

  await phone.field('Your message').fill('ETA 9 min');
  expect(await send(phone)).toBe('sms:+442079460958&body=ETA%209%20min');
});

test("the text follows the ETA until it is edited, and the driver's words are never lost unasked", async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await addTemplates(fleet);
  const trip = await fleet.addTrip(driver, 'accepted');
  await phone.launch({ gps: 'none' });
  await openPicker(phone, driver);
  const text = phone.field('Your message');
  const onMyWay = page.getByRole('radio', { name: "I'm on my way" });
  await onMyWay.click();
  await phone.changeInSettings({ gps: 'good' });
  await expect(text).toHaveValue(/^I'm on my way, ETA \d+ min$/);

  await text.fill('By the blue awning');
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  for (const pickupLat of [41.93, 41.79]) {
    const before = await onMyWay.textContent();
    await fleet.changeTrip(trip.id, { pickupLat, pickupLng: -87.76 });
    await expect(onMyWay).not.toHaveText(before!);
    await expect(onMyWay).toHaveText(/ETA \d+ min/);
    await expect(text).toHaveValue('By the blue awning');
  }

  await onMyWay.click();
  await phone.button('Keep my text').click();
  await expect(text).toHaveValue('By the blue awning');
  await page.getByRole('radio', { name: 'has arrived' }).click();
  await phone.button('Use template').click();
  await expect(text).toHaveValue('Your driver has arrived!');
});

test('with no templates and no SMS, free text can be copied', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'accepted');
  await phone.launch({ canText: false });
  await openPicker(phone, driver);
  await expect(phone.text('No templates')).toBeVisible();
  await inspect(page, 'message-empty');
  await phone.button('Send text').click();
  await expect(page.getByRole('alert')).toHaveText(/Write a message/);

  await phone.field('Your message').fill(' Door 3, black sedan ');
  await phone.button('Send text').click();
  await expect(phone.heading('This device cannot send texts')).toBeVisible();
  await inspect(page, 'message-copy');
  await phone.button('Copy text').click();
  expect(await phone.state()).toMatchObject({
    copied: 'Door 3, black sedan',
    opened: [],
  });
  await phone.catchUp();
  expect(await logged(fleet, trip)).toEqual([]);
});
