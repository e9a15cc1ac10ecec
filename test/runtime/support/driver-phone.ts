import type { SignatureInput, Stage } from '@landau/contract';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { selectQueue } from '../../../app/src/core/queue/queue.slice';
import {
  TripLogService,
  UNDO_MS,
} from '../../../app/src/modules/trip-log/services/trip-log.service';
import { selectTrip } from '../../../app/src/modules/trips/store/trips.selector';
import { drawSignature } from '../../../dev/sample/signature';
import type { Backend } from '../../../dev/services/backend';
import { TestPhone } from '../../support/test-phone';
import { Wire } from './wire';

const METRES_PER_DEGREE = 111_195;
const drawing = drawSignature();

export const signatureOf = async (
  signerName: string,
): Promise<Omit<SignatureInput, 'id'>> => ({
  signerName,
  imageBase64: await drawing,
  signedBy: 'passenger',
  reason: null,
});

/** A test phone on a wire, with the moves that a driver and their car make. */
export class DriverPhone extends TestPhone {
  readonly wire: Wire;

  constructor({ url, settings }: Backend, disk = {}, conditions = {}) {
    const wire = new Wire(settings.TOKEN_SECRET);
    super(url, { network: wire.carry, disk, conditions });
    this.wire = wire;
  }

  get phase() {
    return this.runtime.phase.get();
  }

  get log() {
    return this.shift.service(TripLogService);
  }

  get queue() {
    return this.shift.select(selectQueue);
  }

  trip(id: string) {
    return this.shift.select(selectTrip(id));
  }

  keysUnder(part: string) {
    return Object.keys(this.disk).filter(key => key.includes(part));
  }

  /** Waits until the app has done all that it can do without time passing. */
  async settle() {
    await nextTurn();
    const { phase } = this;
    if (phase.name === 'signed-in')
      await this.unlessKilled(phase.shift.errandsSettled());
    await nextTurn();
  }

  /** Timers run only in front, as on Android. */
  pass(ms: number) {
    this.clock.advance(ms, this.conditions.get().inFront);
  }

  async wait(ms: number) {
    this.pass(ms);
    await this.settle();
  }

  /** Logs stages, and lets each one's undo wait run out. */
  async work(tripId: string, ...stages: Exclude<Stage, 'dropped_off'>[]) {
    for (const stage of stages) {
      await this.log.logStage(tripId, stage);
      await nextTurn();
      await this.wait(UNDO_MS);
    }
  }

  async sign(tripId: string, changes: Partial<SignatureInput> = {}) {
    const signature = { ...(await signatureOf('Kwame Osei')), ...changes };
    await this.log.complete(this.trip(tripId)!, signature);
    await this.settle();
  }

  async workWhole(tripId: string) {
    await this.work(tripId, 'en_route', 'on_location', 'passenger_on_board');
    await this.sign(tripId);
  }

  /** Moves the car north, and gives the fix that it would get there. */
  move(metres: number) {
    const { car } = this.gps;
    this.gps.car = { ...car, lat: car.lat + metres / METRES_PER_DEGREE };
    return { ...this.gps.car, accuracyM: 6, atMs: this.clock.now() };
  }

  /** Hands fixes in as the system's headless task does, whether or not the app asked for any. */
  async drive(fixes: number, { everyMs = 5000, speedMps = 25 } = {}) {
    for (let count = 0; count < fixes; count++) {
      this.pass(everyMs);
      await this.runtime.receiveFix(this.move((speedMps * everyMs) / 1000));
    }
    await this.settle();
  }

  /** Gives the call that frees some space again. */
  fillDisk() {
    const write = jest
      .spyOn(this.devices.storage, 'setItem')
      .mockRejectedValue(new Error('database or disk is full'));
    return () => write.mockRestore();
  }
}
