import { readFileSync } from 'node:fs';
import {
  selectLastSyncAtMs,
  selectUnsentPositions,
} from '../../../app/src/core/health.slice';
import { Locator } from '../../../app/src/core/locator';
import { selectHasSynced } from '../../../app/src/core/sync/sync.slice';
import { accountSlice } from '../../../app/src/modules/account/store/account.slice';
import { createFleet } from '../../support/fleet';
import { useBackend } from '../../support/test-backend';
import { DriverPhone } from '../support/driver-phone';

// What release 1.0 left on a phone. Never edit it: a new format needs a migration and a file of its own.
const DISK = readFileSync(`${__dirname}/phone-1.0.json`, 'utf8');
const DRIVER = '00000000-0000-4000-8000-0000000000d1';
const SIGNED_TRIP = '00000000-0000-4000-8000-000000070001';
/** The cache still has it as accepted. Only its own key says that it began. */
const RUNNING_TRIP = '00000000-0000-4000-8000-000000070002';

const UNSENT_WORK = {
  status: 'completed',
  signature: { signerName: 'Kwame Osei', signedBy: 'passenger' },
  extras: { waitMinutes: 12, tollsMinor: 450, parkingMinor: 1999 },
  problems: [{ kind: 'running_late', note: 'Bridge is up' }],
  messages: [{ body: 'Your driver has arrived!' }],
};

const backend = useBackend();
let phone: DriverPhone;
afterEach(() => phone.kill());

test("release 1.0's disk opens whole with no signal", async () => {
  phone = new DriverPhone(backend, JSON.parse(DISK), { airplane: true });
  await phone.runtime.catchUp();
  const { select, service } = phone.shift;

  expect(select(accountSlice.selectSlice)).toMatchObject({
    user: { id: DRIVER, fullName: 'Daniel Okafor' },
    company: { name: 'Harbor Livery' },
  });
  expect(phone.trip(SIGNED_TRIP)).toMatchObject(UNSENT_WORK);
  expect(phone.trip(SIGNED_TRIP)?.logEntries).toHaveLength(4);
  expect(phone.trip(RUNNING_TRIP)?.status).toBe('en_route');
  expect(phone.gps.tracking.get()).toBe(true);
  expect(select(selectUnsentPositions)).toBe(5);
  expect(select(selectHasSynced)).toBe(true);
  expect(select(selectLastSyncAtMs)).toEqual(expect.any(Number));
  expect(service(Locator).lastKnown().fix?.lat).toBeCloseTo(41.87);
});

test('the server takes all the work that waits on it', async () => {
  const fleet = await createFleet(backend);
  const driver = await fleet.addDriver();
  const signed = await fleet.addTrip(driver, 'passenger_on_board');
  const running = await fleet.addTrip(driver, 'en_route');
  const disk = DISK.replaceAll(DRIVER, driver.id)
    .replaceAll(SIGNED_TRIP, signed.id)
    .replaceAll(RUNNING_TRIP, running.id)
    .replace('stored-refresh-token', driver.refreshToken);
  phone = new DriverPhone(backend, JSON.parse(disk));
  await phone.runtime.catchUp();

  expect(await fleet.record(signed.id)).toMatchObject(UNSENT_WORK);
  expect(await fleet.track(signed.id)).toHaveLength(3);
  expect(await fleet.track(running.id)).toMatchObject([
    { lat: 41.871597, lng: -87.6663 },
    { lat: 41.872721, lng: -87.6663 },
  ]);
  expect(phone.queue).toEqual([]);
});
