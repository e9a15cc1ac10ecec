import { routes } from '@landau/contract';
import type { AppConfig } from '../config/app-config.interface';
import type { ApiClient } from '../core/api/api-client';
import type { Refusal } from '../core/api/api-failure';
import { SignedInApi, type TokenSource } from '../core/api/signed-in-api';
import type { Devices } from '../core/devices';
import { selectOffline, storageFailureSet } from '../core/health.slice';
import { Locator } from '../core/locator';
import { UploadQueue } from '../core/queue/upload-queue';
import { Shelf, SHELVES } from '../core/shelf';
import { createShift, type ServiceClass, type Shift } from '../core/shift';
import { SyncLoop } from '../core/sync/sync-loop';
import { carryOn } from '../core/turns';
import type { Account } from '../modules/account/store/account.slice';
import { AlertChannel } from '../modules/alerts/services/alert-channel.service';
import { AlertTray } from '../modules/alerts/services/alert-tray.service';
import { PickupReminders } from '../modules/alerts/services/pickup-reminders.service';
import { LogoKeeper } from '../modules/greet-sign/services/logo-keeper.service';
import { Tracker } from '../modules/tracking/services/tracker.service';
import { TripLogService } from '../modules/trip-log/services/trip-log.service';
import { TripKeeper } from '../modules/trips/services/trip-keeper.service';
import { openStore } from './shift-store';

const RESTORED: ServiceClass<{ restore(): Promise<void> }>[] = [
  UploadQueue,
  TripKeeper,
  SyncLoop,
  Locator,
  Tracker,
];

const STARTED: ServiceClass<{ start(): void }>[] = [
  TripLogService,
  UploadQueue,
  SyncLoop,
  Tracker,
  AlertChannel,
  AlertTray,
  PickupReminders,
  LogoKeeper,
];

interface ShiftOptions {
  account: Account;
  devices: Devices;
  config: AppConfig;
  client: ApiClient;
  tokens: TokenSource;
  signOut(reason?: Refusal): Promise<void>;
}

/** Reads a user's work and cache from the phone and sets their services going. No call is awaited. */
export async function openShift({
  account,
  client,
  tokens,
  ...parts
}: ShiftOptions): Promise<Shift> {
  const userId = account.user.id;
  let ended = false;
  const shelf = (prefix: string): Shelf =>
    new Shelf(parts.devices.storage, `${prefix}${userId}/`, async write => {
      // A late write would bring back what the sign-out cleared, or what the next shift has sent.
      if (ended) throw new Error('The shift has ended');
      await write().catch((error: unknown) => {
        shift.dispatch(storageFailureSet(true));
        throw error;
      });
    });
  const cache = shelf(SHELVES.cache);
  const { store, persistor } = await openStore(account, cache);

  const api = new SignedInApi(client, tokens, {
    onSignedOut: reason => void parts.signOut(reason).catch(carryOn),
    onOutcome(route, answered) {
      const contradictsSync =
        route !== routes.sync && answered === shift.select(selectOffline);
      if (contradictsSync) void shift.service(SyncLoop).refresh();
    },
  });
  const shift = createShift({
    ...parts,
    userId,
    api,
    store,
    cache,
    work: shelf(SHELVES.work),
    flushCache: async () => void (await persistor.flush()),
  });
  shift.onEnd(() => {
    ended = true;
    api.close();
    persistor.pause();
  });
  shift.onEnd(parts.devices.presence.onChange(() => void shift.flushCache()));

  try {
    await Promise.all(RESTORED.map(kind => shift.service(kind).restore()));
  } catch (error) {
    shift.end();
    throw error;
  }
  for (const kind of STARTED) shift.service(kind).start();
  return shift;
}
