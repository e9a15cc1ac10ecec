import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../../../shared/theme';
import type { Size } from '../text-fit';

const MARGIN = 0.13;
const WIDEST = 6;

export interface PlateProps {
  label: string;
  height: number;
}

interface Props extends PlateProps {
  /** Only its proportions count. */
  picture: Size;
  /** Slate, on which both white and black read. */
  dark?: boolean;
  children: ReactNode;
}

/** Gives a logo the same ground whichever way round the sign is. */
export function LogoPlate({
  label,
  height,
  picture,
  dark,
  children,
}: Props): ReactNode {
  const colors = useColors();
  if (!(picture.width > 0 && picture.height > 0)) return null;
  const padding = height * MARGIN;
  const inner = height - 2 * padding;
  const width = inner * Math.min(picture.width / picture.height, WIDEST);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        padding,
        borderRadius: padding,
        backgroundColor: dark ? colors.paperMuted : colors.white,
      }}
    >
      <View aria-hidden style={{ width, height: inner }}>
        {children}
      </View>
    </View>
  );
}
