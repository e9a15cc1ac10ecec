import type { Point } from '@landau/contract';
import type { Shift } from '../../../core/shift';
import { carryOn } from '../../../core/turns';
import { MAP_APPS, type MapApp } from '../map-apps';

const LAST_USED = 'map-app';

/** Hands the drive over to a map app. It needs no signal, fix or working storage. */
export class Guidance {
  constructor(private readonly shift: Shift) {}

  /** Those on this phone, with the one used last in front. */
  async apps(): Promise<MapApp[]> {
    const { platform, links } = this.shift.devices;
    const lastUsed = await this.shift.work
      .read<MapApp['id']>(LAST_USED)
      .catch(carryOn);
    const apps: MapApp[] = [];
    for (const app of MAP_APPS[platform]) {
      if (app.probe && !(await links.canOpen(app.probe))) continue;
      if (app.id === lastUsed) apps.unshift(app);
      else apps.push(app);
    }
    return apps;
  }

  /** False when the app did not open. */
  async start(app: MapApp, target: Point): Promise<boolean> {
    // First, as the system may suspend Landau once the other app is in front.
    await this.shift.work.write(LAST_USED, app.id).catch(carryOn);
    return this.shift.devices.links.open(app.linkTo(target));
  }
}
