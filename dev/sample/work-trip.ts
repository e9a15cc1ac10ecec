import {
  dropoffPoint,
  pickupPoint,
  routes,
  STAGES,
  statusAfter,
  type Point,
  type Trip,
  type TripStatus,
} from '@landau/contract';
import { randomUUID } from 'node:crypto';
import type { ApiCaller } from '../api-caller';
import { GARAGE } from './places';
import { drawSignature } from './signature';

/** Takes an offered trip to a status through the driver's own API, as their phone would have. */
export async function workTrip(
  driver: ApiCaller,
  trip: Trip,
  status: TripStatus,
): Promise<void> {
  const params = { id: trip.id };
  if (status === 'offered') return;
  if (status === 'declined') {
    await driver(routes.declineTrip, {
      params,
      body: { reason: 'Vehicle in service' },
    });
    return;
  }
  await driver(routes.acceptTrip, { params });

  const moments: [minutesFromPickup: number, Point][] = [
    [-45, GARAGE],
    [-8, pickupPoint(trip)],
    [6, pickupPoint(trip)],
    [6 + trip.durationS / 60, dropoffPoint(trip)],
  ];
  const reached = STAGES.findIndex(stage => statusAfter(stage) === status);
  for (const [index, stage] of STAGES.slice(0, reached + 1).entries()) {
    const [minutes = 0, place] = moments[index] ?? [];
    const signature =
      stage === 'dropped_off'
        ? {
            id: randomUUID(),
            signerName: trip.passengerName,
            imageBase64: await drawSignature(),
          }
        : null;
    const recordedAt = new Date(
      Date.parse(trip.pickupAt) + minutes * 60_000,
    ).toISOString();
    await driver(routes.logStage, {
      params,
      body: {
        id: randomUUID(),
        stage,
        recordedAt,
        ...place,
        accuracyM: 6 + index * 2,
        signature,
      },
    });
  }
}

/** Posts the track that a completed trip would have left. */
export async function layTrack(driver: ApiCaller, trip: Trip): Promise<void> {
  const { path } = await driver(routes.previewRoute, {
    params: { id: trip.id },
    query: pickupPoint(trip),
  });
  const boardedAtMs = Date.parse(trip.pickupAt) + 6 * 60_000;
  const positions = path.map((point, index) => ({
    ...point,
    tripId: trip.id,
    recordedAt: new Date(
      boardedAtMs + (trip.durationS * 1000 * index) / path.length,
    ).toISOString(),
  }));
  await driver(routes.postPositions, { body: { positions } });
}
