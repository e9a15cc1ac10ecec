import {
  getCountry,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { Locale } from '../../core/devices';

export const locale: Locale = {
  habits: () => ({
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    uses24Hours: uses24HourClock(),
    // The library counts Britain as metric, but its roads are signed in miles.
    usesMiles: !usesMetricSystem() || getCountry() === 'GB',
  }),
  utcOffsetMin: atMs => 0 - new Date(atMs).getTimezoneOffset(),
};
