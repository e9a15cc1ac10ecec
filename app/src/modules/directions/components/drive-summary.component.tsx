import type { Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Chip,
  Column,
  Notice,
  Row,
  Text,
  type IconName,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { RADIUS, SPACE, themedStyles } from '../../../shared/theme';
import { tripTime } from '../../trips/trip-text';
import type { Drive, DriveObstacle } from '../hooks/use-drive.hook';
import { punctuality } from '../punctuality';

const OBSTACLES: Record<DriveObstacle, { cause: string; icon: IconName }> = {
  noFix: { cause: 'No GPS fix, so no ETA', icon: 'locate-outline' },
  offline: { cause: 'No connection, so no ETA', icon: 'cloud-offline-outline' },
  refused: { cause: 'Could not get an ETA', icon: 'alert-circle-outline' },
};

interface Props {
  trip: Booking;
  drive: Drive;
}

export function DriveSummary({ trip, drive }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { route, obstacle, retry } = drive;

  if (obstacle)
    return (
      <Notice
        icon={OBSTACLES[obstacle].icon}
        text={`${OBSTACLES[obstacle].cause}. You can still start guidance.`}
        action="Try again"
        onPress={retry}
      />
    );
  if (!route)
    return (
      <Column accessible role="progressbar" aria-label="Finding the route">
        <View style={[styles.blank, styles.blankTitle]} />
        <View style={styles.blank} />
      </Column>
    );

  const arrival = tripTime(trip, new Date(route.arriveAtMs).toISOString());
  const chip = route.target === 'pickup' && punctuality(trip, route, format);
  return (
    <Column>
      <Row spread>
        <Text type="title">{format.duration(route.durationS)}</Text>
        {chip && <Chip {...chip} />}
      </Row>
      <Text type="secondary" color="muted">
        {dotted(
          format.distance(route.distanceM),
          `arrive ${format.time(arrival)}`,
        )}
      </Text>
      {route.estimated && (
        <Text type="caption" color="caution">
          An estimate, from distance alone
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  blank: {
    width: '55%',
    height: 14,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.line,
  },
  blankTitle: { width: '30%', height: 26 },
}));
