import BackgroundGeolocation, {
  AccuracyAuthorization,
} from 'react-native-background-geolocation';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  LocationAccess,
  NotificationAccess,
  Permissions,
} from '../../core/devices';

const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

// The library's `denied` means not asked yet; a refusal is `blocked`.
const ACCESS: Record<PermissionStatus, NotificationAccess> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'denied',
  unavailable: 'denied',
};

async function readGrant(): Promise<LocationAccess['grant']> {
  const inUse = ACCESS[await check(LOCATION_WHEN_IN_USE)];
  if (inUse !== 'granted') return inUse;
  return (await check(LOCATION_ALWAYS)) === 'granted' ? 'always' : 'foreground';
}

export const iosPermissions: Permissions = {
  async readLocation() {
    const [grant, provider] = await Promise.all([
      readGrant(),
      BackgroundGeolocation.getProviderState(),
    ]);
    return {
      grant,
      servicesOn: provider.enabled,
      precise: provider.accuracyAuthorization === AccuracyAuthorization.Full,
      batteryRestricted: false,
    };
  },

  async requestLocation() {
    const inUse = await request(LOCATION_WHEN_IN_USE);
    if (inUse === 'granted') await request(LOCATION_ALWAYS);
  },

  async readNotifications() {
    const { status } = await checkNotifications();
    return ACCESS[status];
  },

  async requestNotifications() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return ACCESS[status];
  },

  // iOS needs no permission to show a scheduled notification on time.
  canScheduleExactAlarms: async () => true,

  // iOS lets an app link only to its own settings.
  openSettings: page =>
    openSettings(page === 'notifications' ? 'notifications' : 'application'),
};
