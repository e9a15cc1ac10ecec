import { routes } from '@landau/contract';
import { NoAnswer } from '../../app/src/core/api/api-failure';
import { eventually } from '../support/eventually';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

const readTrip = (phone, id) =>
  phone.shift.api.call(routes.getTrip, { params: { id } });

test('three calls refused together share one refresh, and all go through', async () => {
  const { phone, id } = await onShift();
  phone.wire.expireTokens();
  const trips = await Promise.all([1, 2, 3].map(() => readTrip(phone, id)));

  expect(trips.map(trip => trip.id)).toEqual([id, id, id]);
  expect(phone.wire.to(id).filter(call => call.status === 401)).toHaveLength(3);
  expect(phone.wire.to('/auth/refresh')).toHaveLength(1);
});

test.each(['lost reply', 'lost request', 'captive portal'] as const)(
  'a %s on the refresh signs nobody out, even across a relaunch',
  async fault => {
    const { phone, id } = await onShift();
    phone.wire.expireTokens();
    phone.wire.fail(fault, '/auth/refresh');
    await expect(readTrip(phone, id)).rejects.toThrow(NoAnswer);

    phone.wire.mend();
    await phone.relaunch();
    expect(await readTrip(phone, id)).toMatchObject({ id });
  },
);

test('refreshes that the keystore cannot store leave the stored token good', async () => {
  const { phone, id } = await onShift();
  jest.spyOn(phone.devices.keystore, 'write').mockRejectedValue(new Error());
  for (let refreshes = 0; refreshes < 3; refreshes++) {
    phone.wire.expireTokens();
    await readTrip(phone, id);
  }

  await phone.relaunch();
  expect(await readTrip(phone, id)).toMatchObject({ id });
});

test('one failed keystore read mid-trip leaves the driver signed in and the queue whole', async () => {
  const { phone, id, stages } = await onShift('en_route');
  phone.set({ airplane: true });
  await phone.work(id, 'on_location');
  const read = jest
    .spyOn(phone.devices.keystore, 'read')
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await phone.relaunch();
  await phone.settle();
  expect(read).toHaveBeenCalled();
  expect(phone.queue).toHaveLength(1);

  phone.set({ airplane: false });
  await phone.settle();
  expect(await stages()).toEqual(['en_route', 'on_location']);
});

test('a keystore that reads as empty just after a reboot signs nobody out', async () => {
  const { phone, id, fleet } = await onShift('en_route');
  const read = jest
    .spyOn(phone.devices.keystore, 'read')
    .mockResolvedValue(null);
  await phone.relaunch();
  await phone.drive(5);

  read.mockRestore();
  await phone.runtime.catchUp();
  expect(await fleet.track(id)).toHaveLength(5);
});

test('a keystore that stays empty asks for a new sign-in', async () => {
  const { phone } = await onShift();
  await phone.devices.keystore.clear();
  await phone.relaunch();
  for (let tries = 0; tries < 6; tries++) await phone.wait(30_000);

  expect(phone.phase).toEqual({
    name: 'signed-out',
    notice: 'You were signed out. Sign in again to carry on',
  });
});

test('a password changed elsewhere signs the phone out, and its signature waits for the next sign-in', async () => {
  const { phone, id, driver, fleet } = await onShift('passenger_on_board');
  phone.set({ airplane: true });
  await phone.sign(id);
  const password = 'a brand new password';
  await driver.call(routes.changePassword, {
    body: { currentPassword: driver.password, newPassword: password },
  });
  phone.set({ airplane: false });
  await eventually(() => expect(phone.phase.name).toBe('signed-out'));

  await phone.signIn({ ...driver, password });
  expect((await fleet.record(id)).signature?.signerName).toBe('Kwame Osei');
});
