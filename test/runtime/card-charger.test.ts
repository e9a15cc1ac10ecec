import axios, { AxiosError } from 'axios';
import { NoAnswer } from '../../app/src/core/api/api-failure';
import { StorageFailure } from '../../app/src/core/storage-failure';
import { CardCharger } from '../../app/src/modules/charges/services/card-charger.service';
import { chargeableTrip } from '../support/chargeable-trip';
import { useBackend } from '../support/test-backend';
import { TestPhone } from '../support/test-phone';

const backend = useBackend();
let trip: Awaited<ReturnType<typeof chargeableTrip>>;
let phone: TestPhone;
let lose: 'request' | 'reply' | undefined;

const charger = () => phone.shift.service(CardCharger);
const stored = () => phone.shift.work.within('charges').readAll();

async function network(request) {
  const lost = request.url.endsWith('/payments') && lose;
  const reply = lost !== 'request' && (await axios.getAdapter('http')(request));
  if (lost) throw new AxiosError('Network Error');
  return reply;
}

function charge(amountMinor: number, losing?: typeof lose) {
  lose = losing;
  return charger().charge({
    tripId: trip.id,
    amountMinor,
    idempotencyKey: charger().nextKey(trip.id),
  });
}

async function restart() {
  await phone.relaunch();
  await phone.runtime.catchUp();
  return charger().readCharges(trip.id);
}

beforeEach(async () => {
  trip = await chargeableTrip(backend);
  phone = new TestPhone(backend.url, { network });
  await phone.signIn(trip.driver);
});

afterEach(() => phone.kill());

test('another try after a lost reply gets the same payment', async () => {
  await expect(charge(5000, 'reply')).rejects.toThrow(NoAnswer);
  expect(await charge(5000)).toMatchObject({ status: 'succeeded' });
  expect(trip.taken()).toEqual([5000]);
  expect(await stored()).toEqual([]);

  await charge(5000);
  expect(trip.taken()).toEqual([5000, 5000]);
});

test('a restart looks a lost reply up, and drops its key', async () => {
  await expect(charge(12000, 'reply')).rejects.toThrow(NoAnswer);
  expect(await stored()).toEqual([
    { tripId: trip.id, amountMinor: 12000, idempotencyKey: expect.any(String) },
  ]);
  expect((await restart()).balanceMinor).toBe(0);
  expect(await stored()).toEqual([]);

  await expect(charge(12000)).rejects.toMatchObject({ code: 'over_balance' });
  expect(trip.taken()).toEqual([12000]);
  expect(await stored()).toEqual([]);
});

test('a lost request is never sent unasked, and if it arrives late another amount adds nothing', async () => {
  await expect(charge(5000, 'request')).rejects.toThrow(NoAnswer);
  const key = charger().nextKey(trip.id);
  lose = undefined;
  expect((await restart()).payments).toEqual([]);

  await trip.charge(5000, key);
  expect(await charge(6000)).toMatchObject({ amountMinor: 5000 });
  expect(trip.taken()).toEqual([5000]);
});

test('an unanswered key outlives a later refusal and a sign-out', async () => {
  await expect(charge(5000, 'request')).rejects.toThrow(NoAnswer);
  const key = charger().nextKey(trip.id);
  await expect(charge(12001)).rejects.toMatchObject({ code: 'over_balance' });
  await phone.shift.signOut();
  await phone.signIn(trip.driver);
  await charger().readCharges(trip.id);
  expect(charger().nextKey(trip.id)).toBe(key);
});

test('a pending payment keeps its key stored, and the rest can be charged', async () => {
  trip.setCard('stall');
  const { idempotencyKey } = await charge(5000);
  await restart();
  trip.setCard('approve');
  expect(await charge(7000)).toMatchObject({
    amountMinor: 7000,
    status: 'succeeded',
  });
  expect(await stored()).toMatchObject([{ idempotencyKey }]);
});

test('a charge whose key cannot be stored is not sent', async () => {
  jest
    .spyOn(phone.devices.storage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));
  await expect(charge(12000)).rejects.toThrow(StorageFailure);
  expect((await trip.bill()).payments).toEqual([]);
});
