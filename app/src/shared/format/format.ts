import {
  clockText,
  dateText,
  dayNumber,
  formatMoney,
  type ZonedTime,
} from '@landau/contract';
import type { Locale } from '../../core/devices';

const METRES_PER_MILE = 1609.344;
const NEAR_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
const DAYS_WITHOUT_YEAR = 180;

/** Writes values the way this phone's owner reads them. */
export interface Format {
  nowMs: number;
  /** An instant in the phone's own zone. */
  here(at: number | string): ZonedTime;
  /** Names the zone when it is not the phone's. */
  time(time: ZonedTime): string;
  date(time: ZonedTime): string;
  /** Today, Tomorrow, Yesterday, or the date. */
  day(time: ZonedTime): string;
  dayAndTime(time: ZonedTime): string;
  /** The time alone today, and with its day otherwise. */
  moment(time: ZonedTime): string;
  duration(seconds: number): string;
  distance(metres: number): string;
  money(minor: number, currency: string): string;
}

function duration(seconds: number): string {
  const total = Math.max(1, Math.round(seconds / 60));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

export function createFormat(locale: Locale, nowMs: number): Format {
  const { languageTag, uses24Hours, usesMiles } = locale.habits();
  const daysAhead = ({ at, utcOffsetMin }: ZonedTime): number =>
    dayNumber(Date.parse(at), utcOffsetMin) - dayNumber(nowMs, utcOffsetMin);

  const format: Format = {
    nowMs,
    duration,
    here(at) {
      const date = new Date(at);
      return {
        at: date.toISOString(),
        utcOffsetMin: locale.utcOffsetMin(date.getTime()),
        zoneLabel: '',
      };
    },
    time({ at, utcOffsetMin, zoneLabel }) {
      const text = clockText(Date.parse(at), utcOffsetMin, uses24Hours);
      return utcOffsetMin === locale.utcOffsetMin(Date.parse(at))
        ? text
        : `${text} ${zoneLabel}`;
    },
    date(time) {
      const isFar = Math.abs(daysAhead(time)) > DAYS_WITHOUT_YEAR;
      return dateText(
        Date.parse(time.at),
        time.utcOffsetMin,
        isFar ? 'MMM d, yyyy' : undefined,
      );
    },
    day: time => NEAR_DAYS[daysAhead(time)] ?? format.date(time),
    dayAndTime: time => `${format.day(time)}, ${format.time(time)}`,
    moment: time =>
      daysAhead(time) === 0 ? format.time(time) : format.dayAndTime(time),
    distance(metres) {
      const amount = metres / (usesMiles ? METRES_PER_MILE : 1000);
      const number = amount.toLocaleString(languageTag, {
        maximumFractionDigits: amount < 10 ? 1 : 0,
      });
      return `${number} ${usesMiles ? 'mi' : 'km'}`;
    },
    money: (minor, currency) => formatMoney(minor, currency, languageTag),
  };
  return format;
}
