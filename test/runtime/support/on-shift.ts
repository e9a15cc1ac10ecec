import type { TripStatus } from '@landau/contract';
import { createFleet, type Driver } from '../../support/fleet';
import { useBackend } from '../../support/test-backend';
import { DriverPhone } from './driver-phone';

/** Gives a test file its server, and each test a signed-in driver with one trip. */
export function useShifts() {
  const backend = useBackend();
  const phones: DriverPhone[] = [];
  afterEach(() => phones.splice(0).forEach(phone => phone.kill()));

  async function phoneOf(driver: Driver) {
    const phone = new DriverPhone(backend);
    phones.push(phone);
    await phone.signIn(driver);
    return phone;
  }

  return async function onShift(status: TripStatus = 'accepted') {
    const fleet = await createFleet(backend);
    const driver = await fleet.addDriver();
    const { id } = await fleet.addTrip(driver, status);
    const phone = await phoneOf(driver);
    const entries = async (tripId = id) =>
      (await fleet.record(tripId)).logEntries;
    return {
      backend,
      fleet,
      driver,
      id,
      phone,
      phoneOf,
      entries,
      stages: async (tripId = id) =>
        (await entries(tripId)).map(entry => entry.stage),
      reassign: async () =>
        fleet.changeTrip(id, { driverId: (await fleet.addDriver()).id }),
      async addTrip(addedStatus: TripStatus = 'accepted') {
        const trip = await fleet.addTrip(driver, addedStatus);
        await phone.runtime.catchUp();
        return trip.id;
      },
    };
  };
}
