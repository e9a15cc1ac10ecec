import { platformRoutes } from '@landau/contract/platform';
import { PLACES } from '../../dev/sample/places';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('cancelling the open, running trip shows a notice, moves it to Past and stops tracking', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  const trip = await fleet.addTrip(driver, 'en_route');
  await phone.signIn(driver);
  await phone.openTrip('Upcoming');
  await fleet.cancel(trip.id);

  await expect(phone.text('Dispatch cancelled this trip.')).toBeVisible();
  await phone.button('Dismiss alert').click();
  await expect(phone.button("I'm on location")).toBeHidden();
  await expect.poll(() => phone.state()).toMatchObject({ tracking: false });
  await inspect(page, 'cancelled');
  await phone.button('Back').click();
  await phone.tab('Past').click();
  await expect(phone.button(/Osei.*Cancelled/)).toBeVisible();
});

test('a five-stop day with long names shows whole, and dispatch is one tap away', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await fleet.platform(platformRoutes.putCompany, {
    body: { name: 'Harbor Livery', dispatchPhone: '312.555.0100 x12' },
  });
  const long = {
    passengerName: 'Maximiliana Featherstonehaugh-Cholmondeley <b>III</b>',
    passengerSurname: null,
    passengerCompany:
      'Intercontinental Reinsurance & Underwriting Partners of Greater Chicagoland',
    pickupCity: null,
    stops: Object.values(PLACES)
      .slice(0, 5)
      .map(place => ({ ...place, note: 'Wait at the side entrance' })),
    notes:
      'Board of directors. No calls on speaker, still water only, and keep the partition up.',
  };
  for (const status of ['offered', 'accepted', 'accepted'] as const)
    await fleet.addTrip(driver, status, long);
  await phone.signIn(driver);
  await inspect(page, 'long-offer');
  await phone.tab('Upcoming').click();
  await expect(
    phone.text('McCormick Place, 2301 S King Dr · 5 stops'),
  ).toBeVisible();
  await inspect(page, 'long-upcoming');

  await phone.openTrip('Upcoming', long.passengerName);
  await expect(phone.button(/^Directions to Stop \d/)).toHaveCount(5);
  await inspect(page, 'long-detail');
  await phone.button(/^Call dispatch/).click();
  expect((await phone.state()).opened).toEqual(['tel:+13125550100,12']);
});

test('Past pages back beyond what the phone was sent', async ({
  phone,
  page,
  fleet,
  driver,
}) => {
  await Promise.all(
    Array.from({ length: 35 }, (_, index) =>
      fleet.addTrip(driver, 'cancelled', {
        passengerSurname: `Guest ${index + 1}`,
        pickupAt: new Date(Date.now() - index * 9 * 3_600_000).toISOString(),
      }),
    ),
  );
  await phone.signIn(driver);
  await phone.tab('Past').click();
  await phone.text(/^Guest 1$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(phone.text('Guest 35')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("a Chicago pickup shows in Chicago's time, by the phone's own habits", async ({
    phone,
    page,
    fleet,
    driver,
  }) => {
    await fleet.addTrip(driver, 'offered', {
      pickupAt: '2027-03-04T14:00:00Z',
    });
    await phone.signIn(driver);
    await expect(phone.text(/Mar 4.*, 8:00 AM CST$/)).toBeVisible();
    await expect(phone.text(/ mi · about/)).toBeVisible();
    await inspect(page, 'other-zone');

    await phone.changeInSettings({ uses24Hours: true, usesMiles: false });
    await expect(phone.text(/, 08:00 CST$/)).toBeVisible();
    await expect(phone.text(/ km · about/)).toBeVisible();
  });
});
