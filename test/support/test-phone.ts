import axios from 'axios';
import type { Devices } from '../../app/src/core/devices';
import { createRuntime, type Runtime } from '../../app/src/runtime';
import { StandInPhone, type PhoneParts } from '../../dev/phone/stand-in-phone';
import { ManualClock } from './manual-clock';

const never = () => new Promise(() => undefined);

/** Once the process is dead, no call of its starts or finishes, and no listener of its hears. */
function mortal(devices: Devices, life: AbortSignal): Devices {
  const ifAlive =
    act =>
    (...args) =>
      life.aborted ? never() : act(...args);
  const guard = (act, owner?) =>
    ifAlive((...args) => {
      const result = act.apply(
        owner,
        args.map(arg => (typeof arg === 'function' ? ifAlive(arg) : arg)),
      );
      return result?.then ? result.finally(ifAlive(() => undefined)) : result;
    });
  const guarded = [
    'storage',
    'keystore',
    'location',
    'notifications',
    'permissions',
    'connectivity',
  ].map(name => [
    name,
    new Proxy(devices[name], {
      get: (device, method) => guard(device[method], device),
    }),
  ]);
  const { clock, presence, network } = devices;
  return {
    ...devices,
    ...Object.fromEntries(guarded),
    clock: {
      now: clock.now,
      after: (ms, task) => clock.after(ms, ifAlive(task)),
    },
    presence: {
      ...presence,
      onChange: listener => presence.onChange(ifAlive(listener)),
    },
    network: guard(network),
  };
}

/** The app's real runtime on a stand-in phone, with no screens. */
export class TestPhone extends StandInPhone {
  private life = new AbortController();
  readonly disk: Record<string, string>;
  readonly clock: ManualClock;
  readonly serverUrl: string;
  runtime: Runtime;

  constructor(serverUrl: string, parts: Partial<PhoneParts> = {}) {
    const [disk, clock] = [parts.disk ?? {}, new ManualClock()];
    super({
      disk,
      clock,
      network: parts.network ?? axios.getAdapter('http'),
      photos: { pickSquare: async () => ({ outcome: 'cancelled' }) },
      SignaturePad: () => null,
      RouteMap: null,
      ...parts,
    });
    this.disk = disk;
    this.clock = clock;
    this.serverUrl = serverUrl;
    this.runtime = this.startRuntime();
  }

  get shift() {
    const phase = this.runtime.phase.get();
    if (phase.name !== 'signed-in') throw new Error(`The app is ${phase.name}`);
    return phase.shift;
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.runtime.entrance.signIn({ email, password });
    await this.runtime.catchUp();
  }

  get isAlive() {
    return !this.life.signal.aborted;
  }

  kill() {
    this.life.abort();
  }

  /** Waits for the app's work, which never settles if the app is killed first. */
  unlessKilled<Result>(work: Promise<Result>) {
    const { signal } = this.life;
    return new Promise<Result | 'killed'>((resolve, reject) => {
      const giveUp = () => resolve('killed');
      if (signal.aborted) giveUp();
      signal.addEventListener('abort', giveUp);
      work
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', giveUp));
    });
  }

  async relaunch() {
    this.kill();
    this.life = new AbortController();
    this.runtime = this.startRuntime();
    await this.unlessKilled(this.runtime.ready());
  }

  private startRuntime() {
    return createRuntime(mortal(this.devices, this.life.signal), {
      serverUrl: this.serverUrl,
      version: '1.0.0',
    });
  }
}
