import { routes, STAGES } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { send } from '../../../../dev/api-caller';
import { drawSignature } from '../../../../dev/sample/signature';
import {
  createFleet,
  type Driver,
  type Fleet,
} from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let fleet: Fleet, driver: Driver, imageBase64: string;
beforeAll(async () => void (imageBase64 = await drawSignature()));
beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
});

const signed = (fields = {}) => ({
  id: randomUUID(),
  signerName: 'Kwame Osei',
  imageBase64,
  ...fields,
});
const entry = (stage, fields = {}) => ({
  id: randomUUID(),
  stage,
  recordedAt: '2027-03-04T08:00:00-06:00',
  lat: 41.85,
  lng: -87.61,
  accuracyM: 8,
  offline: false,
  signature: stage === 'dropped_off' ? signed() : null,
  ...fields,
});
const log = (params, body) => driver.call(routes.logStage, { params, body });

describe('stages', () => {
  test('keep their order and both clocks, even when the phone runs backwards', async () => {
    const trip = await fleet.addTrip(driver, 'accepted');
    const times = [2099, 2027, 2001, 1970].map(
      year => `${year}-01-01T00:00:00.000Z`,
    );
    const statuses = [];
    for (const [index, stage] of STAGES.entries()) {
      const receipt = await log(
        trip,
        entry(stage, { recordedAt: times[index], offline: true }),
      );
      statuses.push(receipt.trip!.status);
    }
    expect(statuses).toEqual([...STAGES.slice(0, 3), 'completed']);
    const { logEntries, finishedAt } = await fleet.record(trip.id);
    expect(logEntries).toMatchObject(
      STAGES.map((stage, index) => ({
        stage,
        recordedAt: times[index],
        offline: true,
      })),
    );
    for (const at of [logEntries[0].receivedAt, finishedAt!]) {
      expect(Math.abs(Date.now() - Date.parse(at))).toBeLessThan(60_000);
    }
  });

  test.each([
    ['offered', 'en_route', 'conflict'],
    ['accepted', 'on_location', 'stage_out_of_order'],
    ['en_route', 'en_route', 'stage_out_of_order'],
    ['on_location', 'dropped_off', 'stage_out_of_order'],
    ['completed', 'dropped_off', 'trip_finished'],
  ] as const)('a trip that is %s refuses %s', async (status, stage, code) => {
    const trip = await fleet.addTrip(driver, status);
    await expect(log(trip, entry(stage))).rejects.toMatchObject({
      status: 409,
      code,
    });
    expect(await fleet.record(trip.id)).toEqual(trip);
  });

  test('a repeat is stored once, but its id cannot pass for another stage', async () => {
    const trip = await fleet.addTrip(driver, 'accepted');
    const body = entry('en_route');
    await Promise.all([log(trip, body), log(trip, body), log(trip, body)]);
    await expect(
      log(trip, { ...body, stage: 'on_location' }),
    ).rejects.toMatchObject({ status: 409 });
    expect((await fleet.record(trip.id)).logEntries).toHaveLength(1);
    expect(await fleet.events('stage_logged')).toHaveLength(1);
  });

  test.each([
    [{ accuracyM: 100 }, false],
    [{ accuracyM: 100.5 }, true],
    [{ lowAccuracy: true }, true],
    [{ lat: null, lng: null, accuracyM: null }, true],
  ])('%j has low accuracy: %s', async (fix, lowAccuracy) => {
    const { trip } = await log(
      await fleet.addTrip(driver, 'accepted'),
      entry('en_route', fix),
    );
    expect(trip!.logEntries).toMatchObject([{ ...fix, lowAccuracy }]);
  });
});

