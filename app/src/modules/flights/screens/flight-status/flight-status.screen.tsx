import {
  arrivalOf,
  departureOf,
  isOutbound,
  type Booking,
  type Flight,
} from '@landau/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../../core/screens';
import {
  EmptyState,
  Notice,
  Screen,
  SectionLabel,
  Skeleton,
  Text,
} from '../../../../shared/components';
import { useFormat, useStack } from '../../../../shared/hooks';
import { WithTrip } from '../../../trips/components/with-trip.component';
import { flightCode } from '../../../trips/flight-code';
import { FlightCard } from '../../components/flight-card.component';
import { FlightTiles } from '../../components/flight-tiles.component';
import { FlightTimes } from '../../components/flight-times.component';
import { REFRESH_MIN, useFlight } from '../../hooks/use-flight.hook';
import { pickupStanding } from '../../pickup-standing';
import {
  pendingArrivalText,
  UNAVAILABLE,
  whyUnavailable,
} from './flight-status.view-model';

function FlightDetails({
  flight,
  trip,
}: {
  flight: Flight;
  trip: Booking;
}): ReactNode {
  const format = useFormat();
  const standing = pickupStanding(flight, trip, format);
  return (
    <>
      <FlightCard flight={flight} trip={trip} />
      {standing && standing.tone !== 'info' && <Notice {...standing} />}
      {isOutbound(flight, trip.pickupAt) && (
        <>
          <SectionLabel>Departure</SectionLabel>
          <FlightTiles
            facts={{
              Terminal: flight.departureTerminal,
              Gate: flight.departureGate,
            }}
          />
          <FlightTimes
            end={departureOf(flight)}
            trip={trip}
            pending="Not departed"
          />
          <SectionLabel>Arrival</SectionLabel>
        </>
      )}
      <FlightTiles
        facts={{
          Terminal: flight.terminal,
          Gate: flight.gate,
          Baggage: flight.baggageBelt,
        }}
      />
      <FlightTimes
        end={arrivalOf(flight)}
        trip={trip}
        pending={pendingArrivalText(flight, trip, format)}
      />
      {standing?.tone === 'info' && (
        <Notice icon="time-outline" {...standing} />
      )}
    </>
  );
}

function FlightStatus({ trip }: { trip: Booking }): ReactNode {
  const format = useFormat();
  const { flight, error, unavailable, refreshing, refresh } = useFlight(trip, {
    polling: true,
  });
  if (!flight) {
    return error && !refreshing ? (
      <EmptyState
        icon="airplane-outline"
        title={UNAVAILABLE}
        text={whyUnavailable(error, trip)}
        action={{ label: 'Try again', onPress: refresh }}
      />
    ) : (
      <Skeleton />
    );
  }
  const fetched = format.moment(format.here(flight.fetchedAt));
  return (
    <>
      {unavailable && (
        <Notice
          icon="cloud-offline-outline"
          text={`${UNAVAILABLE}. Last fetched ${fetched}.`}
          action={refreshing ? 'Trying…' : 'Try again'}
          onPress={refresh}
        />
      )}
      <FlightDetails flight={flight} trip={trip} />
      <Text type="secondary" color="muted" centered>
        Updated {fetched} · refreshes every {REFRESH_MIN} min
      </Text>
    </>
  );
}

export function FlightStatusScreen({
  route,
}: ScreenProps<'FlightStatus'>): ReactNode {
  const { goBack } = useStack();
  return (
    <WithTrip tripId={route.params.tripId}>
      {trip => (
        <Screen title="Flight Status">
          {flightCode(trip) ? (
            <FlightStatus trip={trip} />
          ) : (
            <EmptyState
              icon="airplane-outline"
              title="No flight on this trip"
              text="Dispatch has taken the flight off the booking."
              action={{ label: 'Go back', onPress: goBack }}
            />
          )}
        </Screen>
      )}
    </WithTrip>
  );
}
