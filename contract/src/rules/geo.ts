export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const LOW_ACCURACY_M = 100;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function metresBetween(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isLowAccuracy = (accuracyM: number | null): boolean =>
  accuracyM === null || accuracyM > LOW_ACCURACY_M;