describe('the signature', () => {
  const blankPad = async () => {
    const create = {
      width: 300,
      height: 100,
      channels: 4,
      background: 'transparent',
    } as const;
    return (await sharp({ create }).png().toBuffer()).toString('base64');
  };

  test("takes the entry's time and place, and says when the driver signed", async () => {
    const trip = await fleet.addTrip(driver, 'passenger_on_board');
    const signer = { signedBy: 'driver', reason: 'Passenger asleep' };
    const signature = signed({
      ...signer,
      imageBase64: `data:image/png;base64,${imageBase64}`,
    });
    await log(trip, entry('dropped_off', { signature }));
    expect((await fleet.record(trip.id)).signature).toMatchObject({
      ...signer,
      signedAt: '2027-03-04T14:00:00.000Z',
      lat: 41.85,
      lng: -87.61,
      imagePath: `/platform/signatures/${signature.id}`,
    });
    const image = await fleet.platform(platformRoutes.getRecordedSignature, {
      params: signature,
    });
    expect(await sharp(image).metadata()).toMatchObject({
      format: 'png',
      width: 480,
    });
  });

  test('without a proper one, nothing of the drop-off is saved', async () => {
    const trip = await fleet.addTrip(driver, 'passenger_on_board');
    const taken = (await fleet.addTrip(driver, 'completed')).signature!;
    for (const [signature, cause] of [
      [undefined, 'A signature is needed'],
      [signed({ signerName: '  ' }), 'signature.signerName'],
      [signed({ imageBase64: await blankPad() }), 'The signature is blank'],
      [signed({ imageBase64: imageBase64.slice(0, 400) }), 'Must be a PNG'],
      [signed({ signedBy: 'driver' }), 'signature.reason'],
      [signed({ signed_by: 'driver' }), 'Name it signedBy'],
      [signed({ id: taken.id }), 'already in use'],
    ] as const) {
      await expect(
        log(trip, entry('dropped_off', { signature })),
      ).rejects.toThrow(cause);
    }
    expect(await fleet.record(trip.id)).toEqual(trip);
  });
});

describe('work done offline', () => {
  const statusOf = async (params, body) =>
    (
      await send(
        backend.url,
        routes.logStage,
        { params, body },
        driver.accessToken,
      )
    ).status;

  test.each([
    ['cancelled', id => fleet.cancel(id)],
    [
      'reassigned',
      async id =>
        fleet.changeTrip(id, { driverId: (await fleet.addDriver()).id }),
    ],
  ])(
    'on a trip that was %s is kept as evidence, and the status stands',
    async (_, takeAway) => {
      const trip = await takeAway((await fleet.addTrip(driver, 'accepted')).id);
      const entries = STAGES.map(stage => entry(stage, { offline: true }));
      for (const body of [...entries, entries[3]])
        expect(await statusOf(trip, body)).toBe(202);
      expect(await fleet.record(trip.id)).toMatchObject({
        status: trip.status,
        driverId: trip.driverId,
        logEntries: STAGES.map(stage => ({
          stage,
          evidenceOnly: true,
          driverId: driver.id,
        })),
        evidenceSignatures: [{ signerName: 'Kwame Osei' }],
      });
      expect(await fleet.events('evidence_kept')).toHaveLength(4);
    },
  );

  test('shows neither the trip to its old driver nor that work to its new one', async () => {
    const trip = await fleet.addTrip(driver, 'en_route');
    const successor = await fleet.addDriver();
    await fleet.changeTrip(trip.id, { driverId: successor.id });
    expect(await log(trip, entry('on_location'))).toEqual({
      evidenceOnly: true,
      trip: null,
    });
    expect(
      await successor.call(routes.acceptTrip, { params: trip }),
    ).toMatchObject({ status: 'accepted', logEntries: [] });
  });

  test('cannot move a later offer of the same trip to the same driver', async () => {
    const trip = await fleet.addTrip(driver, 'accepted');
    await fleet.changeTrip(trip.id, { driverId: null });
    await fleet.changeTrip(trip.id, { driverId: driver.id });
    await driver.call(routes.acceptTrip, { params: trip });
    expect(
      await statusOf(trip, entry('en_route', { assignment: trip.assignment })),
    ).toBe(202);
    expect(await statusOf(trip, entry('en_route'))).toBe(200);
  });
});

test('a problem report reaches dispatch once and moves no status', async () => {
  const trip = await fleet.addTrip(driver, 'on_location');
  const body = {
    id: randomUUID(),
    kind: 'no_show',
    note: 'Rang twice',
    reportedAt: '2027-03-04T14:20:00.000Z',
    lat: 41.85,
    lng: -87.61,
  } as const;
  await driver.call(routes.reportProblem, { params: trip, body });
  await driver.call(routes.reportProblem, { params: trip, body });
  expect(await fleet.record(trip.id)).toMatchObject({
    status: 'on_location',
    problems: [body],
  });
  expect(await fleet.events('problem_reported')).toMatchObject([
    { data: body },
  ]);
});
