import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SIZE, SPACE, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface Look {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const LOOKS = {
  primary: { text: 'onPrimary', fill: 'primary' },
  outline: { text: 'ink', fill: 'card', border: 'line' },
  tinted: { text: 'primary', fill: 'primaryTint' },
  danger: { text: 'bad', fill: 'badTint' },
  onNavy: { text: 'onBrass', fill: 'onNavy' },
  link: { text: 'primary' },
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** The screen's main button. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Takes no tap for a moment, without looking switched off. */
  resting?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  look = 'primary',
  icon,
  large,
  busy,
  disabled,
  resting,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { text, fill, border }: Look = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled || resting}
      onPress={onPress}
      style={[
        styles.button,
        large && styles.large,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text type={large ? 'lead' : 'strong'} color={text} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: SIZE.mainButton },
  disabled: { opacity: 0.5 },
});
