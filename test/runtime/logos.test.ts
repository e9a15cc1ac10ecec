import { platformRoutes } from '@landau/contract/platform';
import { MAX_LOGO_BYTES } from '../../app/src/modules/greet-sign/repositories/logo.repository';
import {
  LogoKeeper,
  MAX_KEPT_LOGOS,
} from '../../app/src/modules/greet-sign/services/logo-keeper.service';
import { inMinutes } from '../../dev/sample/bookings';
import { serveOnLoopback } from '../../dev/services/loopback';
import { eventually } from '../support/eventually';
import { createFleet } from '../support/fleet';
import { useBackend } from '../support/test-backend';
import { TestPhone } from '../support/test-phone';

const xml = '<svg viewBox="0 0 9 9"><text>Zürich 银行</text></svg>';

const backend = useBackend();
let fleet, driver, phone, host, serve;

beforeEach(async () => {
  serve = jest.fn((_, reply) => reply.end(xml));
  host = await serveOnLoopback(serve);
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
  phone = new TestPhone(backend.url);
});

afterEach(() => {
  phone.kill();
  return host.stop();
});

const book = (name, minutes = 60) =>
  fleet.addTrip(driver, 'offered', {
    passengerCompany: name,
    passengerCompanyLogoUrl: `${host.url}/${name}`,
    pickupAt: inMinutes(minutes).toISOString(),
  });
const find = name =>
  phone.shift.service(LogoKeeper).find(`${host.url}/${name}`);
const kept = () =>
  Object.keys(phone.disk)
    .flatMap(key => key.split(`${host.url}/`)[1] ?? [])
    .sort();
const untilKept = names => eventually(() => expect(kept()).toEqual(names));

test('logos are fetched with no token, open with no signal, and go at sign-out', async () => {
  await fleet.platform(platformRoutes.putCompany, {
    body: { name: 'Harbor Livery', logoUrl: `${host.url}/operator` },
  });
  await fleet.addTrip(driver);
  await book('client');
  await phone.signIn(driver);
  await untilKept(['client', 'operator']);
  expect(
    serve.mock.calls.map(([{ headers }]) => headers.authorization),
  ).toEqual([undefined, undefined]);

  phone.set({ airplane: true });
  await phone.relaunch();
  expect(await find('client')).toEqual({ format: 'svg', xml });
  await phone.shift.signOut();
  expect(kept()).toEqual([]);
});

test('only the soonest logos are kept, and later ones move up', async () => {
  const names = [...'abcdefghijklmnop'].slice(0, MAX_KEPT_LOGOS + 1);
  const [first] = await Promise.all(
    names.map((name, index) => book(name, 60 + 10 * index)),
  );
  await phone.signIn(driver);
  await untilKept(names.slice(0, -1));
  expect(await find(names.at(-1))).toEqual({ format: 'svg', xml });

  await fleet.cancel(first.id);
  await untilKept(names.slice(1));
});

test('a file past the cap is cut off unfinished, and a silent host holds nothing up', async () => {
  serve.mockImplementation(({ url }, reply) => {
    if (url === '/endless') reply.write(xml.padEnd(MAX_LOGO_BYTES + 1));
    if (url === '/largest') reply.end(xml.padEnd(MAX_LOGO_BYTES - 10));
  });
  await Promise.all([book('silent', 10), book('endless', 20), book('largest')]);
  await phone.signIn(driver);
  expect(await find('endless')).toBeNull();
  await untilKept(['largest']);
});

test('a host that failed is asked again, and a relaunch picks up a new picture', async () => {
  serve.mockImplementationOnce((_, reply) => reply.writeHead(503).end());
  await book('client');
  await phone.signIn(driver);
  await eventually(() => {
    phone.clock.advance(5 * 60_000);
    expect(kept()).toEqual(['client']);
  });

  serve.mockImplementation((_, reply) => reply.end('<svg/>'));
  await phone.relaunch();
  await eventually(async () =>
    expect((await find('client')).xml).toBe('<svg/>'),
  );
});
