import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme';

export function Mark({ size = 80 }: { size?: number }): ReactNode {
  const { brass } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Circle cx={50} cy={50} r={47} stroke={brass} strokeWidth={4.5} />
      <Path
        d="M37 27V57Q37 71 51 71H60"
        stroke={brass}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Circle cx={73} cy={71} r={5} fill={brass} />
    </Svg>
  );
}
