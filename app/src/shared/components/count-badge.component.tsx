import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme';
import { Text } from './text.component';

/** Sits on its parent's top right corner. The parent's label speaks the count. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <Text type="count" color="onBadge">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -3,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.badge,
  },
}));
