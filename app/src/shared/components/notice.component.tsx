import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, TONES, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Column, Row } from './layout.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Says what a tap does. Without it, a tappable notice shows a chevron. */
  action?: string;
  onPress?(): void;
}

export function Notice({
  text,
  tone = 'caution',
  icon = 'alert-circle-outline',
  action,
  onPress,
}: Props): ReactNode {
  const { text: color, fill } = TONES[tone];
  const backgroundColor = useColors()[fill];
  const notice = (
    <Row
      aria-live="polite"
      style={[styles.notice, onPress && styles.tappable, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <Column fill gap="xs">
        <Text type="caption" color={color}>
          {text}
        </Text>
        {action && (
          <Text type="label" color={color} style={styles.action}>
            {action}
          </Text>
        )}
      </Column>
      {onPress && !action && (
        <Icon name="chevron-forward" color={color} size={16} />
      )}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{notice}</Touchable> : notice;
}

export function FailureNotice({
  text,
}: {
  text: string | null | undefined;
}): ReactNode {
  return text ? (
    <Column role="alert">
      <Notice tone="bad" text={text} />
    </Column>
  ) : null;
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  tappable: { minHeight: SIZE.touch },
  action: { textDecorationLine: 'underline' },
});
