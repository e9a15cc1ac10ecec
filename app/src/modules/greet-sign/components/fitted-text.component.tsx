import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { FONTS } from '../../../shared/theme';
import {
  fitText,
  SPACE_SAMPLE,
  spacingFor,
  wordsOf,
  type Size,
} from '../text-fit';

const SAMPLE_SIZE = 100;
// Phones clip text to its box, so the box reaches this many ems past the lines.
const BLEED = 0.2;

// Inter has Latin, Greek and Cyrillic. Its fallback for other scripts would come out thin.
const BEYOND_INTER = /[\u0530-\u1cff\u2e80-\ufdff]/;
const SYSTEM_WEIGHTS = { bold: '700', medium: '500' } as const;

interface Props extends Pick<TextProps, 'role'> {
  text: string;
  weight: keyof typeof SYSTEM_WEIGHTS;
  color: string;
}

/** Fills its parent. Each word is first laid out unseen, so any script is measured in the font that draws it. */
export function FittedText({ text, weight, color, role }: Props): ReactNode {
  const [room, setRoom] = useState<Size | null>(null);
  const [widths, setWidths] = useState(new Map<string, number>());
  const { pitch, tracking, lift } = spacingFor(text);
  const face = BEYOND_INTER.test(text)
    ? { fontWeight: SYSTEM_WEIGHTS[weight] }
    : { fontFamily: FONTS[weight] };
  const samples = useMemo(
    () => [SPACE_SAMPLE, ...new Set(wordsOf(text).map(word => word.trim()))],
    [text],
  );
  const fit = useMemo(
    () =>
      room && samples.every(word => widths.has(word))
        ? fitText(text, room, word => (widths.get(word) ?? 0) / SAMPLE_SIZE)
        : null,
    [text, room, samples, widths],
  );
  const typeAt = (fontSize: number) => ({
    ...face,
    fontSize,
    lineHeight: fontSize * pitch,
    letterSpacing: fontSize * tracking,
  });

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {fit && fit.fontSize > 0 && (
        <Text
          role={role}
          allowFontScaling={false}
          style={[
            styles.text,
            typeAt(fit.fontSize),
            {
              color,
              top: -lift * fit.fontSize,
              margin: -BLEED * fit.fontSize,
              paddingVertical: BLEED * fit.fontSize,
            },
          ]}
        >
          {fit.lines.join('\n')}
        </Text>
      )}
      <View aria-hidden style={styles.samples}>
        {samples.map(word => (
          <Text
            key={word}
            allowFontScaling={false}
            style={[styles.sample, typeAt(SAMPLE_SIZE)]}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths(known => new Map(known).set(word, layout.width))
            }
          >
            {word}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  text: { textAlign: 'center', includeFontPadding: false },
  samples: {
    position: 'absolute',
    bottom: 0,
    right: 0,
    // Wide enough that the longest name allowed does not wrap.
    width: 200 * SAMPLE_SIZE,
    opacity: 0,
    pointerEvents: 'none',
  },
  sample: { position: 'absolute', bottom: 0, right: 0 },
});
