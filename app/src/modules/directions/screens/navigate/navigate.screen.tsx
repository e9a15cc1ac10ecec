import type { Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { PlaceKey, ScreenProps } from '../../../../core/screens';
import {
  Card,
  Screen,
  ScreenFrame,
  SectionLabel,
} from '../../../../shared/components';
import { useShift } from '../../../../shared/hooks';
import { ItineraryCard } from '../../../trips/components/itinerary-card.component';
import { WithTrip } from '../../../trips/components/with-trip.component';
import type { Place } from '../../../trips/places';
import { DriveSummary } from '../../components/drive-summary.component';
import { GuidanceActions } from '../../components/guidance-actions.component';
import { TargetPicker } from '../../components/target-picker.component';
import { useDrive } from '../../hooks/use-drive.hook';
import { targetPlace } from '../../target-place';
import { useStyles } from './navigate.style';

interface Props {
  trip: Booking;
  place: Place;
  onChoose(target: PlaceKey): void;
}

function Navigate({ trip, place, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { RouteMap } = useShift().devices;
  const drive = useDrive(trip.id, place);
  const { car, route } = drive;
  const actions = <GuidanceActions target={place} />;
  const summary = (
    <>
      <DriveSummary trip={trip} drive={drive} />
      <TargetPicker trip={trip} place={place} onChoose={onChoose} />
    </>
  );

  if (!RouteMap)
    return (
      <Screen title="Navigate" actions={actions}>
        <Card style={styles.summaryCard}>{summary}</Card>
        <SectionLabel>The whole trip</SectionLabel>
        <ItineraryCard trip={trip} onNavigate={onChoose} />
      </Screen>
    );

  // A road ends short of a door, so the line is carried on to both markers.
  const path = route ? [route.from, ...route.path, place] : [];
  return (
    <ScreenFrame title="Navigate" actions={actions}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.map}>
          <RouteMap car={car} target={place} path={path} />
        </View>
        <View style={styles.summary}>{summary}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

export function NavigateScreen({
  route: { params },
  navigation,
}: ScreenProps<'Navigate'>): ReactNode {
  return (
    <WithTrip tripId={params.tripId}>
      {trip => (
        <Navigate
          trip={trip}
          place={targetPlace(trip, params.target)}
          onChoose={target => navigation.setParams({ target })}
        />
      )}
    </WithTrip>
  );
}
