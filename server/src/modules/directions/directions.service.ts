import {
  dropoffPoint,
  nextTarget,
  pickupPoint,
  type Point,
  type RoutePreview,
  type RouteQuery,
} from '@landau/contract';
import type { Logger } from 'pino';
import { invalidField } from '../../core/http/api-error';
import type { TripEntity } from '../trips/trip.entity';
import { estimateDrive } from './drive-estimate';
import type { Router } from './router.interface';

export class DirectionsService {
  constructor(
    private readonly router: Router | null,
    private readonly logger: Logger,
  ) {}

  /** By road when the router answers, and otherwise an estimate that says so. */
  async measure(waypoints: Point[]): Promise<Omit<RoutePreview, 'target'>> {
    const byRoad = await this.router?.route(waypoints).catch((err: unknown) => {
      this.logger.warn({ err }, 'The router did not answer');
      return null;
    });
    const { distanceM, durationS, path } = byRoad ?? estimateDrive(waypoints);
    return {
      distanceM: Math.round(distanceM),
      durationS: Math.round(durationS),
      path,
      estimated: !byRoad,
    };
  }

  async preview(
    trip: TripEntity,
    { lat, lng, stop, ...query }: RouteQuery,
  ): Promise<RoutePreview> {
    const target =
      query.target ?? (stop === undefined ? nextTarget(trip.status) : 'stop');
    const destination = {
      pickup: pickupPoint(trip),
      dropoff: dropoffPoint(trip),
      stop: trip.stops[stop ?? 0],
    }[target];
    if (!destination) throw invalidField('stop', 'This trip has no such stop');
    const drive = await this.measure([
      { lat, lng },
      { lat: destination.lat, lng: destination.lng },
    ]);
    return { target, ...drive };
  }
}
