import type { Point } from '@landau/contract';
import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

// By default geo-tz keeps every border that it has read, up to 900 MB.
setCache({ store: new LRUCache({ max: 200 }) });

export interface Zone {
  timeZone: string;
  utcOffsetMin: number;
  zoneLabel: string;
}

const formats = new LRUCache<string, Intl.DateTimeFormat>({ max: 200 });

function formatFor(
  timeZone: string,
  timeZoneName: 'short' | 'longOffset',
): Intl.DateTimeFormat {
  const key = `${timeZoneName} ${timeZone}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName });
  formats.set(key, format);
  return format;
}

export const timeZoneAt = ({ lat, lng }: Point): string =>
  find(lat, lng)[0] ?? 'UTC';

/** How a zone stands at an instant. Throws a RangeError for an unknown zone. */
export function readZone(timeZone: string, at: Date): Zone {
  const [zoneLabel = '', offset = ''] = (['short', 'longOffset'] as const).map(
    style => formatFor(timeZone, style).formatToParts(at).at(-1)?.value,
  );
  const [, sign = '+', hours = 0, minutes = 0] =
    /([+-])(\d+):(\d+)/.exec(offset) ?? [];
  return {
    timeZone,
    utcOffsetMin: Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)),
    zoneLabel,
  };
}
