import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  groupByDay,
  type DayGroup,
} from '../../../../shared/format/day-groups';
import type { Format } from '../../../../shared/format/format';
import { useService } from '../../../../shared/hooks';
import { TripHistory } from '../../../trips/services/trip-history.service';
import type { TripView } from '../../../trips/store/trip-view';
import {
  selectCurrentTrip,
  selectPast,
  selectTrip,
  selectUpcoming,
  type TripsState,
} from '../../../trips/store/trips.selector';
import { tripTime } from '../../../trips/trip-text';

// A trip further off gets no start button on the list, where a stray tap could reach it.
const FEATURED_WITHIN_MS = 12 * 3_600_000;

function useFeaturedTripId(nowMs: number): string | undefined {
  const isNear = (trip: TripView): boolean =>
    Math.abs(Date.parse(trip.pickupAt) - nowMs) < FEATURED_WITHIN_MS;
  return useSelector(
    (state: TripsState) =>
      (selectCurrentTrip(state) ?? selectUpcoming(state).find(isNear))?.id,
  );
}

/** Returns only the featured trip's id, so that logging its stages does not re-render the list. */
export function useUpcoming(format: Format): {
  featuredTripId?: string;
  days: DayGroup<TripView>[];
} {
  const featuredTripId = useFeaturedTripId(format.nowMs);
  const featuredPickupAt = useSelector((state: TripsState) =>
    featuredTripId ? selectTrip(featuredTripId)(state)?.pickupAt : undefined,
  );
  const listedTrips = useSelector(
    (state: TripsState) =>
      selectUpcoming(state).filter(trip => trip.id !== featuredTripId),
    shallowEqual,
  );
  const days = groupByDay(listedTrips, trip => {
    const day = format.day(tripTime(trip));
    const isAfterFeatured =
      featuredPickupAt && trip.pickupAt > featuredPickupAt;
    return day === 'Today' && isAfterFeatured ? 'Later today' : day;
  });
  return { featuredTripId, days };
}

export function usePast(format: Format) {
  const history = useService(TripHistory);
  const trips = useSelector(selectPast);
  const pages = useInfiniteQuery({
    queryKey: ['past-trips'],
    queryFn: async ({ pageParam }) => ({
      nextCursor: await history.loadPastPage(pageParam),
    }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    // The sync brings whatever finishes later.
    staleTime: Infinity,
  });
  return {
    days: useMemo(
      () => groupByDay(trips, trip => format.day(tripTime(trip))),
      [trips, format],
    ),
    loading: pages.isFetching,
    failed: pages.isError,
    hasMore: pages.hasNextPage,
    loadMore: (): void => void pages.fetchNextPage({ cancelRefetch: false }),
  };
}
