import { platformRoutes } from '@landau/contract/platform';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const ARCH =
  'M6 44V22a18 18 0 0 1 36 0v22H30V22a6 6 0 0 0-12 0v22zM52 14h86v8H52zM52 28h60v8H52z';
const drawing = fill =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="144" height="48"><style>.a{fill:${fill}}</style><path class="a" d="${ARCH}"/></svg>`;
const picture = fill => sharp(Buffer.from(drawing(fill)), { density: 300 });

const signOf = page =>
  page.getByRole('button').filter({ has: page.getByRole('heading') });

async function openSign(phone, driver) {
  await phone.signIn(driver);
  await phone.openTrip('Upcoming');
  await phone.button('Greet Sign').click();
}

/** The share of an element's pixels that pass a test. */
async function shareOf(element, passes) {
  const pixels = await sharp(await element.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3)
    if (passes(...pixels.subarray(at, at + 3))) count++;
  return count / (pixels.length / 3);
}

test('Acceptance check 9: greet sign', async ({
  phone,
  page,
  fleet,
  driver,
  baseURL,
}) => {
  await fleet.addTrip(driver, 'on_location', {
    passengerName: 'Eleanor Whitfield',
    passengerCompany: 'Northgate Partners',
    passengerCompanyLogoUrl: `${baseURL}/logos/northgate.svg`,
  });
  await openSign(phone, driver);
  const name = phone.heading('Eleanor Whitfield');
  const isLandscape = () =>
    page.getByRole('main').evaluate(app => app.clientWidth > app.clientHeight);
  await expect(
    page.getByRole('img', { name: 'Northgate Partners logo' }),
  ).toBeVisible();
  await expect(name).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(phone.text('Northgate Partners')).toBeVisible();
  await expect(page.locator('.status-bar')).toBeHidden();
  expect(await isLandscape()).toBe(true);
  expect(await phone.state()).toMatchObject({ awake: true });
  await inspect(page, 'sign-black');

  await name.click();
  await expect(name).toHaveCSS('color', 'rgb(0, 0, 0)');
  await inspect(page, 'sign-white');

  await phone.button('Close').click();
  await expect(page.locator('.status-bar')).toBeVisible();
  expect(await isLandscape()).toBe(false);
  await expect.poll(() => phone.state()).toMatchObject({ awake: false });
});

test("the operator's logo is saved ahead, and shows after a relaunch with no signal", async ({
  phone,
  page,
  fleet,
  driver,
  baseURL,
}) => {
  await fleet.platform(platformRoutes.putCompany, {
    body: { name: 'Harbor Livery', logoUrl: `${baseURL}/logos/lakeshore.svg` },
  });
  await fleet.addTrip(driver, 'on_location');
  await phone.signIn(driver);
  await phone.catchUp();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('lakeshore.svg')),
  );
  await phone.set({ airplane: true });
  await page.route('**/logos/*', route => route.abort());
  await page.reload();
  await phone.openTrip('Upcoming');
  await phone.button('Greet Sign').click();
  await expect(
    page.getByRole('img', { name: 'Harbor Livery logo' }),
  ).toBeVisible();
});

test.describe('held sideways', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  const snap = (page, name) =>
    process.env.SCREENSHOTS &&
    page.screenshot({
      path: `${process.env.SCREENSHOTS}/sideways-${name}.png`,
    });

  test('each name is as large as fits, unclipped and broken only between words', async ({
    phone,
    page,
    fleet,
    driver,
  }) => {
    const trip = await fleet.addTrip(driver, 'accepted');
    await openSign(phone, driver);
    const name = signOf(page).getByRole('heading');
    for (const [label, ...lines] of [
      ['2-letters', 'Ng'],
      ['45-letters', 'Maximiliana Alexandra', 'Featherstonehaugh-Montague'],
      ['one-word', 'Wolfeschlegelsteinhausenbergerdorffvoralternw'],
      ['three-lines', 'Anne Marie van', 'der Westhuizen', 'de la Fontaine'],
      ['accents', 'ÉLODIE NGUYỄN', 'Ångström-Çelik'],
      ['chinese', '欧阳娜娜'],
      ['chinese-dot', '亚历山大·', '尼古拉耶维奇'],
      ['arabic', 'عبد الرحمن بن إبراهيم', 'آل الشيخ القحطاني'],
    ]) {
      await fleet.changeTrip(trip.id, {
        passengerName: lines.join(' ').replace('· ', '·'),
      });
      await expect
        .poll(() => name.textContent(), { intervals: [20] })
        .toBe(lines.join('\n'));
      await snap(page, label);
      const { rows, across, down } = await name.evaluate(heading => {
        const range = new Range();
        range.selectNodeContents(heading);
        const rows = new Set([...range.getClientRects()].map(({ top }) => top))
          .size;
        const room = heading.parentElement!;
        return {
          rows,
          across: range.getBoundingClientRect().width / room.clientWidth,
          down:
            (rows * parseFloat(getComputedStyle(heading).lineHeight)) /
            room.clientHeight,
        };
      });
      expect(rows, label).toBe(lines.length);
      expect(Math.max(across, down), label).toBeGreaterThan(0.95);
      expect(Math.max(across, down), label).toBeLessThan(1.001);
    }
  });

  test('PNG, JPEG and SVG logos read on both grounds, and a broken one leaves a clean sign', async ({
    phone,
    page,
    fleet,
    driver,
    baseURL,
  }) => {
    const png = await picture('#C00000').png().toBuffer();
    const isRed = (red, green) => red > 150 && green < 60;
    const isSlate = (red, _, blue) => red > 60 && red < 190 && blue > red + 8;
    const files = {
      'red.png': [png, isRed],
      'cut-short.png': [png.subarray(0, 30)],
      'red.jpg': [
        await picture('#C00000')
          .flatten({ background: 'white' })
          .jpeg()
          .toBuffer(),
        isRed,
      ],
      'unclosed.svg': ['<svg viewBox="0 0 9 9"><g></svg>'],
      'red.svg': [drawing('#C00000'), isRed],
      'page.html': ['<html>Not found</html>'],
      'white.png': [await picture('#FFF').png().toBuffer(), isSlate],
      'white.svg': [drawing('#FFF'), isSlate],
    };
    await page.route('**/brand/*', route =>
      route.fulfill({
        body: files[route.request().url().split('/').pop()!][0],
      }),
    );
    const trip = await fleet.addTrip(driver, 'accepted');
    await openSign(phone, driver);

    for (const [file, [, isInk]] of Object.entries(files)) {
      const served = page.waitForResponse(`**/brand/${file}`);
      await fleet.changeTrip(trip.id, {
        passengerCompany: file,
        passengerCompanyLogoUrl: `${baseURL}/brand/${file}`,
      });
      await served;
      await expect(phone.text(file)).toBeVisible();
      const logo = page.getByRole('img', { name: `${file} logo` });
      for (const ground of ['black', 'white']) {
        if (isInk)
          await expect
            .poll(() => shareOf(logo, isInk), `${file} on ${ground}`)
            .toBeGreaterThan(0.02);
        else await expect(logo).toHaveCount(0);
        await snap(page, `${file}-${ground}`);
        await phone.heading('Kwame Osei').click();
      }
    }
  });
});
