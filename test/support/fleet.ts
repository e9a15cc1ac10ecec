import {
  routes,
  type RouteInput,
  type TripStatus,
  type UserInput,
} from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { hash } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import { apiCaller } from '../../dev/api-caller';
import { BOOKINGS, inMinutes } from '../../dev/sample/bookings';
import { workTrip } from '../../dev/sample/work-trip';
import type { Backend } from '../../dev/services/backend';
import { hashSecret } from '../../server/src/core/secrets';

export type TripFields = Partial<
  RouteInput<typeof platformRoutes.putTrip>['body']
>;
export type Fleet = Awaited<ReturnType<typeof createFleet>>;
export type Driver = Awaited<ReturnType<Fleet['addDriver']>>;

/** Kwame Osei, from McCormick Place to The Drake in two hours, for 120.00 with a card on file. */
export const booking = (fields: TripFields = {}) => ({
  ...BOOKINGS.osei,
  reference: '70001',
  pickupAt: inMinutes(120).toISOString(),
  ...fields,
});

/** A company of its own, so that tests sharing a server share nothing else. */
export async function createFleet(
  { db, url }: Pick<Backend, 'db' | 'url'>,
  currency = 'USD',
) {
  const [companyId, apiKey] = [randomUUID(), randomUUID()];
  // By SQL, as Playwright's compiler cannot load TypeORM's decorators.
  await db.query(
    `INSERT INTO companies (id, name, currency, country, "apiKeyHash")
     VALUES ($1, 'Harbor Livery', $2, 'US', $3)`,
    [companyId, currency, hashSecret(apiKey)],
  );
  const platform = apiCaller(url, apiKey);

  async function addDriver(fields: Partial<UserInput> = {}) {
    const id = randomUUID();
    const password = randomUUID();
    const details = {
      fullName: 'Daniel Okafor',
      email: `driver-${id.slice(0, 8)}@example.com`,
      phone: '(312) 555-0112',
      role: 'driver' as const,
      canViewCharges: false,
      active: true,
      ...fields,
    };
    const change = (changes: Partial<UserInput>) =>
      platform(platformRoutes.putUser, {
        params: { id },
        body: { ...details, ...changes },
      });
    await change({});
    await db.query('UPDATE users SET "passwordHash" = $2 WHERE id = $1', [
      id,
      await hash(password, { memoryCost: 64 }),
    ]);
    const { email } = details;
    const { accessToken, refreshToken } = await apiCaller(url)(routes.signIn, {
      body: { email, password },
    });
    return {
      id,
      email,
      password,
      accessToken,
      refreshToken,
      change,
      call: apiCaller(url, accessToken),
    };
  }

  const record = (id: string) =>
    platform(platformRoutes.getTripRecord, { params: { id } });
  const cancel = (id: string) =>
    platform(platformRoutes.cancelTrip, { params: { id } });

  /** Books a trip for a driver, or for nobody, and works it as far as a status. */
  async function addTrip(
    driver: Awaited<ReturnType<typeof addDriver>> | null,
    status: TripStatus = 'offered',
    fields: TripFields = {},
  ) {
    const trip = await platform(platformRoutes.putTrip, {
      params: { id: randomUUID() },
      body: booking({ driverId: driver?.id, ...fields }),
    });
    if (driver) await workTrip(driver.call, trip, status);
    return status === 'cancelled' ? cancel(trip.id) : record(trip.id);
  }

  const changeTrip = async (id: string, changes: TripFields) =>
    platform(platformRoutes.putTrip, {
      params: { id },
      body: { ...(await record(id)), ...changes },
    });

  async function track(id: string, cursor?: string) {
    const { items, nextCursor } = await platform(platformRoutes.listPositions, {
      params: { id },
      query: { cursor },
    });
    return nextCursor ? [...items, ...(await track(id, nextCursor))] : items;
  }

  async function events(type?: string) {
    const { items } = await platform(platformRoutes.listEvents, { query: {} });
    return items.filter(event => !type || event.type === type);
  }

  return {
    companyId,
    apiKey,
    platform,
    addDriver,
    addTrip,
    changeTrip,
    cancel,
    record,
    track,
    events,
  };
}
