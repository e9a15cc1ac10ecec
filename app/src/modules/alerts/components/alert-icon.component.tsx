import type { Alert, AlertType } from '@landau/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components';
import { RADIUS, SPACE, TONES, useColors } from '../../../shared/theme';

const ICONS: Record<AlertType, IconName> = {
  trip_offered: 'file-tray',
  trip_changed: 'create',
  trip_withdrawn: 'arrow-undo',
  trip_cancelled: 'close-circle',
  flight_changed: 'airplane',
  new_reservation: 'calendar',
};

export function AlertIcon({ alert }: { alert: Alert }): ReactNode {
  const { text, fill } = TONES[alert.tone];
  return (
    <View style={[styles.disc, { backgroundColor: useColors()[fill] }]}>
      <Icon name={ICONS[alert.type]} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: SPACE.md, borderRadius: RADIUS.round },
});
