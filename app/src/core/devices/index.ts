import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Fix, LocationSource } from './location.interface';
import type {
  Photos,
  RouteMapProps,
  SignaturePadProps,
} from './media.interface';
import type { Notifications, PushChannel } from './notifications.interface';
import type { Permissions } from './permissions.interface';
import type {
  AppPresence,
  Clipboard,
  Clock,
  Connectivity,
  Display,
  Keystore,
  KeyValueStorage,
  Links,
  Locale,
} from './system.interface';

export type * from './location.interface';
export type * from './media.interface';
export type * from './notifications.interface';
export type * from './permissions.interface';
export type * from './system.interface';

/** All that the app needs of a phone. An entry point hands it in. */
export interface Devices {
  platform: 'ios' | 'android';
  storage: KeyValueStorage;
  keystore: Keystore;
  connectivity: Connectivity;
  /** Carries every request. By default, axios uses the system's own. */
  network?: AxiosAdapter;
  presence: AppPresence;
  clock: Clock;
  locale: Locale;
  location: LocationSource;
  permissions: Permissions;
  notifications: Notifications;
  pushChannel?: PushChannel;
  links: Links;
  clipboard: Clipboard;
  photos: Photos;
  display: Display;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Null when the build has no Maps key. */
  RouteMap: ComponentType<RouteMapProps> | null;
}

/** What the system's background tasks call. Each settles, without rejecting, when its work is done. */
export interface BackgroundWork {
  receiveFix(fix: Fix): Promise<void>;
  /** Starts the runtime if need be, syncs once and sends what waits. */
  catchUp(): Promise<void>;
}
