import { STAGES } from '@landau/contract';
import { TapGuard } from '../../app/src/modules/trips/services/tap-guard.service';
import { signatureOf } from './support/driver-phone';
import { useShifts } from './support/on-shift';

const onShift = useShifts();

describe('a tap', () => {
  test('is stored and shown before any fix or call', async () => {
    const { phone, id } = await onShift();
    phone.gps.requestFix = () => new Promise(() => undefined);
    await phone.log.logStage(id, 'en_route');

    expect(phone.trip(id)?.status).toBe('en_route');
    expect(phone.keysUnder('/queue/')).toHaveLength(1);
    expect(phone.wire.to('/log-entries')).toEqual([]);
  });

  test('logs one stage when it is doubled 200 ms later', async () => {
    const { phone, id, stages } = await onShift();
    const guard = phone.shift.service(TapGuard);
    expect(guard.rest()).toBe(true);
    const first = phone.log.logStage(id, 'en_route');
    phone.pass(200);
    expect(guard.rest()).toBe(false);
    expect(await phone.log.logStage(id, 'en_route')).toBeNull();
    await first;

    await phone.wait(5000);
    expect(await stages()).toEqual(['en_route']);
    expect(guard.rest()).toBe(true);
  });

  test('completes once, also when the first has uploaded before the second lands', async () => {
    const { phone, id, stages } = await onShift('passenger_on_board');
    await Promise.all([phone.sign(id), phone.sign(id)]);
    await phone.sign(id);

    expect(await stages()).toEqual(STAGES);
    expect(phone.queue).toEqual([]);
  });

  test('cannot skip a stage', async () => {
    const { phone, id } = await onShift();
    expect(await phone.log.logStage(id, 'on_location')).toBeNull();
    expect(phone.queue).toEqual([]);
  });
});

describe('undo', () => {
  test('takes a stage back within 5 s, and dispatch never hears of it', async () => {
    const { phone, id, stages } = await onShift('en_route');
    const undo = await phone.log.logStage(id, 'on_location');
    await phone.wait(4999);
    expect(await undo!()).toBe(true);

    await phone.relaunch();
    await phone.runtime.catchUp();
    expect(phone.trip(id)?.status).toBe('en_route');
    expect(await stages()).toEqual(['en_route']);
  });

  test.each([
    ['after 5 s', phone => phone.pass(5000)],
    ['on leaving the app', phone => phone.set({ inFront: false })],
    ['at the next stage', (phone, id) => phone.log.logStage(id, 'on_location')],
  ])('ends %s, and the stage uploads', async (_, endWait) => {
    const { phone, id, stages } = await onShift();
    const undo = await phone.log.logStage(id, 'en_route');
    await endWait(phone, id);

    expect(await undo!()).toBe(false);
    await phone.settle();
    expect(await stages()).toEqual(['en_route']);
  });

  test('that the phone cannot store fails aloud, and the stage stands', async () => {
    const { phone, id, stages } = await onShift();
    const undo = await phone.log.logStage(id, 'en_route');
    jest
      .spyOn(phone.devices.storage, 'multiRemove')
      .mockRejectedValueOnce(new Error());
    await expect(undo!()).rejects.toThrow('Your phone could not save this');

    await phone.wait(5000);
    expect(await stages()).toEqual(['en_route']);
  });

  test('holds nothing back after a kill', async () => {
    const { phone, id, stages } = await onShift();
    await phone.log.logStage(id, 'en_route');
    await phone.relaunch();
    await phone.settle();
    expect(await stages()).toEqual(['en_route']);
  });
});

test('the record says so when the driver signs for a passenger who will not', async () => {
  const { phone, id, fleet } = await onShift('passenger_on_board');
  const signer = { signedBy: 'driver', reason: 'Passenger had left' } as const;
  await phone.log.complete(phone.trip(id)!, {
    ...(await signatureOf('Daniel Okafor')),
    ...signer,
  });
  await phone.settle();

  expect(await fleet.record(id)).toMatchObject({
    status: 'completed',
    signature: { signerName: 'Daniel Okafor', ...signer },
  });
});
