import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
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
  selectUpcoming,
} from '../../../trips/store/trips.selector';
import { tripTime } from '../../../trips/trip-text';

// A trip further off gets no start button on the list, where a stray tap could reach it.
const FEATURED_WITHIN_MS = 12 * 3_600_000;

export function useUpcoming(format: Format): {
  featured?: TripView;
  days: DayGroup<TripView>[];
} {
  const trips = useSelector(selectUpcoming);
  const featured =
    useSelector(selectCurrentTrip) ??
    trips.find(
      trip =>
        Math.abs(Date.parse(trip.pickupAt) - format.nowMs) < FEATURED_WITHIN_MS,
    );
  const days = groupByDay(
    trips.filter(trip => trip.id !== featured?.id),
    trip => {
      const day = format.day(tripTime(trip));
      return day === 'Today' && featured && trip.pickupAt > featured.pickupAt
        ? 'Later today'
        : day;
    },
  );
  return { featured, days };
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
