import * as z from 'zod';
import { choice, inQuery, latitude, longitude, whole } from './primitives';

export const MAX_STOPS = 20;
const ROUTE_TARGETS = ['pickup', 'dropoff', 'stop'] as const;

export const routeQuery = z.object({
  lat: inQuery(latitude),
  lng: inQuery(longitude),
  target: choice(ROUTE_TARGETS)
    .optional()
    .describe(
      'By default the pickup until the passenger is on board, then the drop-off',
    ),
  stop: inQuery(whole(0, MAX_STOPS - 1))
    .optional()
    .describe('Which stop, counted from 0'),
});
export type RouteQuery = z.output<typeof routeQuery>;

export const routePreview = z.object({
  target: z.enum(ROUTE_TARGETS),
  distanceM: z.number(),
  durationS: z.number(),
  path: z.array(z.object({ lat: z.number(), lng: z.number() })),
  estimated: z.boolean().describe('From distance alone, with no road data'),
});
export type RoutePreview = z.infer<typeof routePreview>;
