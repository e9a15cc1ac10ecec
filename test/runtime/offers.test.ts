import { NoAnswer } from '../../app/src/core/api/api-failure';
import { OffersService } from '../../app/src/modules/trips/services/offers.service';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

const offersOn = phone => phone.shift.service(OffersService);

test('an answer given offline fails, and is never sent later', async () => {
  const { phone, id, fleet } = await onShift('offered');
  phone.set({ airplane: true });
  await expect(offersOn(phone).accept(id)).rejects.toThrow(NoAnswer);
  await expect(offersOn(phone).decline(phone.trip(id), null)).rejects.toThrow(
    NoAnswer,
  );

  phone.set({ airplane: false });
  await phone.runtime.catchUp();
  expect((await fleet.record(id)).status).toBe('offered');
});

test('accepting again after a lost reply succeeds', async () => {
  const { phone, id } = await onShift('offered');
  phone.wire.fail('lost reply', '/accept');
  await expect(offersOn(phone).accept(id)).rejects.toThrow(NoAnswer);

  phone.wire.mend();
  await offersOn(phone).accept(id);
  expect(phone.trip(id)?.status).toBe('accepted');
});

test('an accepted trip is still accepted after a kill and a start with no signal', async () => {
  const { phone, id } = await onShift('offered');
  phone.wire.delayAnswers('/sync');
  await offersOn(phone).accept(id);
  phone.set({ airplane: true });
  await phone.relaunch();
  expect(phone.trip(id)?.status).toBe('accepted');
});

test('a declined offer stays gone when the app is left and then killed', async () => {
  const { phone, id } = await onShift('offered');
  phone.wire.delayAnswers('/sync');
  await offersOn(phone).decline(phone.trip(id), 'Vehicle in service');
  phone.set({ airplane: true, inFront: false });
  await phone.settle();
  await phone.relaunch();
  expect(phone.trip(id)).toBeUndefined();
});

test('when the system says offline but the server answers, Accept works and the queue drains', async () => {
  const { phone, id, stages } = await onShift('offered');
  const listen = jest.spyOn(phone.devices.connectivity, 'onChange');
  await phone.relaunch();
  expect(listen).toHaveBeenCalled();
  for (const [tell] of listen.mock.calls) tell(false);

  await offersOn(phone).accept(id);
  await phone.work(id, 'en_route');
  expect(await stages()).toEqual(['en_route']);
});
