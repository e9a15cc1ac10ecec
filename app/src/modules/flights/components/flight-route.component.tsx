import { isDisrupted, type Flight } from '@landau/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Icon, Row, Text } from '../../../shared/components';
import { themedStyles } from '../../../shared/theme';

const NOT_GIVEN = '–';

/** The two airports, with the plane as far between them as it has come. */
export function FlightRoute({ flight }: { flight: Flight }): ReactNode {
  const styles = useStyles();
  const { origin, destination, status } = flight;
  const percent = status === 'landed' ? 100 : (flight.progressPercent ?? 0);
  return (
    <Column>
      <Row>
        <Text type="title" color="onNavy">
          {origin?.code ?? NOT_GIVEN}
        </Text>
        <Row
          fill
          gap="xs"
          accessible
          role="progressbar"
          aria-label="Flight progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.flown, { flex: percent }]} />
          <Icon
            name="airplane"
            size={22}
            color={isDisrupted(status) ? 'onNavyMuted' : 'brass'}
          />
          <View style={[styles.ahead, { flex: 100 - percent }]} />
        </Row>
        <Text type="title" color="onNavy">
          {destination?.code ?? NOT_GIVEN}
        </Text>
      </Row>
      <Row spread wrap={false}>
        <Text type="secondary" color="onNavyMuted">
          {origin?.city ?? origin?.name}
        </Text>
        <Text type="secondary" color="onNavyMuted" style={styles.far}>
          {destination?.city ?? destination?.name}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  track: { minWidth: 48 },
  flown: { height: 2, backgroundColor: colors.brass },
  ahead: { height: 2, backgroundColor: colors.navyLine },
  far: { textAlign: 'right' },
}));
