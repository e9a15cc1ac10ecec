import { latitude, longitude, type Point } from '@landau/contract';
import express from 'express';
import { drawStreets, type StreetDrawing } from '../streets/street-drawing';
import { StreetRouter } from '../streets/street-router';
import { serveOnLoopback, type LocalService } from './loopback';

function readPoint(pair: string): Point | null {
  const [lng = NaN, lat = NaN] = pair.split(',').map(Number);
  const isOnEarth =
    latitude.safeParse(lat).success && longitude.safeParse(lng).success;
  return isOnEarth ? { lat, lng } : null;
}

function routeReply(
  router: StreetRouter,
  coordinates: string,
  radiuses: string,
): { code: string; routes?: object[] } {
  const points = coordinates.split(';').map(readPoint);
  if (points.length < 2 || !points.every(point => point !== null))
    return { code: 'InvalidQuery' };

  const limits = radiuses.split(';');
  const waypoints = points.map((point, index) =>
    router.snap(point, Number(limits[index]) || Infinity),
  );
  if (!waypoints.every(waypoint => waypoint !== null))
    return { code: 'NoSegment' };

  const { distanceM, durationS, path } = router.drive(waypoints);
  const geometry = {
    type: 'LineString',
    coordinates: path.map(({ lat, lng }) => [
      Number(lng.toFixed(6)),
      Number(lat.toFixed(6)),
    ]),
  };
  return {
    code: 'Ok',
    routes: [{ distance: distanceM, duration: durationS, geometry }],
  };
}

/** Speaks OSRM's route service over Chicago's streets, and gives the stand-in map its drawing of them. */
export function startRoadService(): Promise<LocalService> {
  // Built before the first call, which would otherwise spend the adapter's timeout on it.
  const router = new StreetRouter();
  let drawing: StreetDrawing | undefined;
  return serveOnLoopback(
    express()
      .get('/route/v1/driving/:coordinates', ({ params, query }, response) => {
        const reply = routeReply(
          router,
          params.coordinates,
          String(query.radiuses ?? ''),
        );
        response.status(reply.code === 'Ok' ? 200 : 400).json(reply);
      })
      .get('/drawing', (_, response) =>
        response.json((drawing ??= drawStreets())),
      ),
  );
}
