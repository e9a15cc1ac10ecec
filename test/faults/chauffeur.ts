import type { Stage } from '@landau/contract';
import { StorageFailure } from '../../app/src/core/storage-failure';
import { selectCurrentTrip } from '../../app/src/modules/trips/store/trips.selector';
import { signatureOf, type DriverPhone } from '../runtime/support/driver-phone';
import type { Dice } from './dice';
import type { Ledger, Told } from './ledger';
import type { Count, Mishaps } from './mishaps';

export const entryMark = (stage: string, recordedAt: string) =>
  `${stage} at ${recordedAt}`;

/** Does a driver's work on the phone, and notes in the ledger what the app answered. */
export class Chauffeur {
  private readonly instants = new Set<number>();

  constructor(
    private readonly phone: DriverPhone,
    private readonly dice: Dice,
    private readonly mishaps: Mishaps,
    private readonly count: Count,
  ) {}

  async reopenApp() {
    while (!this.phone.isAlive) await this.phone.relaunch();
  }

  /** Each fix lies over 100 m from the last, so all are due to the trip shown as under way. */
  async drive(ledgers: Map<string, Ledger>) {
    const { phone } = this;
    const underWay = () => phone.shift.select(selectCurrentTrip)?.id ?? '';
    phone.set({ inFront: this.dice.oneIn(2) });
    for (let fixes = this.dice.below(5); fixes > 0; fixes--) {
      await this.reopenApp();
      phone.pass(4000 + this.dice.below(8000));
      const [mark, id] = [this.newInstant(), underWay()];
      const told = await this.outcomeOf(
        phone.runtime.receiveFix(phone.move(150)),
      );
      const promised = underWay() === id && !this.mishaps.diskFull;
      ledgers.get(id)?.note('positions', mark, promised ? told : 'unknown');
    }
    await this.reopenApp();
    phone.set({ inFront: true });
  }

  async tap(id: string, stage: Exclude<Stage, 'dropped_off'>, ledger: Ledger) {
    const mark = entryMark(stage, this.newInstant());
    const logging = this.phone.log.logStage(id, stage);
    let told = await this.outcomeOf(logging);
    if (told === 'saved' && this.dice.oneIn(8)) {
      const undone = await this.outcomeOf((await logging)!());
      if (undone === 'saved') this.count('undo');
      if (undone !== 'not saved')
        told = undone === 'saved' ? 'not saved' : 'unknown';
    }
    ledger.note('entries', mark, told);
  }

  async takeSignature(id: string, ledger: Ledger) {
    const trip = this.phone.trip(id)!;
    const signedAt = this.newInstant();
    const signature = await signatureOf(`Passenger of ${signedAt}`);
    const told = await this.outcomeOf(this.phone.log.complete(trip, signature));
    ledger.note('entries', entryMark('dropped_off', signedAt), told);
    ledger.note('signatures', signature.signerName, told);
  }

  async writeUp(id: string, ledger: Ledger) {
    const { log } = this.phone;
    const trip = this.phone.trip(id);
    const note = this.newInstant();
    if (trip && this.dice.oneIn(4)) {
      const extras = { waitMinutes: 5, tollsMinor: 0, parkingMinor: 0, note };
      ledger.noteExtras(
        note,
        await this.outcomeOf(log.saveExtras(trip, extras)),
      );
    } else if (trip && this.dice.oneIn(6)) {
      const report = log.reportProblem(trip, { kind: 'running_late', note });
      ledger.note('problems', note, await this.outcomeOf(report));
    }
  }

  /** Times are the ledger's marks, so a clock that was set back must not repeat one. */
  private newInstant() {
    const { clock } = this.phone;
    while (this.instants.has(clock.now())) this.phone.pass(1);
    this.instants.add(clock.now());
    return new Date(clock.now()).toISOString();
  }

  private async outcomeOf(work: Promise<unknown>): Promise<Told> {
    if (this.phone.conditions.get().airplane) this.count('act with no signal');
    try {
      const answer = await this.phone.unlessKilled(work);
      if (answer === 'killed') return 'unknown';
      return answer === null || answer === false ? 'not saved' : 'saved';
    } catch (error) {
      if (error instanceof StorageFailure) return 'not saved';
      throw error;
    }
  }
}
