import type { MapStyleElement } from 'react-native-maps';
import {
  DAY,
  NIGHT,
  RADIUS,
  themedStyles,
  type Palette,
} from '../../shared/theme';

interface Terrain {
  land: string;
  road: string;
  water: string;
}

const paint = (
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement => ({ featureType, elementType, stylers: [{ color }] });

const hide = (featureType: string, elementType: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** A quiet map, so that the route is the one thing that stands out. */
const quietMap = (
  colors: Palette,
  { land, road, water }: Terrain,
): MapStyleElement[] => [
  paint('all', 'geometry', land),
  paint('road', 'geometry', road),
  paint('water', 'geometry', water),
  paint('all', 'labels.text.fill', colors.muted),
  paint('all', 'labels.text.stroke', colors.ground),
  hide('all', 'labels.icon'),
  hide('poi', 'labels'),
];

export const DAY_MAP = quietMap(DAY, {
  land: '#E9EDF2',
  road: DAY.card,
  water: '#C9DFF3',
});

export const NIGHT_MAP = quietMap(NIGHT, {
  land: NIGHT.ground,
  road: NIGHT.line,
  water: NIGHT.primaryTint,
});

const disc = (size: number, backgroundColor: string) =>
  ({
    width: size,
    height: size,
    borderRadius: RADIUS.round,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

export const useStyles = themedStyles(colors => {
  const rim = { borderWidth: 3, borderColor: colors.white };
  return {
    map: { flex: 1 },
    carHalo: disc(40, `${colors.primary}33`),
    car: { ...disc(21, colors.primary), ...rim },
    target: { ...disc(27, colors.navy), ...rim },
    targetDot: disc(8, colors.brass),
  };
});
