import * as z from 'zod';
import type { Router } from './router.interface';

const TIMEOUT_MS = 2000;
// Without a limit, OSRM moves a point that is off its map to the map's edge.
const SNAP_RADIUS_M = 1000;

const road = z.object({
  distance: z.number(),
  duration: z.number(),
  geometry: z.object({
    coordinates: z.array(z.tuple([z.number(), z.number()])),
  }),
});

const osrmReply = z.discriminatedUnion('code', [
  z.object({ code: z.literal('Ok'), routes: z.tuple([road], road) }),
  z.object({ code: z.enum(['NoRoute', 'NoSegment']) }),
]);

export const osrmRouter = (baseUrl: string): Router => ({
  async route(waypoints) {
    const points = waypoints
      .map(({ lat, lng }) => `${lng.toFixed(6)},${lat.toFixed(6)}`)
      .join(';');
    const radiuses = waypoints.map(() => SNAP_RADIUS_M).join(';');
    const response = await fetch(
      `${baseUrl}/route/v1/driving/${points}?overview=simplified&geometries=geojson&radiuses=${radiuses}`,
      { signal: AbortSignal.timeout(TIMEOUT_MS) },
    );
    const reply = osrmReply.parse(await response.json());
    if (reply.code !== 'Ok') return null;
    const [{ distance, duration, geometry }] = reply.routes;
    return {
      distanceM: distance,
      durationS: duration,
      path: geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
    };
  },
});
