import { useMemo, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useColors } from '../../../shared/theme';
import type { RasterFile } from '../logo-file';
import { LogoPlate, type PlateProps } from './logo-plate.component';

// A PNG may be white on transparent, which only a dark outline shows on a white plate.
const OUTLINE = [-1, 1].flatMap(left =>
  [-1, 1].map(top => ({ left, top, opacity: 0.8 })),
);

export function RasterLogo({
  file,
  ...plate
}: PlateProps & { file: RasterFile }): ReactNode {
  const { paperMuted } = useColors();
  const [broken, setBroken] = useState(false);
  const source = useMemo(
    () => ({ uri: `data:image/${file.format};base64,${file.base64}` }),
    [file],
  );
  if (broken) return null;
  return (
    <LogoPlate {...plate} picture={file}>
      {file.format === 'png' &&
        OUTLINE.map((offset, index) => (
          <Image
            key={index}
            source={source}
            resizeMode="contain"
            tintColor={paperMuted}
            style={[styles.layer, offset]}
          />
        ))}
      <Image
        source={source}
        resizeMode="contain"
        style={styles.layer}
        onError={() => setBroken(true)}
      />
    </LogoPlate>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
