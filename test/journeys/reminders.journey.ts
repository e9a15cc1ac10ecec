import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const NOTICE = /Pickup reminders may come late/;

test.beforeEach(async ({ phone, driver }) => {
  await phone.launch({ platform: 'android', exactAlarms: false });
  await phone.signIn(driver);
});

test('with exact alarms denied, the list links to Settings until they are allowed', async ({
  phone,
  page,
}) => {
  await phone.button(NOTICE).waitFor();
  await inspect(page, 'alarms-denied');
  await phone.button(NOTICE).click();
  expect((await phone.state()).opened).toEqual(['settings:alarms']);
  await phone.changeInSettings({ exactAlarms: true });
  await expect(phone.button(NOTICE)).toBeHidden();
});

test('muting pickup reminders hides the exact alarms notice', async ({
  phone,
  page,
}) => {
  await phone.button('Profile').click();
  const toggle = page.getByRole('switch', { name: 'Pickup reminders' });
  await toggle.scrollIntoViewIfNeeded();
  await expect(phone.button(NOTICE)).toBeVisible();
  await inspect(page, 'profile-alarms-denied');
  await toggle.click();
  await expect(phone.button(NOTICE)).toBeHidden();
});
