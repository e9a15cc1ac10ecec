import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE, themedStyles, type ColorName } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

interface Props {
  icon: IconName;
  color: ColorName;
  isLast: boolean;
  children: ReactNode;
  tap?: { label: string; icon: IconName; onPress(): void };
}

/** One step of a route or a log, joined by a line to the step below. */
export function TimelineStep({
  icon,
  color,
  isLast,
  children,
  tap,
}: Props): ReactNode {
  const styles = useStyles();
  const step = (
    <View style={[styles.step, tap && styles.tappable]}>
      <View style={styles.rail}>
        <Icon name={icon} color={color} size={24} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
      {tap && <Icon name={tap.icon} color="muted" size={18} />}
    </View>
  );
  return tap ? (
    <Touchable aria-label={tap.label} onPress={tap.onPress}>
      {step}
    </Touchable>
  ) : (
    step
  );
}

const useStyles = themedStyles(colors => ({
  step: { flexDirection: 'row', gap: SPACE.md },
  tappable: { minHeight: SIZE.touch },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  content: { flex: 1 },
  spaced: { paddingBottom: 14 },
}));
