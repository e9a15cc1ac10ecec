import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColors, type ColorName, type TypeName } from '../theme';

// Large type grows less with the system's text size, as it does in the system's own apps.
const LARGEST_SCALE: Partial<Record<TypeName, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.6,
  count: 1.3,
};

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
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
        TYPE[type],
        { color: colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
