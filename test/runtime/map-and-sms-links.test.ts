import { readPhone } from '@landau/contract';
import fc from 'fast-check';
import { selectQueue } from '../../app/src/core/queue/queue.slice';
import { Guidance } from '../../app/src/modules/directions/services/guidance.service';
import { Texting } from '../../app/src/modules/messages/services/texting.service';
import { smsLink } from '../../app/src/modules/messages/sms-link';
import { eventually } from '../support/eventually';
import { createFleet } from '../support/fleet';
import { useBackend } from '../support/test-backend';
import { TestPhone } from '../support/test-phone';

const backend = useBackend();
let fleet, driver, phone;

async function signIn(platform = 'ios') {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
  phone = new TestPhone(backend.url, { conditions: { platform } });
  await phone.signIn(driver);
}

afterEach(() => phone.kill());

const fillStorage = () =>
  jest
    .spyOn(phone.devices.storage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

describe('guidance', () => {
  const GREENWICH = { lat: 51.4779281, lng: -0.0000001 };
  const GOOGLE =
    'https://www.google.com/maps/dir/?api=1&destination=51.477928,0&travelmode=driving&dir_action=navigate';
  const APPLE = 'https://maps.apple.com/?daddr=51.477928,0&dirflg=d';
  const WAZE = 'https://waze.com/ul?ll=51.477928,0&navigate=yes';
  const guidance = () => phone.shift.service(Guidance);
  const offered = async () => (await guidance().apps()).map(({ name }) => name);

  test.each([
    ['ios', [GOOGLE, APPLE, WAZE], 'Apple Maps'],
    ['android', [GOOGLE, WAZE], 'Google Maps'],
  ])(
    '%s opens each app by coordinates, and leads with the last used while it is installed',
    async (platform, links, systemApp) => {
      await signIn(platform);
      for (const app of await guidance().apps())
        await guidance().start(app, GREENWICH);
      expect(phone.opened.get()).toEqual(links);

      await phone.shift.signOut();
      await phone.signIn(driver);
      expect((await offered())[0]).toBe('Waze');
      jest.spyOn(phone.devices.links, 'canOpen').mockResolvedValue(false);
      expect(await offered()).toEqual([systemApp]);
    },
  );

  test('starts on a phone whose storage is full', async () => {
    await signIn();
    fillStorage();
    await guidance().start((await guidance().apps())[0], GREENWICH);
    expect(phone.opened.get()).toEqual([GOOGLE]);
  });
});

describe('texting', () => {
  const PASSENGER = readPhone('(312) 555-0147', 'US');
  const compose = (trip, to = PASSENGER) =>
    phone.shift.service(Texting).compose(trip, to, '5th & Main?');

  test.each([
    ['ios', '&'],
    ['android', '?'],
  ])(
    '%s opens the composer to the number as dispatch typed it',
    async (platform, mark) => {
      await signIn(platform);
      const trip = await fleet.addTrip(driver, 'accepted');
      for (const typed of [
        '(312) 555-0147',
        '312.555.0147 x12',
        '+44 (0)20 7946 0958',
      ])
        await compose(trip, readPhone(typed, 'US'));
      expect(phone.opened.get()).toEqual(
        ['+13125550147', '+13125550147', '+442079460958'].map(
          number => `sms:${number}${mark}body=5th%20%26%20Main%3F`,
        ),
      );
    },
  );

  test('any text comes out of the link as it went in', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(
        text,
        body =>
          new URL(smsLink('android', PASSENGER, body)).searchParams.get(
            'body',
          ) === body,
      ),
      { seed: 10 },
    );
  });

  test('the log survives the app being ended behind the composer', async () => {
    await signIn();
    const trip = await fleet.addTrip(driver, 'accepted');
    await new Promise(opened => {
      jest
        .spyOn(phone.devices.links, 'open')
        .mockImplementation(() => new Promise(() => opened(true)));
      void compose(trip);
    });
    await phone.relaunch();
    await eventually(async () =>
      expect((await fleet.record(trip.id)).messages).toMatchObject([
        { body: '5th & Main?' },
      ]),
    );
  });

  test('nothing is logged with no SMS, and full storage does not stop a text', async () => {
    await signIn();
    const trip = await fleet.addTrip(driver, 'accepted');
    phone.set({ canText: false, airplane: true });
    expect(await compose(trip)).toBe('cannotText');
    expect(phone.shift.select(selectQueue)).toEqual([]);

    phone.set({ canText: true });
    fillStorage();
    expect(await compose(trip)).toBe('openedUnlogged');
    expect(phone.opened.get()).toHaveLength(1);
  });
});
