import { STAGES } from '@landau/contract';
import { UploadQueue } from '../../app/src/core/queue/upload-queue';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

/** Has the server forget that a trip was accepted, until the returned call. */
async function refuseUploads({ backend, id, phone }) {
  const setAccepted = (assignment: number | null) =>
    backend.db.query(
      'UPDATE trip_holders SET "acceptedAssignment" = $2 WHERE "tripId" = $1',
      [id, assignment],
    );
  await setAccepted(null);
  return () => setAccepted(phone.trip(id).assignment);
}

test('a refused entry stays with its reason, and holds up no other trip', async () => {
  const scene = await onShift();
  const { phone, id, stages } = scene;
  const otherId = await scene.addTrip();
  await refuseUploads(scene);
  phone.set({ airplane: true });
  await phone.work(id, 'en_route');
  await phone.workWhole(otherId);
  phone.set({ airplane: false });
  await phone.settle();
  expect(await stages(otherId)).toEqual(STAGES);

  await phone.relaunch();
  await phone.runtime.catchUp();
  expect(phone.trip(id)?.logEntries).toMatchObject([
    { unsent: { refusal: 'Accept the trip first' } },
  ]);
  expect(phone.wire.to(`${id}/log-entries`)).toHaveLength(1);
});

test('the stages behind a refused one wait, and follow its retry in order', async () => {
  const scene = await onShift();
  const { phone, id, stages } = scene;
  const relent = await refuseUploads(scene);
  await phone.workWhole(id);
  expect(phone.wire.to('/log-entries')).toHaveLength(1);
  expect(phone.queue).toHaveLength(4);

  await relent();
  await phone.shift.service(UploadQueue).retry(phone.queue[0]);
  await phone.settle();
  expect(await stages()).toEqual(STAGES);
  expect(phone.queue).toEqual([]);
});

test('a refused signature can be discarded and taken again', async () => {
  const { phone, id, stages } = await onShift('passenger_on_board');
  await phone.sign(id, { imageBase64: btoa('no picture') });
  expect(phone.queue).toMatchObject([{ refusal: expect.any(String) }]);

  await phone.shift.service(UploadQueue).discard(phone.queue[0]);
  expect(phone.trip(id)?.status).toBe('passenger_on_board');
  await phone.sign(id);
  expect(await stages()).toEqual(STAGES);
});
