import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

const getGapStyle = weakMapMemoize(
  (gap: number) =>
    StyleSheet.create({ gap: { columnGap: gap, rowGap: gap } }).gap,
);

export function Column({ gap, fill, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[gap && getGapStyle(SPACE[gap]), fill && styles.fill, style]}
      {...rest}
    />
  );
}

interface RowProps extends Props {
  /** Pushes its two ends apart, and stacks them when they do not fit. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  spread,
  wrap = spread,
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  wrap: { flexWrap: 'wrap' },
});
