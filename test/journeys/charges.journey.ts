import { routes } from '@landau/contract';
import { randomUUID } from 'node:crypto';
import type { PaymentMode } from '../../dev/services/payment-service';
import type { TripFields } from '../support/fleet';
import { test as base, expect } from './support/fixtures';
import { inspect } from './support/inspect';

const PAYMENTS = '**/trips/*/payments';

/** A permitted driver, and a card that no other journey's payment mode touches. */
async function setUpTill({ phone, page, fleet, request }) {
  const driver = await fleet.addDriver({ canViewCharges: true });
  const card = { reference: randomUUID(), last4: '4417' };
  const setCard = (mode: PaymentMode) =>
    request.post('/desk-api/payments', {
      data: { [`card:${card.reference}`]: mode },
    });
  await setCard('approve');
  const { id } = await fleet.addTrip(driver, 'accepted', { card });
  const press = (name: string) =>
    page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  return {
    id,
    driver,
    setCard,
    press,
    change: (fields: TripFields) => fleet.changeTrip(id, fields),
    payments: async () => (await fleet.record(id)).payments,
    line: (label: string, amount: string) =>
      expect(page.getByText(label + amount, { exact: true })).toBeVisible(),
    async open() {
      await (page.url() === 'about:blank'
        ? phone.signIn(driver)
        : page.reload());
      await phone.openTrip('Upcoming');
    },
    async charge(amount?: string) {
      await phone.button('Charge card on file').click();
      if (amount) {
        await press('Change amount');
        await phone.field('Amount').fill(amount);
      }
      await press('Confirm');
    },
    async inspectPanel(name: string) {
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await phone.button('Report a problem').scrollIntoViewIfNeeded();
      await inspect(page, name);
    },
  };
}

const test = base.extend<{ till: Awaited<ReturnType<typeof setUpTill>> }>({
  till: async ({ phone, page, fleet, request }, use) =>
    use(await setUpTill({ phone, page, fleet, request })),
});

test('Acceptance check 6: charges hidden', async ({ phone, page, till }) => {
  await till.driver.change({ role: 'manager', canViewCharges: false });
  await till.open();
  await expect(phone.button('Report a problem')).toBeVisible();
  await expect(page.getByText(/Charge|\$/)).toHaveCount(0);

  await till.driver.change({ canViewCharges: true });
  await phone.button('Charge card on file').click();
  await expect(phone.text('Card ending 4417')).toBeVisible();
  await till.driver.change({ canViewCharges: false });
  await expect(page.getByText(/Charge|\$|4417/)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /last4|amountMinor|Point to point/i,
  );
});

test('Acceptance check 7: charge the card', async ({ phone, page, till }) => {
  await till.open();
  await phone.button('Charge card on file').click();
  await expect(page.getByRole('dialog')).toContainText(
    /\$120\.00USD.*Card ending 4417/,
  );
  await inspect(page, 'charge-confirm');
  await phone.button('Confirm').dblclick();
  await expect(phone.heading('Card charged')).toBeVisible();
  await inspect(page, 'charge-succeeded');
  await till.press('Done');

  await till.line('Balance', '$0.00');
  await expect(phone.text('Nothing is due on this trip')).toBeVisible();
  await expect(phone.button('Charge card on file')).toHaveCount(0);
  await expect(
    till.driver.call(routes.createPayment, {
      params: { id: till.id },
      body: { amountMinor: 12000, idempotencyKey: randomUUID() },
    }),
  ).rejects.toMatchObject({ code: 'over_balance' });
  expect(await till.payments()).toMatchObject([
    { status: 'succeeded', amountMinor: 12000 },
  ]);
});

test('Acceptance check 8: declined card', async ({ phone, page, till }) => {
  await till.setCard('decline');
  await till.open();
  await till.charge();
  await expect(
    page.getByRole('dialog', { name: 'Charge declined' }),
  ).toContainText('Insufficient funds');
  await inspect(page, 'charge-declined');
  expect(await till.payments()).toMatchObject([
    { status: 'failed', failureReason: 'Insufficient funds' },
  ]);

  await till.press('Close');
  await till.line('Balance', '$120.00');
  await till.setCard('approve');
  await till.charge();
  await expect(phone.heading('Card charged')).toBeVisible();
  await till.press('Done');
  await till.inspectPanel('charges-paid');
});

