import { routes } from '@landau/contract';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('editing the profile puts errors at their fields and loses nothing typed', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const colleague = await fleet.addDriver();
  const email = `new-${driver.email}`;
  await phone.signIn(driver);
  await phone.button('Profile').click();
  await expect(page.getByRole('switch')).toHaveCount(3);
  await phone.button('Edit').click();
  await phone.field('Name').fill(' ');
  await phone.button('Save').click();
  await expect(phone.text('Enter a name')).toBeVisible();

  await phone.field('Name').fill(' Maximiliana Featherstone-Okafor ');
  await phone.field('Phone').fill('555');
  await phone.field('Licence number (optional)').fill('5821904');
  await phone.button('Save').click();
  await expect(phone.text(/^Enter the whole number/)).toBeVisible();

  await phone.field('Phone').fill('312.555.0199');
  await phone.field('Email').fill(colleague.email);
  await phone.button('Save').click();
  await expect(phone.text('Enter your current password')).toBeVisible();
  await phone.field('Current password').fill(driver.password);
  await phone.button('Save').click();
  await expect(phone.text(/^Another account already uses/)).toBeVisible();
  await inspect(page, 'edit-profile');

  await phone.field('Email').fill(email.toUpperCase());
  await phone.set({ airplane: true });
  await phone.button('Save').click();
  await expect(phone.text(/^No connection/)).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.set({ airplane: false });
  await phone.button('Save').click();

  await expect(phone.heading('Maximiliana Featherstone-Okafor')).toBeVisible();
  await expect(phone.text('(312) 555-0199')).toBeVisible();
  expect(await driver.call(routes.getMe, {})).toMatchObject({
    email,
    licenceNo: '5821904',
  });
  await inspect(page, 'profile-long-name');
});

test('a save keeps what dispatch changed while the form was open', async ({
  phone,
  driver,
}) => {
  await phone.signIn(driver);
  await phone.button('Profile').click();
  await phone.button('Edit').click();
  await phone.field('Name').fill('Dan Okafor');
  await driver.change({ phone: '(312) 555-0177' });
  await phone.button('Save').click();
  await expect(phone.heading('Dan Okafor')).toBeVisible();
  await expect(phone.text('(312) 555-0177')).toBeVisible();
});

test('a toggle moves at once, and goes back when its save fails', async ({
  phone,
  page,
  fleet,
}) => {
  const manager = await fleet.addDriver({ role: 'manager' });
  const offers = page.getByRole('switch', { name: 'Trip offers' });
  await phone.signIn(manager);
  await phone.button('Profile').click();
  await expect(page.getByRole('switch')).toHaveCount(4);
  await expect(phone.text(/^Landau \d+\.\d+/)).toBeVisible();
  expect((await offers.boundingBox())!.height).toBeGreaterThanOrEqual(48);
  await inspect(page, 'profile');

  let answer;
  const held = new Promise(resolve => (answer = resolve));
  const saved: boolean[] = [];
  await page.route('**/me', async route => {
    await held;
    await route.fulfill({ response: await route.fetch() });
    saved.push(route.request().postDataJSON().notifyTripOffers);
  });
  for (const checked of [false, true, false]) {
    await offers.click();
    await expect(offers).toBeChecked({ checked });
  }
  answer();
  await expect.poll(() => saved).toEqual([false, true, false]);
  await phone.catchUp();

  await phone.set({ airplane: true });
  await offers.click();
  await expect(phone.text(/^Not saved\. No connection/)).toBeVisible();
  await expect(offers).not.toBeChecked();
  expect(await manager.call(routes.getMe, {})).toMatchObject({
    notifyTripOffers: false,
  });
});

