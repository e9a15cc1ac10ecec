import { isRunning, nextTarget, passengerLabel } from '@landau/contract';
import { memo, type ReactNode } from 'react';
import {
  Card,
  Chip,
  Column,
  Icon,
  Row,
  SectionLabel,
  Text,
  Touchable,
} from '../../../shared/components';
import type { Format } from '../../../shared/format/format';
import { dotted } from '../../../shared/format/words';
import { useStack } from '../../../shared/hooks';
import { RADIUS, SIZE, themedStyles } from '../../../shared/theme';
import { FlightLine } from '../../flights/components/flight-line.component';
import { StageButton } from '../../trip-log/components/stage-button.component';
import { StageProgress } from '../../trip-log/components/stage-progress.component';
import { WaitClock } from '../../trip-log/components/wait-clock.component';
import { useTrip } from '../../trips/hooks/use-trip.hook';
import { onNavy, STATUS_CHIPS, tripTime } from '../../trips/trip-text';

interface Props {
  tripId: string;
  format: Format;
}

const NavigateButton = memo(function NavigateButton({
  tripId,
}: Pick<Props, 'tripId'>): ReactNode {
  const styles = useStyles();
  const { navigate } = useStack();
  return (
    <Touchable
      aria-label="Navigate"
      style={styles.navigate}
      onPress={() => navigate('Navigate', { tripId })}
    >
      <Icon name="navigate" color="onNavy" size={22} />
    </Touchable>
  );
});

export function CurrentTripCard({ tripId, format }: Props): ReactNode {
  const styles = useStyles();
  const { navigate } = useStack();
  const trip = useTrip(tripId);
  if (!trip) return null;
  const day = format.day(tripTime(trip));
  return (
    <Card navy>
      <Touchable onPress={() => navigate('TripDetail', { tripId: trip.id })}>
        <Column gap="md">
          <Row spread>
            <SectionLabel color="onNavyMuted">
              {dotted(
                isRunning(trip.status) ? 'Current trip' : 'Next trip',
                day !== 'Today' && day,
              )}
            </SectionLabel>
            <Chip {...onNavy(STATUS_CHIPS[trip.status])} />
          </Row>
          <Column>
            <Text type="display" color="onNavy">
              {format.time(tripTime(trip))}
            </Text>
            <Text type="lead" color="onNavy">
              {dotted(passengerLabel(trip), trip.pickupCity)}
            </Text>
            <Text type="secondary" color="onNavyMuted">
              {nextTarget(trip.status) === 'pickup'
                ? trip.pickupAddress
                : `To ${trip.dropoffAddress}`}
            </Text>
          </Column>
          <StageProgress trip={trip} />
          <WaitClock trip={trip} />
          <FlightLine trip={trip} />
        </Column>
      </Touchable>
      <Row>
        <NavigateButton tripId={tripId} />
        <StageButton trip={trip} look="onNavy" style={styles.stage} />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  navigate: {
    width: SIZE.mainButton,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.navyLine,
  },
  stage: { flex: 1 },
}));
