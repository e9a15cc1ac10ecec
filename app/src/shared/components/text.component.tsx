import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColors, type ColorName, type TypeName } from '../theme';

// Large type grows less with the system's text size, as it does in the system's own apps.
const LARGEST_SCALE: Partial<Record<TypeName, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.6,
  count: 1.3,
};

const getTextStyle = weakMapMemoize(
  (type: TypeName, color: string) =>
    StyleSheet.create({ text: { ...TYPE[type], color, flexShrink: 1 } }).text,
);

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

export const Text = memo(function Text({
  type = 'body',
  color = 'ink',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE[type] ?? 2}
      style={[
        getTextStyle(type, colors[color]),
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
});
