import type { Clock, Fix, LocationSource } from '../../../app/src/core/devices';
import { Observable } from '../../../app/src/core/observable';
import { GARAGE } from '../../sample/places';
import type { Conditions } from '../conditions';
import { Listeners } from './listeners';

const ACCURACY_M = { good: 6, poor: 240 };

export class StandInGps implements LocationSource {
  private readonly listeners = new Listeners<Fix>();
  readonly tracking = new Observable(false);
  readonly onFix = this.listeners.add;
  car: Omit<Fix, 'accuracyM' | 'atMs'> = {
    ...GARAGE,
    speedMps: 0,
    heading: null,
  };

  constructor(
    private readonly conditions: Observable<Conditions>,
    private readonly clock: Clock,
  ) {}

  async start(): Promise<void> {
    this.tracking.set(true);
  }

  async stop(): Promise<void> {
    this.tracking.set(false);
  }

  async requestFix(): Promise<Fix | null> {
    const { gpsLatencyMs } = this.conditions.get();
    if (gpsLatencyMs > 0)
      await new Promise<void>(resolve =>
        this.clock.after(gpsLatencyMs, resolve),
      );
    return this.read();
  }

  /** Delivers one fix of where the car is, if the app is tracking and one can be had. */
  emit(): void {
    const fix = this.tracking.get() && this.read();
    if (fix) this.listeners.tell(fix);
  }

  private read(): Fix | null {
    const { gps, grant, inFront, servicesOn } = this.conditions.get();
    const allowed = grant === 'always' || (grant === 'foreground' && inFront);
    if (gps === 'none' || !allowed || !servicesOn) return null;
    return { ...this.car, accuracyM: ACCURACY_M[gps], atMs: this.clock.now() };
  }
}
