import { STAGES } from '@landau/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../shared/components';
import { RADIUS, themedStyles } from '../../../shared/theme';
import type { TripView } from '../../trips/store/trip-view';
import { entryFor } from '../../trips/store/trips.selector';

export function StageProgress({ trip }: { trip: TripView }): ReactNode {
  const styles = useStyles();
  const logged = STAGES.filter(stage => entryFor(trip, stage));
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${logged.length} of ${STAGES.length} stages logged`}
    >
      {STAGES.map(stage => (
        <View
          key={stage}
          style={[styles.segment, logged.includes(stage) && styles.logged]}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  segment: {
    flex: 1,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.navyLine,
  },
  logged: { backgroundColor: colors.brass },
}));
