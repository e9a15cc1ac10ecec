import { format } from 'date-fns/format';

/** An instant with the zone it is to be read in. Offsets come from the server. */
export interface ZonedTime {
  at: string;
  utcOffsetMin: number;
  zoneLabel: string;
}

const DAY_MS = 86_400_000;

const shifted = (atMs: number, utcOffsetMin: number): Date =>
  new Date(atMs + utcOffsetMin * 60_000);

/** Days since 1970 on that zone's calendar. */
export const dayNumber = (atMs: number, utcOffsetMin: number): number =>
  Math.floor(shifted(atMs, utcOffsetMin).getTime() / DAY_MS);

export function clockText(
  atMs: number,
  utcOffsetMin: number,
  uses24Hours: boolean,
): string {
  const wall = shifted(atMs, utcOffsetMin);
  // A fixed winter day keeps the reader's own daylight-saving gap out of it.
  const time = new Date(2001, 0, 15, wall.getUTCHours(), wall.getUTCMinutes());
  return format(time, uses24Hours ? 'HH:mm' : 'h:mm a');
}

export function dateText(
  atMs: number,
  utcOffsetMin: number,
  pattern = 'EEE, MMM d',
): string {
  const wall = shifted(atMs, utcOffsetMin);
  const noon = new Date(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    12,
  );
  return format(noon, pattern);
}
