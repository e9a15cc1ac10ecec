import { expect, test } from './support/fixtures';

const BACKDROP_POINT = [200, 150] as const;

test.beforeEach(async ({ phone, page, fleet, driver }) => {
  await fleet.addTrip(driver);
  await phone.signIn(driver);
  await phone.button('Decline').click();
  // The backdrop reaches this opacity only when the sheet is fully open.
  await expect(page.getByLabel('Dismiss', { exact: true })).toHaveCSS(
    'opacity',
    '0.5',
  );
});

test('a tap on the backdrop closes a sheet', async ({ phone, page }) => {
  await page.mouse.click(...BACKDROP_POINT);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.button('Decline').click();
  await expect(phone.button('Keep offer')).toBeInViewport();
});

test('dragging a sheet down closes it', async ({ phone, page }) => {
  await phone.heading('Decline this trip?').hover();
  await page.mouse.down();
  await page.mouse.move(200, page.viewportSize()!.height - 1, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet with typed text ignores the backdrop', async ({
  phone,
  page,
}) => {
  await phone.field('Reason (optional)').fill('Vehicle in service');
  await page.mouse.click(...BACKDROP_POINT, { delay: 100 });
  await phone.button('Decline trip').click();
  await expect(phone.text('Trip declined')).toBeVisible();
});

test('a closed sheet leaves nothing over the screen', async ({
  phone,
  page,
}) => {
  await phone.button('Keep offer').click();
  await expect(page.getByLabel('Dismiss')).toHaveCount(0);
  await phone.button('Accept').click();
  await expect(phone.text('Trip accepted')).toBeVisible();
});
