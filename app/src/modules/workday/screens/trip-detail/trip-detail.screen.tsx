import { isFinished, nextStage, STAGES } from '@landau/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../../core/screens';
import {
  Card,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Text,
  Touchable,
} from '../../../../shared/components';
import { useStack } from '../../../../shared/hooks';
import { ChargesPanel } from '../../../charges/components/charges-panel.component';
import { FlightLine } from '../../../flights/components/flight-line.component';
import { SentMessages } from '../../../messages/components/sent-messages.component';
import { LocationNotices } from '../../../tracking/components/location-notices.component';
import { SharingLine } from '../../../tracking/components/sharing-line.component';
import { StageButton } from '../../../trip-log/components/stage-button.component';
import { StageProgress } from '../../../trip-log/components/stage-progress.component';
import { UploadNotices } from '../../../trip-log/components/upload-notices.component';
import { WaitClock } from '../../../trip-log/components/wait-clock.component';
import { FactsCard } from '../../../trips/components/facts-card.component';
import { ItineraryCard } from '../../../trips/components/itinerary-card.component';
import { OfferActions } from '../../../trips/components/offer-actions.component';
import { OverlapNotice } from '../../../trips/components/overlap-notice.component';
import { PassengerCard } from '../../../trips/components/passenger-card.component';
import { PickupHeading } from '../../../trips/components/pickup-heading.component';
import { WithTrip } from '../../../trips/components/with-trip.component';
import type { TripView } from '../../../trips/store/trip-view';
import { tripTitle } from '../../../trips/trip-text';
import { TripHelp } from '../../components/trip-help.component';
import { TripTools } from '../../components/trip-tools.component';

function MainAction({ trip }: { trip: TripView }): ReactNode {
  const { goBack } = useStack();
  if (trip.status === 'offered')
    return <OfferActions large trip={trip} onDeclined={goBack} />;
  return (
    <>
      <Text type="secondary" color="muted" centered>
        Log next stage
      </Text>
      <StageButton large trip={trip} />
    </>
  );
}

function TripDetail({ trip }: { trip: TripView }): ReactNode {
  const { navigate } = useStack();
  const openLog = (): void => navigate('TripLog', { tripId: trip.id });
  const wasAccepted = trip.acceptedAt !== null;
  const summary = (
    <Card navy>
      <PickupHeading trip={trip} />
      {wasAccepted && <StageProgress trip={trip} />}
      <WaitClock trip={trip} />
      <FlightLine trip={trip} />
      <SharingLine tripId={trip.id} />
    </Card>
  );
  return (
    <Screen
      title={tripTitle(trip)}
      actions={!isFinished(trip.status) && <MainAction trip={trip} />}
    >
      {trip.status === 'cancelled' && (
        <Notice
          tone="bad"
          icon="close-circle"
          text="Dispatch cancelled this trip."
        />
      )}
      <UploadNotices />
      {wasAccepted ? (
        <Touchable accessibilityHint="Opens the trip log" onPress={openLog}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {trip.status === 'offered' && <OverlapNotice offer={trip} />}
      {nextStage(trip.status) && <LocationNotices />}
      <TripTools trip={trip} />
      <PassengerCard trip={trip} />
      <ItineraryCard
        trip={trip}
        onNavigate={target => navigate('Navigate', { tripId: trip.id, target })}
      />
      <FactsCard trip={trip} />
      {wasAccepted && (
        <ListCard>
          <ListRow
            icon="list-outline"
            label="Trip Log"
            value={`${trip.logEntries.length} of ${STAGES.length} stages`}
            onPress={openLog}
          />
        </ListCard>
      )}
      <SentMessages trip={trip} />
      <ChargesPanel trip={trip} />
      <TripHelp trip={trip} />
    </Screen>
  );
}

export function TripDetailScreen({
  route,
}: ScreenProps<'TripDetail'>): ReactNode {
  return (
    <WithTrip tripId={route.params.tripId}>
      {trip => <TripDetail trip={trip} />}
    </WithTrip>
  );
}
