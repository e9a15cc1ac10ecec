import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Text, Touchable } from '../../../shared/components';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../../shared/theme';

const KNOB = 26;
const TRAVEL = 20;
const RIM = 2;
const SLIDE = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

interface Props {
  label: string;
  on: boolean;
  toggle(): void;
}

/** The whole row is the switch, as the system's own is too small for a thumb. */
export function SwitchRow({ label, on, toggle }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={toggle}
      style={styles.row}
    >
      <Text>{label}</Text>
      <View style={[styles.track, on && styles.trackOn]}>
        <Animated.View style={[styles.knob, on && styles.knobOn, SLIDE]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingVertical: 10,
  },
  track: {
    width: KNOB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 0 }],
  },
  knobOn: { transform: [{ translateX: TRAVEL }] },
}));
