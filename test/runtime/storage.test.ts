import { STAGES } from '@landau/contract';
import { selectStorageFailed } from '../../app/src/core/health.slice';
import { StorageFailure } from '../../app/src/core/storage-failure';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

async function withSignatureWaiting() {
  const scene = await onShift();
  scene.phone.set({ airplane: true });
  await scene.phone.workWhole(scene.id);
  return scene;
}

describe('on a full disk', () => {
  test('a signature fails aloud, shows as nothing, and can be saved once there is room', async () => {
    const { phone, id, stages } = await onShift('passenger_on_board');
    const makeRoom = phone.fillDisk();
    await expect(phone.sign(id)).rejects.toThrow(StorageFailure);
    expect(phone.trip(id)?.status).toBe('passenger_on_board');

    makeRoom();
    await phone.sign(id);
    expect(await stages()).toEqual(STAGES);
  });

  test('waiting work still goes out, and a relaunch neither undoes nor doubles it', async () => {
    const { phone, id, stages } = await withSignatureWaiting();
    const makeRoom = phone.fillDisk();
    phone.set({ airplane: false });
    await phone.settle();
    expect(await stages()).toEqual(STAGES);

    phone.set({ airplane: true });
    await phone.relaunch();
    expect(phone.trip(id)?.status).toBe('completed');
    makeRoom();
    phone.set({ airplane: false });
    await phone.runtime.catchUp();
    expect(await stages()).toEqual(STAGES);
    expect(phone.keysUnder('/queue/')).toEqual([]);
  });

  test('a trip that arrived meanwhile is stored with its first stage', async () => {
    const { phone, addTrip } = await onShift();
    const makeRoom = phone.fillDisk();
    const id = await addTrip();
    phone.set({ airplane: true });
    makeRoom();
    await phone.work(id, 'en_route');

    await phone.relaunch();
    expect(phone.trip(id)?.status).toBe('en_route');
  });

  test('positions raise the warning, and are stored once there is room', async () => {
    const { phone, id, fleet } = await onShift('en_route');
    phone.set({ airplane: true });
    const makeRoom = phone.fillDisk();
    await phone.drive(130);
    expect(phone.shift.select(selectStorageFailed)).toBe(true);

    makeRoom();
    await phone.drive(1);
    await phone.relaunch();
    phone.set({ airplane: false });
    await phone.runtime.catchUp();
    expect(await fleet.track(id)).toHaveLength(131);
  });
});

test('a write that failed and yet landed does not double the stage tapped again', async () => {
  const { phone, id } = await onShift();
  phone.set({ airplane: true });
  const write = jest
    .spyOn(phone.devices.storage, 'setItem')
    .mockImplementation(async (key, value) => {
      phone.disk[key] = value;
      throw new Error('Failed to write manifest file');
    });
  await expect(phone.work(id, 'en_route')).rejects.toThrow(StorageFailure);

  write.mockRestore();
  await phone.work(id, 'en_route');
  await phone.relaunch();
  expect(phone.queue).toHaveLength(1);
});

test('a reassigned trip whose key could not be removed does not stay on the phone', async () => {
  const { phone, id, reassign } = await onShift('en_route');
  const remove = jest
    .spyOn(phone.devices.storage, 'multiRemove')
    .mockRejectedValue(new Error());
  await reassign();
  await phone.runtime.catchUp();
  remove.mockRestore();

  await phone.relaunch();
  await phone.runtime.catchUp();
  expect(phone.trip(id)).toBeUndefined();
  expect(phone.gps.tracking.get()).toBe(false);
});

test.each(['getItem', 'getAllKeys', 'multiGet'] as const)(
  'a launch at which %s fails is no sign-out, and the next try finds everything',
  async method => {
    const { phone, id } = await withSignatureWaiting();
    const read = jest
      .spyOn(phone.devices.storage, method)
      .mockRejectedValue(new Error('database is locked'));
    await phone.relaunch();
    expect(phone.phase.name).toBe('unreadable');

    read.mockRestore();
    await phone.runtime.ready();
    expect(phone.queue).toHaveLength(4);
    expect(phone.trip(id)?.status).toBe('completed');
  },
);

test('a cache that can never be read again does not lock the signature in', async () => {
  const { phone, id, stages } = await withSignatureWaiting();
  phone.devices.storage.getItem = async key => {
    if (key.endsWith('/store')) throw new Error('Row too big');
    return phone.disk[key] ?? null;
  };
  await phone.relaunch();
  phone.set({ airplane: false });
  await phone.runtime.catchUp();

  expect(await stages()).toEqual(STAGES);
  expect(phone.trip(id)?.status).toBe('completed');
});

test('damaged values cost only themselves', async () => {
  const { phone, id, fleet, stages } = await onShift('passenger_on_board');
  phone.set({ airplane: true });
  await phone.drive(105);
  await phone.sign(id);
  phone.kill();
  const [fullChunk] = phone.keysUnder('/track/');
  for (const key of [fullChunk, ...phone.keysUnder('/cache/')])
    phone.disk[key] = '{"cut sho';

  phone.set({ airplane: false });
  await phone.relaunch();
  await phone.runtime.catchUp();
  expect(await stages()).toEqual(STAGES);
  expect(await fleet.track(id)).toHaveLength(5);
});
