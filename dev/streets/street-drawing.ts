import { readShapes } from './chicago-tiles';
import { toSpot, type Spot } from './map-plane';

/** Each layer of the map as the data of one SVG path. */
export type StreetDrawing = Record<
  'parks' | 'water' | 'openLake' | 'streets' | 'avenues' | 'highways',
  string
>;

// The tiles end just off the shore, so the rest of Lake Michigan is sketched in.
const OPEN_LAKE = [
  { lat: 42.5, lng: -87.8 },
  { lat: 41.967, lng: -87.638 },
  { lat: 41.967, lng: -87.584 },
  { lat: 41.8, lng: -87.584 },
  { lat: 41.62, lng: -87.4 },
  { lat: 41.75, lng: -86.8 },
  { lat: 42.5, lng: -86.3 },
];

const pathOf = (shapes: { spots: Spot[] }[]): string =>
  shapes
    .map(({ spots }) => `M${spots.map(({ x, y }) => `${x} ${y}`).join(' ')}`)
    .join('');

export const drawStreets = (): StreetDrawing => ({
  parks: pathOf(readShapes('landuse', ['park', 'cemetery', 'wood'])),
  water: pathOf(readShapes('water')),
  openLake: pathOf([{ spots: OPEN_LAKE.map(toSpot) }]),
  streets: pathOf(readShapes('road', ['street', 'link', 'motorway_link'])),
  avenues: pathOf([
    ...readShapes('road', ['primary', 'secondary', 'tertiary']),
    ...readShapes('aeroway', ['runway']),
  ]),
  highways: pathOf(readShapes('road', ['motorway', 'trunk'])),
});
