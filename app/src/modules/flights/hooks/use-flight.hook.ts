import type { Booking, Flight } from '@landau/contract';
import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useShift } from '../../../shared/hooks';
import { flightsRepository } from '../repositories/flights.repository';
import {
  flightReceived,
  selectFlight,
  selectLastFlightAlertId,
} from '../store/flights.slice';

export const REFRESH_MIN = 5;

export interface LiveFlight {
  /** The last result, which outlives a failure and a restart. */
  flight: Flight | undefined;
  error: Error | null;
  /** The latest refresh failed, on the way to our server or at the provider. */
  unavailable: boolean;
  refreshing: boolean;
  refresh(): void;
}

/** Refetches on foregrounding, on a flight alert and on a trip change. With `polling`, also every `REFRESH_MIN` minutes. */
export function useFlight(
  trip: Booking,
  { polling }: { polling: boolean },
): LiveFlight {
  const { api, dispatch, devices } = useShift();
  const flight = useSelector(selectFlight(trip));
  const lastAlertId = useSelector(selectLastFlightAlertId);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['flight', trip.id, trip.updatedAt, lastAlertId],
    async queryFn() {
      const latest = await flightsRepository(api).ofTrip(trip);
      dispatch(flightReceived({ trip, flight: latest }));
      return null;
    },
    // Tracking keeps an iPhone's timers running behind other apps, and look-ups are billed.
    refetchInterval: () =>
      polling && devices.presence.isInFront() && REFRESH_MIN * 60_000,
    gcTime: 0,
  });
  return {
    flight,
    error,
    unavailable: error !== null || flight?.stale === true,
    refreshing: isFetching,
    refresh: () => void refetch(),
  };
}
