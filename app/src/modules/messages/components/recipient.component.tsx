import type { Booking } from '@landau/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Text } from '../../../shared/components';
import { initials } from '../../../shared/format/words';
import { RADIUS, SIZE, themedStyles } from '../../../shared/theme';
import { usePhone } from '../../account/use-phone.hook';

export function Recipient({ trip }: { trip: Booking }): ReactNode {
  const styles = useStyles();
  const { display } = usePhone(trip.passengerPhone);
  return (
    <Row gap="md">
      <View aria-hidden style={styles.disc}>
        <Text type="strong" color="primary" allowFontScaling={false}>
          {initials(trip.passengerName)}
        </Text>
      </View>
      <Column fill>
        <Text type="strong">{trip.passengerName}</Text>
        <Text type="secondary" color="muted">
          {display}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryTint,
  },
}));
