import type { Fix } from '../../../core/devices';
import type { Errand } from '../../../core/errand';
import { isSound, Locator } from '../../../core/locator';
import { selectQueue } from '../../../core/queue/queue.slice';
import { UploadQueue } from '../../../core/queue/upload-queue';
import type { Shift } from '../../../core/shift';
import { SyncLoop } from '../../../core/sync/sync-loop';
import { positionsCounted } from '../../../core/health.slice';
import { carryOn } from '../../../core/turns';
import { entryFor, selectCurrentTrip } from '../../trips/store/trips.selector';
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
  private readonly unsampled: Fix[] = [];
  private sampling: { tripId: string; sampler: FixSampler } | null = null;
  /** Unknown at launch, as the system may have restarted the GPS by itself. */
  private gpsOn: boolean | null = null;

  constructor(private readonly shift: Shift) {
    this.store = new TrackStore(shift.work, shift.devices.clock);
    const uploader = new TrackUploader(shift, this.store);
    this.upload = shift.errand(() =>
      uploader.send().finally(() => this.showCount()),
    );
    this.steerGps = shift.errand(() => this.switchGps());
  }

  restore(): Promise<void> {
    return this.store.restore();
  }

  start(): void {
    const { shift } = this;
    shift.watch(selectTrackedId, () => void this.steerGps.run());
    shift.watch(selectQueue, () => {
      void this.record();
      void this.upload.runUnlessBackingOff();
    });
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
    if (!isSound(fix)) return;
    this.shift.service(Locator).note(fix);
    this.unsampled.push(fix);
    await this.record();
  }

  /** Stores nothing while the start can be undone: dispatch would have no claim on it. */
  private async record(): Promise<void> {
    const trip = this.shift.select(selectCurrentTrip);
    const start = trip && entryFor(trip, 'en_route')?.unsent;
    if (start && this.shift.service(UploadQueue).isHeld(start)) return;
    const fixes = this.unsampled.splice(0);
    if (!trip) return;
    if (this.sampling?.tripId !== trip.id)
      this.sampling = { tripId: trip.id, sampler: new FixSampler() };
    const { sampler } = this.sampling;
    const kept = fixes.flatMap(fix => sampler.take(fix));
    if (kept.length === 0) return;
    await Promise.all(
      kept.map(fix => this.store.append(trip.id, fix).catch(carryOn)),
    );
    void this.upload.runUnlessBackingOff().then(() => this.showCount());
  }

  private showCount(): void {
    this.shift.dispatch(positionsCounted(this.store.count));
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
