import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE, themedStyles } from '../theme';
import { Icon } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface Props {
  label: string;
  chosen: boolean;
  onPress(): void;
}

export function ChoiceRow({ label, chosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <Text>{label}</Text>
      {chosen && <Icon name="checkmark-circle" color="primary" size={22} />}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: SIZE.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
