import type { ReactElement, ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { Button, Notice, Skeleton } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks';
import { LocationNotices } from '../../../tracking/components/location-notices.component';
import { selectOffers } from '../../../trips/store/trips.selector';
import { CurrentTripCard } from '../../components/current-trip-card.component';
import { OfferCard } from '../../components/offer-card.component';
import { TripListFrame } from '../../components/trip-list-frame.component';
import { TripRow } from '../../components/trip-row.component';
import { usePast, useUpcoming } from './trip-list.view-model';

export function OfferedScreen(): ReactNode {
  return (
    <TripListFrame
      title="Offered"
      days={[{ title: '', data: useSelector(selectOffers) }]}
      format={useFormat()}
      Item={OfferCard}
      empty={{
        icon: 'file-tray-outline',
        text: 'New offers from dispatch appear here, and your phone will tell you.',
      }}
    />
  );
}

export function UpcomingScreen(): ReactNode {
  const format = useFormat();
  const { featuredTripId, days } = useUpcoming(format);
  return (
    <TripListFrame
      title="Upcoming"
      days={days}
      format={format}
      Item={TripRow}
      empty={
        featuredTripId
          ? null
          : {
              icon: 'car-sport-outline',
              text: 'Trips that you accept line up here, soonest first.',
            }
      }
      above={
        featuredTripId && (
          <>
            <CurrentTripCard tripId={featuredTripId} format={format} />
            <LocationNotices />
          </>
        )
      }
    />
  );
}

export function PastScreen(): ReactNode {
  const format = useFormat();
  const { days, loading, failed, hasMore, loadMore } = usePast(format);

  function below(): ReactElement | null {
    if (days.length === 0) return null;
    if (loading) return <Skeleton cards={1} />;
    if (failed) {
      return (
        <Notice
          icon="cloud-offline-outline"
          text="Earlier trips need a connection."
          action="Try again"
          onPress={loadMore}
        />
      );
    }
    return hasMore ? (
      <Button look="link" label="Show earlier trips" onPress={loadMore} />
    ) : null;
  }

  return (
    <TripListFrame
      title="Past"
      days={days}
      format={format}
      Item={TripRow}
      empty={{
        icon: 'time-outline',
        text: 'Completed and cancelled trips are kept here.',
      }}
      below={below()}
      onEndReached={hasMore && !failed ? loadMore : undefined}
    />
  );
}
