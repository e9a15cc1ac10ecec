import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useColors, type ColorName } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always decoration: the text or control around it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  color = 'ink',
  size = 20,
}: Props): ReactNode {
  return (
    <Ionicons
      name={name}
      size={size}
      color={useColors()[color]}
      style={{ width: size, height: size, lineHeight: size }}
      aria-hidden
    />
  );
});
