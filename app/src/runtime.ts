import type { Credentials } from '@landau/contract';
import type { AppConfig } from './config/app-config.interface';
import { ApiClient } from './core/api/api-client';
import type { Refusal } from './core/api/api-failure';
import type {
  BackgroundWork,
  Devices,
  Fix,
  NotificationTarget,
} from './core/devices';
import { Errand } from './core/errand';
import { storageFailureSet } from './core/health.slice';
import { Observable } from './core/observable';
import { Shelf, SHELVES } from './core/shelf';
import type { Shift } from './core/shift';
import { SyncLoop } from './core/sync/sync-loop';
import { carryOn, takeTurns } from './core/turns';
import type { Entrance } from './modules/account/entrance';
import { signInRepository } from './modules/account/repositories/sign-in.repository';
import { TokenVault } from './modules/account/services/token-vault.service';
import { UserTokens } from './modules/account/services/user-tokens.service';
import {
  accountSlice,
  type Account,
} from './modules/account/store/account.slice';
import { Tracker } from './modules/tracking/services/tracker.service';
import { openShift } from './store/open-shift';

const ACCOUNT = 'account';
const SIGNED_OUT = 'You were signed out. Sign in again to carry on';

export type Phase =
  | { name: 'starting' }
  /** The phone's storage could not be read. That is never taken for a sign-out. */
  | { name: 'unreadable' }
  | { name: 'signed-out'; notice: string | null }
  | { name: 'signed-in'; shift: Shift };

export interface Runtime extends BackgroundWork {
  devices: Devices;
  phase: Observable<Phase>;
  entrance: Entrance;
  /** The last notification tapped, until a signed-in navigator takes it. */
  tapped: Observable<NotificationTarget | null>;
  /** Settles once the launch is over, and tries again after a failed one. */
  ready(): Promise<void>;
}

/** The whole app but its screens. Background tasks use it with no React tree. */
export function createRuntime(devices: Devices, config: AppConfig): Runtime {
  const client = new ApiClient(config.serverUrl, devices.network);
  const repository = signInRepository(client);
  const vault = new TokenVault(devices.keystore, repository);
  const phone = new Shelf(devices.storage, SHELVES.phone);
  const phase = new Observable<Phase>({ name: 'starting' });
  const tapped = new Observable<NotificationTarget | null>(null);
  const inTurn = takeTurns();

  const currentShift = (): Shift | null => {
    const now = phase.get();
    return now.name === 'signed-in' ? now.shift : null;
  };

  const revocation = new Errand(devices.clock, async () => {
    const leftover = await inTurn(async () =>
      phase.get().name === 'signed-out' ? vault.read() : null,
    );
    if (leftover) await vault.revoke(leftover);
  });

  async function enter(account: Account): Promise<void> {
    const tokens = new UserTokens(
      account.user.id,
      vault,
      repository,
      devices.clock,
    );
    const shift: Shift = await openShift({
      account,
      devices,
      config,
      client,
      tokens,
      signOut: reason => whileCurrent(shift, () => leave(shift, reason)),
    });
    shift.watch(accountSlice.selectSlice, changed => {
      whileCurrent(shift, () => phone.write(ACCOUNT, changed)).catch(() =>
        shift.dispatch(storageFailureSet(true)),
      );
    });
    phase.set({ name: 'signed-in', shift });
  }

  function whileCurrent(
    shift: Shift,
    task: () => Promise<void>,
  ): Promise<void> {
    return inTurn(async () => (currentShift() === shift ? task() : undefined));
  }

  async function leave(shift: Shift, reason?: Refusal): Promise<void> {
    await phone.remove([ACCOUNT]).catch(reason && carryOn);
    shift.end();
    await shift.errandsSettled();
    await rest(reason?.code === 'not_signed_in' ? SIGNED_OUT : reason?.message);
  }

  /** Also run at launch, in case a sign-out was cut short. */
  async function rest(notice: string | null = null): Promise<void> {
    phase.set({ name: 'signed-out', notice });
    void revocation.run();
    await Promise.allSettled([
      devices.location.stop(),
      devices.notifications.removeAll(),
      new Shelf(devices.storage, SHELVES.cache).clear(),
    ]);
  }

  const ready = (): Promise<void> =>
    inTurn(async () => {
      if (phase.get().name.startsWith('signed')) return;
      try {
        const account = await phone.read<Account>(ACCOUNT);
        await (account ? enter(account) : rest());
      } catch {
        phase.set({ name: 'unreadable' });
      }
    });

  async function signIn(credentials: Credentials): Promise<void> {
    const { user, company, ...tokens } = await repository.signIn(credentials);
    await inTurn(async () => {
      if (currentShift()) return;
      await vault.begin({ ...tokens, userId: user.id });
      await phone.write(ACCOUNT, { user, company });
      await enter({ user, company });
    });
  }

  async function receiveFix(fix: Fix): Promise<void> {
    await ready();
    // The sign-out's own stop may have failed.
    if (phase.get().name === 'signed-out')
      await devices.location.stop().catch(carryOn);
    const shift = currentShift();
    if (!shift) return;
    await shift.service(Tracker).receive(fix);
    shift.service(SyncLoop).resumeIfDue();
    await shift.eachErrand(errand => errand.resumeIfDue());
  }

  async function catchUp(): Promise<void> {
    await ready();
    await (currentShift()?.service(SyncLoop).catchUp() ?? revocation.resume());
  }

  devices.location.onFix(fix => void receiveFix(fix));
  devices.connectivity.onChange(() => void revocation.resume());
  devices.notifications.onOpen(target => tapped.set(target));
  devices.pushChannel?.onOpen(alert => tapped.set(alert));
  void ready();

  return {
    devices,
    phase,
    tapped,
    entrance: { ...repository, signIn },
    ready,
    receiveFix,
    catchUp,
  };
}
