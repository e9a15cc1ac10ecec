import { awaitsPassenger } from '@landau/contract';
import type { DataSource, EntityManager } from 'typeorm';
import { FOR_CHANGE } from '../../core/database/locks';
import { isSame } from '../../core/equality';
import { ApiError } from '../../core/http/api-error';
import { defineJob } from '../../core/jobs';
import { fromNow, MINUTE_MS, SECOND_MS } from '../../core/time';
import type { TripObserver } from '../trips/trip-change';
import { TripEntity } from '../trips/trip.entity';
import { announceFlight, type WatchedTrip } from './flight-announcer';
import type { Finding, FlightFinder } from './flight-finder';
import { FlightWatchEntity } from './flight-watch.entity';
import type { Pickup } from './leg-choice';
import {
  isPastWatching,
  PATIENT_PACE_MS,
  pauseMs,
  QUICKEST_PACE_MS,
  WATCH_LEAD_MS,
} from './watch-pace';

const UNLISTED_PACE_MS = 30 * MINUTE_MS;

// A slow provider must leave workers free for mail and payments.
const MAX_CONCURRENT_LOOKUPS = 3;
const THROTTLE_DELAY_MS = 3 * SECOND_MS;

export const watchJob = defineJob<{ tripId: string }>('watch_flight');

const jobKey = (tripId: string): string => `flight ${tripId}`;

/** A trip has one look waiting at most. With no time, it is due now. */
export const bookLook = (
  manager: EntityManager,
  tripId: string,
  runAt?: Date,
): Promise<void> =>
  watchJob.add(manager, { tripId }, { runAt, key: jobKey(tripId) });

const isWatched = (trip: TripEntity | null): trip is WatchedTrip =>
  Boolean(
    trip?.driverId &&
    trip.flightNumber &&
    trip.flightDate &&
    awaitsPassenger(trip.status),
  );

export const watchFlight: TripObserver = async (manager, trip) => {
  if (isWatched(trip)) await bookLook(manager, trip.id);
};

export async function pickupOf(
  manager: EntityManager,
  { id, pickupAt, pickupUtcOffsetMin }: TripEntity,
): Promise<Pickup> {
  const watch = await manager.findOneBy(FlightWatchEntity, { tripId: id });
  return {
    pickupAt: pickupAt.toISOString(),
    pickupUtcOffsetMin,
    legId: watch?.legId ?? null,
  };
}

const subjectOf = (trip: WatchedTrip) => ({
  carrier: trip.flightCarrier,
  number: trip.flightNumber,
  date: trip.flightDate,
  pickupAt: trip.pickupAt.toISOString(),
});

/** Null ends the watch, until the platform changes the trip. */
function nextLookAt(
  outcome: Finding | ApiError,
  pickupAt: string,
): Date | null {
  const [flight, refusal] =
    outcome instanceof ApiError ? [null, outcome] : [outcome.flight, null];
  if (
    refusal?.code === 'invalid' ||
    isPastWatching(flight, pickupAt, Date.now())
  )
    return null;
  if (flight && !flight.stale) {
    // Counted from the fetch, so that all trips on one flight fall into step and share each call.
    const fetchedAtMs = Date.parse(flight.fetchedAt);
    const dueAtMs = fetchedAtMs + pauseMs(flight, pickupAt, fetchedAtMs);
    return new Date(Math.max(dueAtMs, Date.now() + SECOND_MS));
  }
  const usualMs = pauseMs(flight, pickupAt, Date.now());
  return fromNow(
    refusal?.status === 404
      ? Math.max(usualMs, UNLISTED_PACE_MS)
      : Math.min(usualMs, PATIENT_PACE_MS),
  );
}

/** Follows the flight of an accepted trip, one look at a time, until the passenger boards. */
export class FlightWatcher {
  private activeLookupCount = 0;

  constructor(
    private readonly db: DataSource,
    private readonly finder: FlightFinder,
  ) {}

  async look(tripId: string): Promise<void> {
    const trip = await this.whileWatched(tripId, async (manager, locked) => {
      const startsAt = new Date(locked.pickupAt.getTime() - WATCH_LEAD_MS);
      const hasStarted = startsAt <= new Date();
      // Booked before the provider is called, so that a crash during the call leaves a next look.
      await bookLook(
        manager,
        tripId,
        hasStarted ? fromNow(QUICKEST_PACE_MS) : startsAt,
      );
      return hasStarted ? locked : null;
    });
    if (!trip) return;
    if (this.activeLookupCount >= MAX_CONCURRENT_LOOKUPS)
      return bookLook(this.db.manager, tripId, fromNow(THROTTLE_DELAY_MS));

    const outcome = await this.find(trip);
    await this.whileWatched(tripId, async (manager, locked) => {
      // A change during the call has booked a look of its own.
      if (!isSame(subjectOf(locked), subjectOf(trip))) return;
      const runAt = nextLookAt(outcome, subjectOf(trip).pickupAt);
      await (runAt
        ? bookLook(manager, tripId, runAt)
        : manager.query('SELECT FROM graphile_worker.remove_job($1)', [
            jobKey(tripId),
          ]));
      await announceFlight(manager, locked, outcome);
    });
  }

  private async find(trip: WatchedTrip): Promise<Finding | ApiError> {
    const { pickupAt, ...flight } = subjectOf(trip);
    this.activeLookupCount += 1;
    try {
      return await this.finder.find({
        ...flight,
        pickup: await pickupOf(this.db.manager, trip),
        freshForMs: (leg, fetchedAtMs) => pauseMs(leg, pickupAt, fetchedAtMs),
      });
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    } finally {
      this.activeLookupCount -= 1;
    }
  }

  private whileWatched<Result>(
    id: string,
    work: (manager: EntityManager, trip: WatchedTrip) => Promise<Result>,
  ): Promise<Result | null> {
    return this.db.transaction(async manager => {
      const trip = await manager.findOne(TripEntity, {
        where: { id },
        lock: FOR_CHANGE,
      });
      return isWatched(trip) ? work(manager, trip) : null;
    });
  }
}

export async function pruneWatches(db: DataSource): Promise<void> {
  await db.query(
    `DELETE FROM flight_watches USING trips
     WHERE trips.id = "tripId" AND trips."finishedAt" IS NOT NULL`,
  );
}