test('a lowered amount stays pending until polling finds its result', async ({
  phone,
  page,
  till,
}) => {
  await till.driver.call(routes.saveExtras, {
    params: { id: till.id },
    body: { waitMinutes: 18, tollsMinor: 694, parkingMinor: 1200 },
  });
  await till.setCard('stall');
  // The long poll hears nothing, so only the sheet's own polling can learn the result.
  await page.route(/\/sync\?.*wait=15/, () => undefined);
  await till.open();
  await till.line('Tolls', '$6.94');
  await till.line('Total', '$138.94');
  await till.inspectPanel('charges');

  await till.charge('139');
  await expect(phone.text('Enter at most the balance, $138.94')).toBeVisible();
  await inspect(page, 'charge-amount');
  await phone.field('Amount').fill('0');
  await expect(phone.text('Enter an amount above zero')).toBeVisible();
  await phone.field('Amount').fill(' 50,5 ');
  await till.press('Confirm');
  await expect(
    page.getByRole('dialog', { name: 'Charge pending' }),
  ).toContainText('$50.50');
  await inspect(page, 'charge-pending');

  await till.setCard('approve');
  await till.press('Done');
  await till.line('Balance', '$88.44');
});

test('a lost reply, a restart and another try make one payment', async ({
  phone,
  page,
  till,
}) => {
  await page.route(PAYMENTS, async route => {
    await phone.set({ airplane: true });
    await route.fetch();
    await route.abort();
  });
  await till.open();
  await till.charge();
  await expect(phone.heading('No answer yet')).toBeVisible();
  await inspect(page, 'charge-unanswered');
  await expect.poll(till.payments).toMatchObject([{ status: 'succeeded' }]);

  await till.open();
  await expect(phone.text(/^Charges need a connection/)).toBeVisible();
  await till.inspectPanel('charges-offline');
  await phone.set({ airplane: false });
  await till.line('Paid', '$120.00');
  await expect(phone.button('Charge card on file')).toHaveCount(0);
  expect(await till.payments()).toHaveLength(1);
});

test('a charge that arrives late, after a restart and another try, makes one payment', async ({
  phone,
  page,
  till,
}) => {
  let late;
  await page.route(
    PAYMENTS,
    route => {
      late = route.request().postDataJSON();
      return route.abort();
    },
    { times: 1 },
  );
  await till.open();
  await till.charge('50');
  await expect(phone.heading('No answer yet')).toBeVisible();

  await till.open();
  await expect(phone.text('Your charge of $50.00 got no answer')).toBeVisible();
  await till.inspectPanel('charges-unanswered');
  expect(await till.payments()).toEqual([]);
  await till.charge('50');
  await expect(phone.heading('Card charged')).toBeVisible();
  await till.driver.call(routes.createPayment, {
    params: { id: till.id },
    body: late,
  });
  expect(await till.payments()).toMatchObject([{ amountMinor: 5000 }]);
});

test('charging waits for extras to upload', async ({ phone, page, till }) => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/extras', route => held.then(() => route.continue()));
  await till.open();
  await phone.button(/^Trip Log/).click();
  await phone.field('Parking').fill('19,99');
  await phone.button('Save extras').click();
  await phone.button('Back').click();
  await expect(phone.text(/^You can charge once your tolls/)).toBeVisible();
  await expect(phone.button('Charge card on file')).toHaveCount(0);

  release();
  await phone.button('Charge card on file').click();
  await expect(page.getByRole('dialog')).toContainText('$139.99');
});

test('the panel follows dispatch, and says why a card cannot be charged', async ({
  phone,
  page,
  till,
}) => {
  await till.open();
  await phone.button('Charge card on file').click();
  await expect(phone.text('Card ending 4417')).toBeVisible();
  await till.change({
    chargeItems: [{ label: 'Hourly hire', amountMinor: 30000 }],
    prepaidMinor: 5000,
  });
  await expect(phone.text('the balance is $250.00')).toBeVisible();
  await expect(phone.field('Amount')).toHaveValue('120.00');
  await till.press('Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await till.line('Prepaid', '$50.00');

  await phone.set({ airplane: true });
  await expect(
    phone.text('Charging the card needs a connection'),
  ).toBeVisible();
  await phone.set({ airplane: false });
  await till.change({ card: null });
  await expect(phone.text(/^No card on file/)).toBeVisible();

  // The journeys' one server has payments set up.
  await page.route('**/trips/*/charges', async route => {
    const charges = await (await route.fetch()).json();
    await route.fulfill({ json: { ...charges, paymentsSetUp: false } });
  });
  await till.change({ prepaidMinor: 0 });
  await expect(phone.text(/^Card payments are not set up/)).toBeVisible();
  await expect(phone.button('Charge card on file')).toHaveCount(0);
  // A refetch may still be in the handler, which fails if the page closes first.
  await page.unrouteAll({ behavior: 'wait' });
});
