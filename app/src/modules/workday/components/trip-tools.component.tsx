import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../shared/components';
import { useStack } from '../../../shared/hooks';
import { RADIUS, SPACE, themedStyles } from '../../../shared/theme';
import { flightCode } from '../../trips/flight-code';
import type { TripView } from '../../trips/store/trip-view';

const TOOLS = [
  { screen: 'Navigate', label: 'Navigate', icon: 'navigate-outline' },
  { screen: 'Message', label: 'Message', icon: 'chatbubble-outline' },
  {
    screen: 'GreetSign',
    label: 'Greet Sign',
    icon: 'tablet-landscape-outline',
  },
  { screen: 'FlightStatus', label: 'Flight', icon: 'airplane-outline' },
] as const;

const LARGE_TEXT = 1.15;

export function TripTools({ trip }: { trip: TripView }): ReactNode {
  const styles = useStyles();
  const { navigate } = useStack();
  const twoAbreast = useWindowDimensions().fontScale > LARGE_TEXT;
  const applies = {
    Navigate: true,
    GreetSign: true,
    // A passenger hears only from a driver who took the trip.
    Message: trip.acceptedAt !== null,
    FlightStatus: flightCode(trip) !== null,
  };
  return (
    <Row wrap>
      {TOOLS.filter(({ screen }) => applies[screen]).map(
        ({ screen, label, icon }) => (
          <Touchable
            key={screen}
            style={[styles.tool, twoAbreast && styles.wide]}
            onPress={() => navigate(screen, { tripId: trip.id })}
          >
            <Icon name={icon} color="primary" size={26} />
            <Text type="label" centered>
              {label}
            </Text>
          </Touchable>
        ),
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  tool: {
    flexGrow: 1,
    flexBasis: '20%',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  wide: { flexBasis: '40%' },
}));
