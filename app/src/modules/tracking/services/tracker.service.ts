import type { Fix } from '../../../core/devices';
import type { Errand } from '../../../core/errand';
import { Locator } from '../../../core/locator';
import { selectQueue } from '../../../core/queue/queue.slice';
import type { Shift } from '../../../core/shift';
import { SyncLoop } from '../../../core/sync/sync-loop';
import { positionsCounted } from '../../../core/health.slice';
import { carryOn } from '../../../core/turns';
import { selectCurrentTrip } from '../../trips/store/trips.selector';
import { mayLocate } from '../location-problems';
import { locationAccessRead } from '../store/location-access.slice';
import { FixSampler } from './fix-sampler';
import { TrackStore } from './track-store';
import { TrackUploader } from './track-uploader';

const selectTrackedId = (
  state: Parameters<typeof selectCurrentTrip>[0],
): string | undefined => selectCurrentTrip(state)?.id;

/** Follows the trips' state: the GPS runs while one is running, and at no other time. */
export class Tracker {
  private readonly store: TrackStore;
  private readonly upload: Errand;
  private readonly steerGps: Errand;
  private sampler = new FixSampler();
  /** Unknown at launch, as the system may have restarted the GPS by itself. */
  private gpsOn: boolean | null = null;

  constructor(private readonly shift: Shift) {
    this.store = new TrackStore(shift.work, shift.devices.clock);
    const uploader = new TrackUploader(shift, this.store);
    this.upload = shift.errand(() =>
      uploader
        .send()
        .finally(() => shift.dispatch(positionsCounted(this.store.count))),
    );
    this.steerGps = shift.errand(() => this.switchGps());
  }

  restore(): Promise<void> {
    return this.store.restore();
  }

  start(): void {
    const { shift } = this;
    shift.watch(selectTrackedId, () => {
      this.sampler = new FixSampler();
      void this.steerGps.run();
    });
    shift.watch(selectQueue, () => void this.upload.runUnlessBackingOff());
    // The driver may be back from Settings.
    shift.onEnd(
      shift.devices.presence.onChange(() => void this.steerGps.run()),
    );
    void this.steerGps.run();
    void this.upload.run();
  }

  async askForLocation(): Promise<void> {
    await this.shift.devices.permissions.requestLocation();
    await this.steerGps.run();
  }

  /** Settles once the fix is stored. */
  async receive(fix: Fix): Promise<void> {
    this.shift.service(Locator).note(fix);
    const trip = this.shift.select(selectCurrentTrip);
    const kept = trip ? this.sampler.take(fix) : [];
    if (!trip || kept.length === 0) return;
    const tracked = { tripId: trip.id, assignment: trip.assignment };
    await Promise.all(
      kept.map(position => this.store.append(tracked, position).catch(carryOn)),
    );
    void this.upload.runUnlessBackingOff();
  }

  private async switchGps(): Promise<void> {
    const { location, permissions } = this.shift.devices;
    const access = await permissions.readLocation();
    this.shift.dispatch(locationAccessRead(access));

    const running = this.shift.select(selectTrackedId) !== undefined;
    this.shift.service(SyncLoop).listenBehind(running);
    const wanted = running && mayLocate(access);
    if (wanted === this.gpsOn) return;
    this.gpsOn = null;
    await (wanted ? location.start() : location.stop());
    this.gpsOn = wanted;
  }
}
