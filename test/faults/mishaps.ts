import type { DriverPhone } from '../runtime/support/driver-phone';
import { WIRE_FAULTS } from '../runtime/support/wire';
import { Dice } from './dice';

export type Count = (what: string, times?: number) => void;

const CLOCK_JUMPS_MS = [600_000, 3_600_000, 26 * 3_600_000, 400 * 86_400_000];

/** What goes wrong with a phone and its signal. A fault is counted when it strikes, not when it is set. */
export class Mishaps {
  private readonly dice: Dice;
  private readonly deal: () => () => void;
  private fuse: { writes: number; when: 'before' | 'after' } | null = null;
  diskFull = false;
  failedWrites = 0;

  constructor(
    private readonly phone: DriverPhone,
    seed: string,
    private readonly count: Count,
  ) {
    this.dice = new Dice(`${seed} mishaps`);
    this.breakCalls(new Dice(`${seed} wire`));
    this.breakWrites(phone.devices.storage, 'setItem');
    this.breakWrites(phone.devices.storage, 'multiRemove');
    this.breakWrites(phone.devices.keystore, 'write');
    this.deal = this.dice.deck([
      () => this.kill('kill'),
      () => (this.fuse = { writes: this.dice.below(10), when: 'before' }),
      () => (this.fuse = { writes: this.dice.below(10), when: 'after' }),
      () => (this.diskFull = true),
      () => phone.wire.expireTokens(),
      () => this.jumpClock('clock set forward', 1),
      () => this.jumpClock('clock set back', -1),
      () => phone.set({ airplane: true }),
    ]);
  }

  /** Lets some troubles pass, and brings a new one. */
  next() {
    if (!this.dice.oneIn(3)) this.diskFull = false;
    if (this.dice.oneIn(4)) this.phone.set({ airplane: false });
    this.deal()();
  }

  end() {
    this.fuse = null;
    this.diskFull = false;
    this.phone.wire.mend();
    this.phone.set({ airplane: false });
  }

  private kill(name: string) {
    this.count(name);
    this.phone.kill();
  }

  private jumpClock(name: string, direction: number) {
    this.count(name);
    this.phone.clock.setting += direction * this.dice.pick(CLOCK_JUMPS_MS);
  }

  private breakCalls(dice: Dice) {
    const deal = dice.deck([...WIRE_FAULTS, ...Array(12).fill(undefined)]);
    this.phone.wire.faultFor = () => {
      const fault = deal();
      if (fault) this.count(fault);
      return fault;
    };
  }

  private breakWrites(device, method: string) {
    const write = device[method];
    device[method] = async (...values) => {
      if (this.diskFull && method !== 'multiRemove') {
        this.count('write to a full disk');
        this.failedWrites += 1;
        throw new Error('database or disk is full');
      }
      const when = this.fuse && this.fuse.writes-- === 0 && this.fuse.when;
      const written = when === 'before' || write(...values);
      if (when) this.kill(`kill ${when} a write`);
      await written;
    };
  }
}
