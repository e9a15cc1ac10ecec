import type { ReactNode } from 'react';
import { RADIUS, SIZE, themedStyles } from '../theme';
import { CountBadge } from './count-badge.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tinted?: boolean;
  count?: number;
}

export function RoundButton({
  icon,
  label,
  onPress,
  tinted,
  count = 0,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, tinted && styles.tinted]}
    >
      <Icon name={icon} size={22} color={tinted ? 'primary' : 'ink'} />
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tinted: { borderWidth: 0, backgroundColor: colors.primaryTint },
}));
