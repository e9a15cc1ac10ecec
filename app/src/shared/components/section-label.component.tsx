import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type ColorName } from '../theme';
import { Text } from './text.component';

export function SectionLabel({
  children,
  color = 'muted',
}: {
  children: string;
  color?: ColorName;
}): ReactNode {
  return (
    <Text role="heading" type="label" color={color} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: SPACE.xs,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});
