import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { CSSProperties, ReactNode } from 'react';
import type { RouteMapProps } from '../../../app/src/core/devices';
import { FONTS, useColors, useIsNight } from '../../../app/src/shared/theme';
import { toSpot, type Spot } from '../../streets/map-plane';
import type { StreetDrawing } from '../../streets/street-drawing';

const DAY_TERRAIN = {
  land: '#E4E9F0',
  park: '#D2E6D7',
  water: '#BFD9F1',
  street: '#F4F6F9',
  avenue: '#FFFFFF',
};
const NIGHT_TERRAIN = {
  land: '#0E1626',
  park: '#11241F',
  water: '#182C4D',
  street: '#1A2438',
  avenue: '#2A3750',
};

const ROOM_AROUND_ROUTE = 1.5;
// A few blocks, for a lone target or a car that has arrived.
const MIN_SPAN = 1600;

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
const ABOVE_CREDIT: CSSProperties = {
  ...FILL,
  height: 'calc(100% - 18px)',
  overflow: 'visible',
};
const CREDIT: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  padding: '1px 6px',
  borderTopLeftRadius: 6,
  font: `13px ${FONTS.regular}`,
};

function extent(values: number[]): [start: number, span: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const span = Math.max((high - low) * ROOM_AROUND_ROUTE, MIN_SPAN);
  return [(low + high - span) / 2, span];
}

const through = (spots: Spot[]): string =>
  spots.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`).join('');

/** Its width is in points, however far the map is zoomed out. */
const line = (d: string, color: string, width: number): ReactNode => (
  <path
    d={d}
    fill="none"
    stroke={color}
    strokeWidth={width}
    vectorEffect="non-scaling-stroke"
  />
);

const dot = (spot: Spot, color: string, size: number): ReactNode =>
  line(through([spot, spot]), color, size);

export function RouteMap({ car, target, path }: RouteMapProps): ReactNode {
  const colors = useColors();
  const terrain = useIsNight() ? NIGHT_TERRAIN : DAY_TERRAIN;
  const { data: city } = useQuery({
    queryKey: ['street-drawing'],
    queryFn: async () =>
      (await axios.get<StreetDrawing>('/roads/drawing')).data,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const [start, end] = [toSpot(car ?? target), toSpot(target)];
  const route = path.map(toSpot);
  const shown = [start, end, ...route];
  const [left, width] = extent(shown.map(({ x }) => x));
  const [top, height] = extent(shown.map(({ y }) => y));
  const closeness = (MIN_SPAN / Math.max(width, height)) ** 0.75;

  return (
    <div style={{ ...FILL, overflow: 'clip', background: terrain.land }}>
      <svg
        role="img"
        aria-label="Route map"
        aria-busy={!city}
        viewBox={`${left} ${top} ${width} ${height}`}
        strokeLinecap="round"
        strokeLinejoin="round"
        style={ABOVE_CREDIT}
      >
        {city && (
          <>
            <path d={city.parks} fill={terrain.park} />
            <path d={city.openLake} fill={terrain.water} />
            <path d={city.water} fill={terrain.water} />
            {line(city.streets, terrain.street, 3.5 * closeness)}
            {line(city.avenues, terrain.avenue, 7 * closeness)}
            {line(city.highways, terrain.avenue, 11 * closeness)}
          </>
        )}
        {line(through(route), colors.card, 10)}
        {line(through(route), colors.primary, 6)}
        {dot(end, colors.white, 27)}
        {dot(end, colors.navy, 21)}
        {dot(end, colors.brass, 8)}
        {car && (
          <>
            {dot(start, `${colors.primary}33`, 40)}
            {dot(start, colors.white, 21)}
            {dot(start, colors.primary, 15)}
          </>
        )}
      </svg>
      <small
        style={{ ...CREDIT, color: colors.muted, background: terrain.land }}
      >
        © OpenStreetMap
      </small>
    </div>
  );
}
