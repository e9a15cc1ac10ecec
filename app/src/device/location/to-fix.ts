import type { Location } from 'react-native-background-geolocation';
import type { Fix } from '../../core/devices';

/** The library gives -1 for a speed or heading that it does not know. */
const ifKnown = (value: number | undefined): number | null =>
  value !== undefined && value >= 0 ? value : null;

/** Null for the rough samples that the library reports on its way to a fix. */
export function toFix({ coords, timestamp, sample }: Location): Fix | null {
  if (sample) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: ifKnown(coords.speed),
    heading: ifKnown(coords.heading),
    atMs: new Date(timestamp).getTime(),
  };
}
