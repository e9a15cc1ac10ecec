import { isFinished, routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { hash } from '@node-rs/argon2';
import {
  createCompany,
  rotateApiKey,
} from '../../server/src/modules/accounts/company.service';
import { UserEntity } from '../../server/src/modules/accounts/user.entity';
import { apiCaller, type ApiCaller } from '../api-caller';
import type { Backend } from '../services/backend';
import { inMinutes, timed } from './bookings';
import {
  COMPANY,
  PEOPLE,
  SAMPLE_PASSWORD,
  TEMPLATES,
  type SamplePerson,
} from './people';
import { SAMPLE_TRIPS } from './schedule';
import { layTrack, workTrip } from './work-trip';

const STALE_AFTER_MS = 2 * 3_600_000;

async function signIn(
  { url }: Backend,
  { email }: SamplePerson,
): Promise<ApiCaller> {
  const { accessToken } = await apiCaller(url)(routes.signIn, {
    body: { email, password: SAMPLE_PASSWORD },
  });
  return apiCaller(url, accessToken);
}

async function fill(
  backend: Backend,
  platform: ApiCaller,
  pagesUrl: string,
): Promise<void> {
  await platform(platformRoutes.putCompany, {
    body: { ...COMPANY, logoUrl: `${pagesUrl}/logos/lakeshore.svg` },
  });
  await platform(platformRoutes.putTemplates, {
    body: { templates: TEMPLATES.map(body => ({ body })) },
  });
  const passwordHash = await hash(SAMPLE_PASSWORD);
  for (const person of Object.values(PEOPLE)) {
    await platform(platformRoutes.putUser, { params: person, body: person });
    await backend.db.manager.update(UserEntity, person.id, {
      passwordHash,
      notifyNewReservations: person.role === 'manager',
    });
  }
  for (const { id, driver, booking, status, minutesFromNow } of SAMPLE_TRIPS) {
    const params = { id };
    const trip = await platform(platformRoutes.putTrip, {
      params,
      body: timed(booking, inMinutes(minutesFromNow), pagesUrl),
    });
    if (!driver) continue;
    const phone = await signIn(backend, driver);
    await workTrip(phone, trip, status);
    if (status === 'completed') await layTrack(phone, trip);
    if (status === 'cancelled')
      await platform(platformRoutes.cancelTrip, { params });

    const { alerts } = await phone(routes.sync, { query: {} });
    const ids = alerts
      .filter(alert => alert.tripId === id)
      .map(alert => alert.id);
    await phone(routes.confirmAlerts, {
      body: status === 'offered' ? { shownIds: ids } : { readIds: ids },
    });
  }
}

async function bringUpToToday(
  { db }: Backend,
  platform: ApiCaller,
  pagesUrl: string,
): Promise<void> {
  for (const { id, minutesFromNow } of SAMPLE_TRIPS) {
    const params = { id };
    const trip = await platform(platformRoutes.getTripRecord, { params });
    if (
      isFinished(trip.status) ||
      Date.now() - Date.parse(trip.pickupAt) < STALE_AFTER_MS
    )
      continue;
    const pickupAt = inMinutes(minutesFromNow);
    await db.query(
      'UPDATE log_entries SET "recordedAt" = "recordedAt" + ($2::timestamptz - $3::timestamptz) WHERE "tripId" = $1',
      [id, pickupAt, trip.pickupAt],
    );
    await platform(platformRoutes.putTrip, {
      params,
      body: timed(trip, pickupAt, pagesUrl),
    });
  }
}

/** Wipes the dev database and fills it afresh. Gives the company's API key. */
export async function resetSampleCompany(
  backend: Backend,
  pagesUrl: string,
): Promise<string> {
  await backend.db.query(
    'TRUNCATE companies, vehicle_positions, rate_limits CASCADE',
  );
  backend.inbox.mails.length = 0;
  const { apiKey } = await createCompany(backend.db, {
    name: COMPANY.name,
    currency: 'USD',
  });
  await fill(backend, apiCaller(backend.url, apiKey), pagesUrl);
  return apiKey;
}

/** Keeps what an earlier run left. Only a key's hash is stored, so each run gets a new key. */
export async function openSampleCompany(
  backend: Backend,
  pagesUrl: string,
): Promise<string> {
  const [lastMade] = await backend.db.query<{ companyId: string }[]>(
    'SELECT "companyId" FROM trips WHERE id = $1',
    [SAMPLE_TRIPS.at(-1)?.id],
  );
  if (!lastMade) return resetSampleCompany(backend, pagesUrl);
  const { apiKey } = await rotateApiKey(backend.db, lastMade.companyId);
  await bringUpToToday(backend, apiCaller(backend.url, apiKey), pagesUrl);
  return apiKey;
}
