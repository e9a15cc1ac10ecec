import type { Point, RoutePreview } from '@landau/contract';
import { useQuery } from '@tanstack/react-query';
import { NoAnswer } from '../../../core/api/api-failure';
import { Locator } from '../../../core/locator';
import { useFormat, useService, useShift } from '../../../shared/hooks';
import type { Place } from '../../trips/places';
import { directionsRepository } from '../repositories/directions.repository';

const REFRESH_MS = 30_000;
const TRUE_FOR_MS = 90_000;

export interface TimedRoute extends RoutePreview {
  from: Point;
  leaveAtMs: number;
  arriveAtMs: number;
}

export type DriveObstacle = 'noFix' | 'offline' | 'refused';

/** With neither a route nor an obstacle, it is still being worked out. */
export interface Drive {
  car: Point | null;
  route: TimedRoute | null;
  obstacle: DriveObstacle | null;
  retry(): void;
}

/** The way from the car to a place, kept up to date. An old fix or an old answer gives no ETA. */
export function useDrive(tripId: string, place: Place, wanted = true): Drive {
  const { api, devices } = useShift();
  const locator = useService(Locator);
  const { nowMs } = useFormat();

  async function measure(): Promise<TimedRoute | null> {
    const known = locator.lastKnown();
    const { fix, fresh } = known.fresh ? known : await locator.locate();
    if (!fix || !fresh) return null;
    const leaveAtMs = devices.clock.now();
    const route = await directionsRepository(api).preview(
      tripId,
      fix,
      place.key,
    );
    const arriveAtMs = leaveAtMs + route.durationS * 1000;
    return { ...route, from: fix, leaveAtMs, arriveAtMs };
  }

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['drive', tripId, place.key, place.lat, place.lng],
    queryFn: measure,
    enabled: wanted,
    refetchInterval: () => devices.presence.isInFront() && REFRESH_MS,
    gcTime: 0,
  });

  const route = data && nowMs - data.leaveAtMs < TRUE_FOR_MS ? data : null;
  const failure = error instanceof NoAnswer ? 'offline' : error && 'refused';
  const { fix, fresh } = locator.lastKnown();
  return {
    car: route?.from ?? (fresh ? fix : null),
    route,
    obstacle: route || isFetching ? null : (failure ?? 'noFix'),
    retry: () => void refetch(),
  };
}
