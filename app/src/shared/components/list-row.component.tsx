import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE, type ColorName } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Row } from './layout.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** A string is set as quiet text; anything else is shown as it is. */
  value?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  label,
  icon,
  color,
  value,
  onPress,
}: Props): ReactNode {
  const row = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} color={color} />}
      <Row fill spread>
        <Text color={color}>{label}</Text>
        {typeof value === 'string' ? (
          <Text type="secondary" color="muted">
            {value}
          </Text>
        ) : (
          value
        )}
      </Row>
      {onPress && <Icon name="chevron-forward" color="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch, paddingVertical: SPACE.md },
});
