export interface LocationAccess {
  /** `askable` means that the system would still show its prompt. */
  grant: 'askable' | 'denied' | 'foreground' | 'always';
  servicesOn: boolean;
  precise: boolean;
  /** Android's battery optimisation may stop tracking. */
  batteryRestricted: boolean;
}

export type NotificationAccess = 'askable' | 'denied' | 'granted';

export type SettingsPage =
  'app' | 'notifications' | 'alarms' | 'location' | 'battery';

export interface Permissions {
  readLocation(): Promise<LocationAccess>;
  /** Asks for location while in use, then for location at all times. */
  requestLocation(): Promise<void>;
  readNotifications(): Promise<NotificationAccess>;
  requestNotifications(): Promise<NotificationAccess>;
  /** Without this permission, Android may show a scheduled notification up to an hour late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openSettings(page: SettingsPage): Promise<void>;
}
