import { isOutbound } from '@landau/contract';
import type { EntityManager } from 'typeorm';
import { ApiError } from '../../core/http/api-error';
import { raiseAlert } from '../alerts/alerts.service';
import { recordEvent } from '../events/events.service';
import { changeTrip } from '../trips/trip-change';
import type { TripEntity } from '../trips/trip.entity';
import { describeNews } from './flight-alert';
import type { Finding } from './flight-finder';
import { findNews, type Announced } from './flight-news';
import { FlightWatchEntity } from './flight-watch.entity';

export type WatchedTrip = TripEntity & {
  driverId: string;
  flightNumber: string;
  flightDate: string;
};

function glanceAt(outcome: Finding | ApiError, pickupAt: string): string {
  if (outcome instanceof ApiError) return outcome.code;
  const { flight } = outcome;
  return [
    flight.stale,
    flight.status,
    flight.tookOffAt,
    flight.actualArrival,
    flight.baggageBelt,
    isOutbound(flight, pickupAt) && [
      flight.estimatedDeparture,
      flight.departureGate,
    ],
  ].join();
}

async function tellNews(
  manager: EntityManager,
  trip: WatchedTrip,
  { flight }: Finding,
  last: Announced | null,
): Promise<Announced> {
  const { changes, announced } = findNews(
    last,
    flight,
    trip.pickupAt.toISOString(),
  );
  const [kind, ...others] = changes;
  if (!kind) return announced;
  const news = { type: 'flight_changed', tripId: trip.id } as const;
  await raiseAlert(manager, {
    ...news,
    ...describeNews([kind, ...others], flight, trip),
    userId: trip.driverId,
    preference: 'notifyFlightUpdates',
  });
  await recordEvent(
    manager,
    { id: trip.driverId, companyId: trip.companyId },
    { ...news, data: { kind, changes, flight } },
  );
  return announced;
}

/** Passes on what one look found. The trip must be locked, so that nothing is told twice. */
export async function announceFlight(
  manager: EntityManager,
  trip: WatchedTrip,
  outcome: Finding | ApiError,
): Promise<void> {
  // A new driver has heard nothing yet.
  const whose = { tripId: trip.id, assignment: trip.assignment };
  const glance = glanceAt(outcome, trip.pickupAt.toISOString());
  const last = (await manager.findOneBy(FlightWatchEntity, whose)) ?? {
    ...whose,
    legId: null,
    announced: null,
    fetchedAt: null,
    glance,
  };
  const watch = { ...last, glance };
  // A trip that arrives in the sync makes the phone look at its flight again.
  if (glance !== last.glance) await changeTrip(manager, trip);

  if (!(outcome instanceof ApiError) && !outcome.flight.stale) {
    const fetchedAt = new Date(outcome.flight.fetchedAt);
    if (last.fetchedAt && fetchedAt < last.fetchedAt) return;
    const heard = last.legId === outcome.legId ? last.announced : null;
    watch.announced = await tellNews(manager, trip, outcome, heard);
    watch.legId = outcome.legId;
    watch.fetchedAt = fetchedAt;
  }
  await manager.upsert(FlightWatchEntity, watch, ['tripId']);
}
