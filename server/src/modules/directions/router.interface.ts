import type { Point, RoutePreview } from '@landau/contract';

export type Drive = Pick<RoutePreview, 'distanceM' | 'durationS' | 'path'>;

export interface Router {
  /** Null when no road joins the points. Rejects when the service fails. */
  route(waypoints: Point[]): Promise<Drive | null>;
}
