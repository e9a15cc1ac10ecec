import { nextStage } from '@landau/contract';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { OffersService } from '../../app/src/modules/trips/services/offers.service';
import type { Backend } from '../../dev/services/backend';
import { DriverPhone } from '../runtime/support/driver-phone';
import { createFleet } from '../support/fleet';
import { auditPhone, auditTrip, watchPositionOrder } from './audit';
import { Chauffeur, entryMark } from './chauffeur';
import { Dice } from './dice';
import { Dispatcher } from './dispatcher';
import { Ledger } from './ledger';
import { Mishaps, type Count } from './mishaps';

const MOST_STEPS = 200;

/** One driver works some trips with a mishap before every step. Then the faults end and the books are checked. */
export async function liveBadDay(
  backend: Backend,
  { seed, trips, count }: { seed: string; trips: number; count: Count },
) {
  const fleet = await createFleet(backend);
  const driver = await fleet.addDriver();
  const phone = new DriverPhone(backend);
  await phone.signIn(driver);

  const dice = new Dice(seed);
  const mishaps = new Mishaps(phone, seed, count);
  const chauffeur = new Chauffeur(phone, dice, mishaps, count);
  const dispatcher = new Dispatcher(
    fleet,
    await fleet.addDriver(),
    seed,
    count,
  );
  const earlyPositions = watchPositionOrder(phone.wire);
  const ledgers = new Map<string, Ledger>();

  async function acceptOffer(id: string) {
    const status = phone.trip(id)?.status;
    if (status === 'accepted') return 'done';
    const offers = phone.shift.service(OffersService);
    await phone
      .unlessKilled(status ? offers.accept(id) : phone.runtime.catchUp())
      .catch(() => count('failed accept'));
  }

  async function workStage(id: string, ledger: Ledger) {
    await dispatcher.meddle(id);
    await chauffeur.drive(ledgers);
    await chauffeur.writeUp(id, ledger);
    await chauffeur.reopenApp();

    const trip = phone.trip(id);
    if (!dispatcher.reassigned.has(id)) {
      // What was saved stays on the screen through every sync and relaunch.
      expect(
        (trip?.logEntries ?? []).map(entry =>
          entryMark(entry.stage, entry.recordedAt),
        ),
      ).toEqual(expect.arrayContaining(ledger.saved('entries')));
      // Only a trip accepted on a full disk, and not yet begun, has to be fetched again.
      if (!trip || trip.status === 'offered') {
        expect(ledger.saved('entries')).toEqual([]);
        return void (await acceptOffer(id));
      }
    }
    const stage = trip && nextStage(trip.status);
    if (!stage) return 'done';
    await (stage === 'dropped_off'
      ? chauffeur.takeSignature(id, ledger)
      : chauffeur.tap(id, stage, ledger));
    phone.pass(5000);
    // Otherwise the next mishap meets the upload under way.
    await (dice.oneIn(2) ? phone.settle() : nextTurn());
  }

  async function keepAt(step: () => Promise<'done' | undefined>) {
    for (let steps = 0; steps < MOST_STEPS; steps++) {
      mishaps.next();
      await chauffeur.reopenApp();
      if ((await step()) === 'done') return;
    }
    throw new Error('The driver is stuck');
  }

  try {
    while (ledgers.size < trips) {
      const { id } = await fleet.addTrip(driver);
      const ledger = new Ledger();
      ledgers.set(id, ledger);
      const { failedWrites } = mishaps;
      await keepAt(() => acceptOffer(id));
      await keepAt(() => workStage(id, ledger));
      // A phone that could not store dispatch's news may show the trip again, until it next syncs.
      if (
        ledger.saved('signatures').length > 0 ||
        mishaps.failedWrites === failedWrites
      )
        ledger.close();
    }
    mishaps.end();
    await chauffeur.reopenApp();
    await phone.runtime.catchUp();

    for (const [id, ledger] of ledgers)
      await auditTrip(
        { fleet, db: backend.db },
        id,
        ledger,
        dispatcher.finalStatusOf(id),
        count,
      );
    expect(earlyPositions).toEqual([]);
    await auditPhone(phone, count);
  } catch (error) {
    throw new Error(`Day "${seed}" went wrong`, { cause: error });
  } finally {
    phone.kill();
  }
}
