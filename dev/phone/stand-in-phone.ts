import type { AxiosAdapter } from 'axios';
import type {
  Devices,
  Permissions,
  Unsubscribe,
} from '../../app/src/core/devices';
import { Observable } from '../../app/src/core/observable';
import { USUAL_CONDITIONS, type Conditions } from './conditions';
import { StandInGps } from './devices/gps';
import { radio } from './devices/radio';
import { keystoreOn, storageOn, type Disk } from './devices/storage';
import { StandInTray } from './devices/tray';

export interface PhoneParts extends Pick<
  Devices,
  'clock' | 'photos' | 'SignaturePad' | 'RouteMap'
> {
  disk: Disk;
  network: AxiosAdapter;
  conditions?: Partial<Conditions>;
}

/** A phone with no hardware, for a browser or for Node. It holds none of the app's rules. */
export class StandInPhone {
  readonly conditions: Observable<Conditions>;
  readonly gps: StandInGps;
  readonly tray: StandInTray;
  /** Every link that the app opened, oldest first. Settings pages read `settings:<page>`. */
  readonly opened = new Observable<string[]>([]);
  readonly copied = new Observable('');
  readonly awake = new Observable(false);
  readonly devices: Devices;

  constructor({ disk, network, conditions, ...parts }: PhoneParts) {
    this.conditions = new Observable({ ...USUAL_CONDITIONS, ...conditions });
    this.gps = new StandInGps(this.conditions, parts.clock);
    this.tray = new StandInTray(this.conditions, parts.clock);
    const now = this.conditions.get;
    this.devices = {
      ...parts,
      platform: now().platform,
      storage: storageOn(disk),
      keystore: keystoreOn(disk),
      network: radio(this.conditions, network),
      connectivity: {
        onChange: listener =>
          this.onFlip('airplane', airplane => listener(!airplane)),
      },
      presence: {
        isInFront: () => now().inFront,
        onChange: listener => this.onFlip('inFront', listener),
      },
      locale: {
        habits: now,
        utcOffsetMin: atMs => -new Date(atMs).getTimezoneOffset(),
      },
      location: this.gps,
      notifications: this.tray,
      permissions: this.permissions(),
      links: {
        canOpen: async url => this.canOpen(url),
        open: async url => this.open(url),
      },
      clipboard: { copy: text => this.copied.set(text) },
      photos: {
        pickSquare: async (source, sizePx) =>
          now().photosAllowed
            ? parts.photos.pickSquare(source, sizePx)
            : { outcome: 'denied' },
      },
      display: {
        keepAwake: () => {
          this.awake.set(true);
          return () => this.awake.set(false);
        },
      },
    };
  }

  set(changes: Partial<Conditions>): void {
    this.conditions.set({ ...this.conditions.get(), ...changes });
  }

  /** As on a real phone, the app is left for Settings and comes back to find the change. */
  changeInSettings(changes: Partial<Conditions>): void {
    const { inFront } = this.conditions.get();
    this.set({ ...changes, inFront: false });
    this.set({ inFront });
  }

  private onFlip(
    name: 'airplane' | 'inFront',
    listener: (value: boolean) => void,
  ): Unsubscribe {
    let last = this.conditions.get()[name];
    return this.conditions.subscribe(() => {
      if (this.conditions.get()[name] !== last) listener((last = !last));
    });
  }

  private canOpen(url: string): boolean {
    return this.conditions.get().canText || !/^(sms|tel):/.test(url);
  }

  private open(url: string): boolean {
    if (this.canOpen(url)) this.opened.set([...this.opened.get(), url]);
    return this.canOpen(url);
  }

  /** Its owner says yes to every prompt. */
  private permissions(): Permissions {
    const now = this.conditions.get;
    return {
      readLocation: async () => ({ ...now() }),
      readNotifications: async () => now().notifications,
      canScheduleExactAlarms: async () => now().exactAlarms,
      requestLocation: async () => {
        if (now().grant === 'askable') this.set({ grant: 'always' });
      },
      requestNotifications: async () => {
        if (now().notifications === 'askable')
          this.set({ notifications: 'granted' });
        return now().notifications;
      },
      openSettings: async page => void this.open(`settings:${page}`),
    };
  }
}