test('changing the password keeps this phone signed in, and no other', async ({
  phone,
  page,
  driver,
}) => {
  async function submit(current: string, chosen: string) {
    await phone.field('Current password').fill(current);
    await phone.field('New password').fill(chosen);
    await phone.button('Save password').click();
  }
  await phone.signIn(driver);
  await phone.button('Profile').click();
  await phone.button('Change password').click();
  await submit(driver.password, 'seven77');
  await expect(phone.text('Use at least 8 characters')).toBeVisible();
  await submit(driver.password, driver.password);
  await expect(phone.text(/^Choose a password other than/)).toBeVisible();
  await submit('not-the-password', 'quiet harbor road');
  await expect(phone.text('That is not your current password')).toBeVisible();
  await inspect(page, 'change-password');

  await submit(driver.password, 'quiet harbor road');
  await expect(phone.heading('Profile')).toBeVisible();
  await expect(driver.call(routes.getMe, {})).rejects.toMatchObject({
    status: 401,
  });
  await phone.catchUp();
  await phone.button('Back').click();
  await phone.signOut();
  await phone.signIn({ ...driver, password: 'quiet harbor road' });
});

test('a forgotten password is reset with a mailed code', async ({
  phone,
  request,
  driver,
}) => {
  async function mailedCode() {
    const { mails } = await (await request.get('/desk-api/state')).json();
    return mails
      .find(({ to, subject }) => to === driver.email && /reset/.test(subject))
      ?.text.match(/^\d{8}$/m)[0];
  }
  await phone.launch();
  await phone.field('Email').fill(driver.email);
  await phone.button('Forgot password?').click();
  await phone.button('Send code').click();
  await expect.poll(mailedCode).toBeDefined();
  const code = await mailedCode();

  await phone
    .field('8-digit code')
    .fill(code.replace(/^./, digit => (Number(digit) + 1) % 10));
  await phone.field('New password').fill('quiet harbor road');
  await phone.button('Save and sign in').click();
  await expect(phone.text('That code is wrong or has expired')).toBeVisible();

  await phone
    .field('8-digit code')
    .fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await phone.button('Save and sign in').click();
  await expect(phone.tab('Past')).toBeVisible();
  await expect(driver.call(routes.getMe, {})).rejects.toMatchObject({
    status: 401,
  });
});

test('a photo survives a failed upload, follows its owner and shows offline', async ({
  phone,
  page,
  driver,
}) => {
  const portrait = await sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
        <rect width="1200" height="800" fill="#9db7d8"/>
        <circle cx="600" cy="320" r="150" fill="#7a4a2b"/>
        <circle cx="600" cy="830" r="330" fill="#1b2436"/>
      </svg>`,
    ),
  )
    .png()
    .toBuffer();
  const photoIn = (button: string) => phone.button(button).locator('img');
  async function choose(buffer?: Buffer) {
    await phone.button('Change photo').click();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      phone.button('Choose from library').click(),
    ]);
    if (buffer)
      await chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
    else
      await chooser
        .element()
        .evaluate(input => input.dispatchEvent(new Event('cancel')));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await phone.launch({ photosAllowed: false });
  await phone.signIn(driver);
  await phone.button('Profile').click();
  await phone.button('Change photo').click();
  await inspect(page, 'photo-sheet');
  await phone.button('Take a photo').click();
  await expect(
    phone.button(/not allowed to use the camera.*Open Settings/),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await phone.changeInSettings({ photosAllowed: true });
  await choose(Buffer.from('not an image'));
  await expect(phone.text(/^That picture could not be used/)).toBeVisible();
  await choose();
  await expect(phone.text(/picture|photo/i)).toHaveCount(0);

  await phone.set({ airplane: true });
  await choose(portrait);
  await expect(phone.text(/^Photo not saved\. No connection/)).toBeVisible();
  await inspect(page, 'profile-offline');
  await phone.set({ airplane: false });
  await expect(phone.text(/^Offline/)).toBeHidden();
  await phone.button(/Send it again/).click();
  await expect(phone.text('Photo saved')).toBeVisible();
  await expect(photoIn('Change photo')).toHaveJSProperty('naturalWidth', 512);
  await inspect(page, 'profile-photo');

  // Signing out clears the phone's copy, so this one comes from the server.
  await phone.button('Back').click();
  await phone.signOut();
  await phone.signIn(driver);
  await expect(photoIn('Profile')).toHaveJSProperty('naturalHeight', 512);
  await phone.set({ airplane: true });
  await page.reload();
  await expect(photoIn('Profile')).toHaveJSProperty('naturalHeight', 512);
});
