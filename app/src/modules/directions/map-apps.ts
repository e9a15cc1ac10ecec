import type { Point } from '@landau/contract';
import type { Devices } from '../../core/devices';

export interface MapApp {
  /** Stored on the phone as the driver's choice. */
  id: 'google' | 'apple' | 'waze';
  name: string;
  linkTo(target: Point): string;
  /** A link that opens only when the app is installed. The system's own app needs none. */
  probe?: string;
}

// By coordinates, as a map app may read an address as some other place.
const pair = ({ lat, lng }: Point): string =>
  [lat, lng].map(degrees => Number(degrees.toFixed(6))).join(',');

const GOOGLE: MapApp = {
  id: 'google',
  name: 'Google Maps',
  linkTo: target =>
    `https://www.google.com/maps/dir/?api=1&destination=${pair(target)}&travelmode=driving&dir_action=navigate`,
};

const APPLE: MapApp = {
  id: 'apple',
  name: 'Apple Maps',
  linkTo: target => `https://maps.apple.com/?daddr=${pair(target)}&dirflg=d`,
};

const WAZE: MapApp = {
  id: 'waze',
  name: 'Waze',
  linkTo: target => `https://waze.com/ul?ll=${pair(target)}&navigate=yes`,
  probe: 'waze://',
};

export const MAP_APPS: Record<Devices['platform'], MapApp[]> = {
  ios: [{ ...GOOGLE, probe: 'comgooglemaps://' }, APPLE, WAZE],
  android: [GOOGLE, WAZE],
};
