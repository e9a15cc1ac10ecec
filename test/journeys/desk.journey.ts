import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('the desk signs the phone in, and offers, moves and cancels a trip', async ({
  phone: desk,
  page,
}) => {
  const app = page.frameLocator('iframe');
  const record = page.getByRole('region', { name: 'Trip record' });
  await page.goto('/');
  await desk.button(/^Walter Novak/).click();
  await expect(
    desk.text('Account disabled, contact your dispatcher'),
  ).toBeVisible();
  await desk.button(/^Sofia Reyes/).click();
  await expect(app.getByText('No trips assigned yet')).toBeVisible();

  await page
    .getByRole('region', { name: 'New trip' })
    .getByLabel('Driver')
    .selectOption('Sofia Reyes');
  await desk.button('Offer trip').click();
  await app.getByRole('button', { name: 'Accept' }).click();
  await expect(desk.button(/Sofia Reyes Accepted$/)).toBeVisible();
  await desk.button('30 min later').click();
  await app.getByRole('button', { name: 'Pickup time changed' }).click();
  await app.getByRole('button', { name: "I'm en route" }).click();
  await app.getByRole('button', { name: 'Home' }).click();
  await expect(record).toContainText('En route');
  await expect(record).toContainText(/Track · [1-9]/);

  await desk.button('Cancel trip').click();
  await expect(
    app.getByRole('region', { name: 'Notification tray' }),
  ).toContainText('Trip cancelled');
  await desk.tab('Phone').click();
  await desk.button('Send a test push').click();
  await expect(
    app.getByRole('region', { name: 'Notification tray' }),
  ).toContainText('Test: ');
  await desk.tab('Mail').click();
  await expect(desk.text('To sofia@example.com').first()).toBeVisible();
});
