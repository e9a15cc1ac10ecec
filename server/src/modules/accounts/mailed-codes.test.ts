import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { randomUUID } from 'node:crypto';
import { apiCaller } from '../../../../dev/api-caller';
import { eventually } from '../../../../test/support/eventually';
import { createFleet, type Fleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let fleet: Fleet;
beforeAll(async () => void (fleet = await createFleet(backend)));

const NEW_PASSWORD = 'a password of my own';
const BAD_CODE = {
  status: 400,
  fields: { code: 'That code is wrong or has expired' },
};

const post = (route, body) => apiCaller(backend.url)(route, { body });
const confirm = (email, code, newPassword = NEW_PASSWORD) =>
  post(routes.confirmReset, { email, code, newPassword });
const mailsTo = email => backend.inbox.mails.filter(({ to }) => to === email);
const codeFor = email =>
  eventually(() => /^\d{8}$/m.exec(mailsTo(email)[0].text)![0]);
const otherThan = code => (code === '00000000' ? '11111111' : '00000000');

async function driverWithCode() {
  const driver = await fleet.addDriver();
  await codeFor(driver.email);
  await backend.db.query('DELETE FROM mailed_codes');
  backend.inbox.mails.length = 0;
  await post(routes.requestReset, { email: driver.email });
  return { ...driver, code: await codeFor(driver.email) };
}

const invite = (id, email) =>
  fleet.platform(platformRoutes.putUser, {
    params: { id },
    body: {
      fullName: 'Ines Duarte',
      email,
      phone: '312 555 0100',
      role: 'driver',
      canViewCharges: false,
      active: true,
    },
  });

test('a new user is invited once, and the code sets an Argon2 password once', async () => {
  const [id, email] = [randomUUID(), 'ines@example.com'];
  await Promise.all([invite(id, email), invite(id, email)]);
  const code = await codeFor(email);
  expect(
    JSON.stringify(await backend.db.query('SELECT * FROM mailed_codes')),
  ).not.toContain(code);

  await confirm(' Ines@example.com', ` ${code.slice(0, 4)} ${code.slice(4)}`);
  const { user } = await post(routes.signIn, { email, password: NEW_PASSWORD });
  expect(user.id).toBe(id);
  const [{ passwordHash }] = await backend.db.query(
    'SELECT * FROM users WHERE id = $1',
    [id],
  );
  expect(passwordHash).toMatch(/^\$argon2id\$/);
  await expect(confirm(email, code, 'yet another one')).rejects.toMatchObject(
    BAD_CODE,
  );

  await eventually(async () =>
    expect(await backend.db.query('SELECT FROM graphile_worker.jobs')).toEqual(
      [],
    ),
  );
  expect(mailsTo(email)).toHaveLength(1);
});

test('correcting a mistyped address voids its invitation and sends another', async () => {
  const id = randomUUID();
  await invite(id, 'typo@example.com');
  const strayCode = await codeFor('typo@example.com');
  await invite(id, 'meant@example.com');
  const code = await codeFor('meant@example.com');
  await expect(confirm('meant@example.com', strayCode)).rejects.toMatchObject(
    BAD_CODE,
  );
  expect(await confirm('meant@example.com', code)).toEqual({ ok: true });
});

test('a reset ends the old password and signs every device out', async () => {
  const { email, password, code, call, refreshToken } = await driverWithCode();
  await confirm(email, code);
  const refusals = await Promise.allSettled([
    call(routes.getMe, {}),
    post(routes.refresh, { refreshToken }),
    post(routes.signIn, { email, password }),
  ]);
  expect(refusals).toMatchObject(Array(3).fill({ reason: { status: 401 } }));
});

test('a short or unchanged password is refused, and the code stays good', async () => {
  const { email, password, code } = await driverWithCode();
  for (const refused of ['seven77', password]) {
    await expect(confirm(email, code, refused)).rejects.toHaveProperty(
      'fields.newPassword',
    );
  }
  expect(await confirm(email, code)).toEqual({ ok: true });
});

test.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong tries the right code is %s', async (tries, status) => {
  const { email, code } = await driverWithCode();
  await Promise.allSettled(
    Array.from({ length: tries }, () => confirm(email, otherThan(code))),
  );
  expect(await Promise.allSettled([confirm(email, code)])).toMatchObject([
    { status },
  ]);
});

test('a reset code expires after 30 minutes', async () => {
  const { email, code } = await driverWithCode();
  await backend.db.query(
    `UPDATE mailed_codes SET "expiresAt" = "expiresAt" - interval '30 minutes'`,
  );
  await expect(confirm(email, code)).rejects.toMatchObject(BAD_CODE);
});

test('no reply tells whether an address has an account, nor does the limit of five mails', async () => {
  for (const email of [(await fleet.addDriver()).email, 'nobody@example.com']) {
    await expect(confirm(email, '0000 0000')).rejects.toMatchObject(BAD_CODE);
    for (let time = 0; time < 5; time++) {
      expect(await post(routes.requestReset, { email })).toEqual({ ok: true });
    }
    await expect(post(routes.requestReset, { email })).rejects.toMatchObject({
      status: 429,
    });
  }
  expect(mailsTo('nobody@example.com')).toEqual([]);
});
