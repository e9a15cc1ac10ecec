import { routes } from '@landau/contract';
import { decodeJwt, SignJWT } from 'jose';
import { apiCaller, send } from '../../../../dev/api-caller';
import { createFleet, type Fleet } from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend({ settings: { TRUST_PROXY: '1' } });
let fleet: Fleet;
beforeAll(async () => void (fleet = await createFleet(backend)));

const post = (route, body) => apiCaller(backend.url)(route, { body });
const signIn = (email, password) => post(routes.signIn, { email, password });
const refresh = ({ refreshToken }) => post(routes.refresh, { refreshToken });
const as = ({ accessToken }) => apiCaller(backend.url, accessToken);
const SIGNED_OUT = { status: 401, code: 'not_signed_in' };
const DISABLED = {
  status: 403,
  message: 'Account disabled, contact your dispatcher',
};

describe('signing in', () => {
  test('reads the address in any case and with spaces around it', async () => {
    const dana = await fleet.addDriver({ email: 'dana@example.com' });
    const reply = await signIn(' Dana@Example.com ', dana.password);
    expect(await as(reply)(routes.getMe, {})).toEqual(reply.user);
    expect(reply.user).toMatchObject({
      id: dana.id,
      email: 'dana@example.com',
    });
    expect(JSON.stringify(reply)).not.toMatch(/Hash"|argon2/);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const driver = await fleet.addDriver();
    const answer = async email => {
      const body = { email, password: 'not the password' };
      const response = await send(backend.url, routes.signIn, { body });
      return [response.status, await response.text()];
    };
    const known = await answer(driver.email);
    expect(known[0]).toBe(401);
    expect(await answer('nobody@example.com')).toEqual(known);
  });

  test('tells only the right password that an account is disabled', async () => {
    const driver = await fleet.addDriver();
    await driver.change({ active: false });
    await expect(signIn(driver.email, 'wrong')).rejects.toMatchObject({
      status: 401,
    });
    await expect(signIn(driver.email, driver.password)).rejects.toMatchObject(
      DISABLED,
    );
    await expect(refresh(driver)).rejects.toMatchObject(DISABLED);
  });

  test('allows ten failures from one place, parallel ones too, and locks no other place out', async () => {
    const { email, password } = await fleet.addDriver();
    const attempt = (from, typed) =>
      fetch(`${backend.url}/auth/sign-in`, {
        method: 'POST',
        headers: { 'X-Forwarded-For': from },
        body: JSON.stringify({ email, password: typed }),
      });
    const guesses = await Promise.all(
      Array.from({ length: 13 }, (_, n) => attempt('192.0.2.1', `guess ${n}`)),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

    const blocked = await attempt('192.0.2.1', password);
    expect(blocked.status).toBe(429);
    expect(Number(blocked.headers.get('Retry-After'))).toBeGreaterThan(600);
    expect((await attempt('192.0.2.2', password)).status).toBe(200);
  });

  test('does not count successes', async () => {
    const { id, email, password } = await fleet.addDriver();
    for (let time = 0; time < 12; time++) {
      expect((await signIn(email, password)).user.id).toBe(id);
    }
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes and needs our signature', async () => {
    const claims = decodeJwt((await fleet.addDriver()).accessToken);
    expect(claims.exp! - claims.iat!).toBeLessThanOrEqual(901);
    const use = async (secret, exp) => {
      const accessToken = await new SignJWT({ ...claims, exp })
        .setProtectedHeader({ alg: 'HS256' })
        .sign(Buffer.from(secret));
      return (await send(backend.url, routes.getMe, {}, accessToken)).status;
    };
    const { TOKEN_SECRET } = backend.settings;
    expect(await use(TOKEN_SECRET, claims.exp)).toBe(200);
    expect(await use(TOKEN_SECRET, claims.iat! - 1)).toBe(401);
    expect(await use(`${TOKEN_SECRET}!`, claims.exp)).toBe(401);
  });

  test('a refresh token is stored only as a hash', async () => {
    const { refreshToken } = await fleet.addDriver();
    const rows = await backend.db.query('SELECT * FROM refresh_tokens');
    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });

  test('a refresh token holds until its successor is first used', async () => {
    const first = await fleet.addDriver();
    const lost = await refresh(first);
    const second = await refresh(first);
    const third = await refresh(second);
    await expect(refresh(first)).rejects.toMatchObject(SIGNED_OUT);
    await expect(refresh(lost)).rejects.toMatchObject(SIGNED_OUT);
    expect((await as(third)(routes.getMe, {})).id).toBe(first.id);
  });

  test('signing out ends that device at once, and no other', async () => {
    const phone = await fleet.addDriver();
    const tablet = await signIn(phone.email, phone.password);
    const { refreshToken } = phone;
    await post(routes.signOut, { refreshToken });
    await post(routes.signOut, { refreshToken });
    await expect(phone.call(routes.getMe, {})).rejects.toMatchObject(
      SIGNED_OUT,
    );
    await expect(refresh(phone)).rejects.toMatchObject(SIGNED_OUT);
    expect((await as(tablet)(routes.getMe, {})).id).toBe(phone.id);
  });
});

describe('a device token', () => {
  const register = (device, token) =>
    as(device)(routes.saveDeviceToken, { body: { token, platform: 'iOS' } });
  const tokensOf = async ({ id }) =>
    (
      await backend.db.query(
        'SELECT token FROM device_tokens WHERE "userId" = $1 ORDER BY token',
        [id],
      )
    ).map(row => row.token);

  test('belongs to whoever registered it last', async () => {
    const [early, late] = [await fleet.addDriver(), await fleet.addDriver()];
    await register(early, 'shared phone');
    await register(late, 'shared phone');
    await post(routes.signOut, { refreshToken: early.refreshToken });
    expect(await tokensOf(early)).toEqual([]);
    expect(await tokensOf(late)).toEqual(['shared phone']);
  });

  test('is one to a device, and goes at sign-out and at deactivation', async () => {
    const phone = await fleet.addDriver();
    await register(phone, 'old');
    await register(phone, 'phone');
    await register(await signIn(phone.email, phone.password), 'tablet');
    expect(await tokensOf(phone)).toEqual(['phone', 'tablet']);
    await post(routes.signOut, { refreshToken: phone.refreshToken });
    expect(await tokensOf(phone)).toEqual(['tablet']);
    await phone.change({ active: false });
    expect(await tokensOf(phone)).toEqual([]);
  });

  test('does not outlive a deactivation that it races', async () => {
    const driver = await fleet.addDriver();
    await Promise.allSettled([
      driver.change({ active: false }),
      ...Array.from({ length: 6 }, () => register(driver, 'racing')),
    ]);
    expect(await tokensOf(driver)).toEqual([]);
  });
});
