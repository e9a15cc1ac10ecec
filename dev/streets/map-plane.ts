import type { Point } from '@landau/contract';

/** A place on the flat map, in the tiles' own units: about 0.9 m each. */
export interface Spot {
  x: number;
  y: number;
}

export const TILES = { zoom: 13, west: 2098, north: 3042, across: 5, down: 6 };
export const TILE_SIZE = 4096;

const WORLD = TILE_SIZE * 2 ** TILES.zoom;
const RADIAN = 180 / Math.PI;

export const toSpot = ({ lat, lng }: Point): Spot => ({
  x: (lng / 360 + 0.5) * WORLD - TILES.west * TILE_SIZE,
  y:
    (0.5 - Math.asinh(Math.tan(lat / RADIAN)) / (2 * Math.PI)) * WORLD -
    TILES.north * TILE_SIZE,
});

export function toPoint({ x, y }: Spot): Point {
  const northing = 0.5 - (y + TILES.north * TILE_SIZE) / WORLD;
  return {
    lat: Math.atan(Math.sinh(2 * Math.PI * northing)) * RADIAN,
    lng: ((x + TILES.west * TILE_SIZE) / WORLD - 0.5) * 360,
  };
}

export const gapBetween = (one: Spot, other: Spot): number =>
  ((one.x - other.x) ** 2 + (one.y - other.y) ** 2) ** 0.5;

export const partWay = (from: Spot, to: Spot, share: number): Spot => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Douglas-Peucker: keeps only the bends that stray further than the tolerance. */
export function simplify(line: Spot[], tolerance: number): Spot[] {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last) return line;
  const [dx, dy] = [last.x - first.x, last.y - first.y];
  const strays = line.map(({ x, y }) =>
    Math.abs(dx * (y - first.y) - dy * (x - first.x)),
  );
  const furthest = Math.max(...strays);
  if (furthest <= tolerance * gapBetween(first, last)) return [first, last];
  const bend = strays.indexOf(furthest);
  return [
    ...simplify(line.slice(0, bend + 1), tolerance),
    ...simplify(line.slice(bend), tolerance).slice(1),
  ];
}
