import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, useColors, type Tone } from '../theme';
import { Text } from './text.component';

export interface ChipProps {
  label: string;
  tone: Tone;
}

export function Chip({ label, tone }: ChipProps): ReactNode {
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: useColors()[fill] }]}>
      <Text type="label" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.round,
  },
});
