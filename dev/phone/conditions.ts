import type {
  Habits,
  LocationAccess,
  NotificationAccess,
} from '../../app/src/core/devices';

/** Everything about a phone that its owner or the world can change. */
export interface Conditions extends LocationAccess, Habits {
  /** Read at launch, as is `pushChannel`. */
  platform: 'ios' | 'android';
  pushChannel: boolean;
  airplane: boolean;
  inFront: boolean;
  driving: boolean;
  gps: 'good' | 'poor' | 'none';
  /** How long a requested fix takes. */
  gpsLatencyMs: number;
  notifications: NotificationAccess;
  exactAlarms: boolean;
  canText: boolean;
  photosAllowed: boolean;
}

export const USUAL_CONDITIONS: Conditions = {
  platform: 'ios',
  pushChannel: true,
  airplane: false,
  inFront: true,
  driving: false,
  gps: 'good',
  gpsLatencyMs: 0,
  grant: 'always',
  servicesOn: true,
  precise: true,
  batteryRestricted: false,
  notifications: 'granted',
  exactAlarms: true,
  canText: true,
  photosAllowed: true,
  languageTag: 'en-US',
  uses24Hours: false,
  usesMiles: true,
};
