import { Linking, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import {
  canScheduleExactAlarms,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  NotificationAccess,
  Permissions,
  SettingsPage,
} from '../../core/devices';
import { noteAnswer, readAccess } from './android-refusals';

const {
  ACCESS_FINE_LOCATION: FINE,
  ACCESS_COARSE_LOCATION: COARSE,
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
} = PERMISSIONS.ANDROID;

const FIRST_API_WITH_NOTIFICATION_PROMPT = 33;

const SETTINGS_PAGES: Record<SettingsPage, () => Promise<void>> = {
  app: () => openSettings('application'),
  notifications: () => openSettings('notifications'),
  alarms: () => openSettings('alarms'),
  location: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  battery: () =>
    Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
};

async function readNotifications(): Promise<NotificationAccess> {
  const granted = (await checkNotifications()).status === 'granted';
  if (Number(Platform.Version) < FIRST_API_WITH_NOTIFICATION_PROMPT) {
    return granted ? 'granted' : 'denied';
  }
  return readAccess('notifications', granted);
}

export const androidPermissions: Permissions = {
  async readLocation() {
    const [statuses, provider, batteryExempt] = await Promise.all([
      checkMultiple([FINE, COARSE, BACKGROUND]),
      BackgroundGeolocation.getProviderState(),
      BackgroundGeolocation.deviceSettings.isIgnoringBatteryOptimizations(),
    ]);
    const inUse = await readAccess('location', statuses[COARSE] === 'granted');
    // Before Android 10 this is `unavailable`, and one grant covers the background too.
    const reach = statuses[BACKGROUND] === 'denied' ? 'foreground' : 'always';
    return {
      grant: inUse === 'granted' ? reach : inUse,
      servicesOn: provider.enabled,
      precise: statuses[FINE] === 'granted',
      batteryRestricted: !batteryExempt,
    };
  },

  async requestLocation() {
    // Android ignores a request for precise location alone.
    const answers = await requestMultiple([FINE, COARSE]);
    await noteAnswer('location', answers[COARSE]);
    if (answers[COARSE] === 'granted') await request(BACKGROUND);
  },

  readNotifications,

  async requestNotifications() {
    const { status } = await requestNotifications();
    await noteAnswer('notifications', status);
    return readNotifications();
  },

  canScheduleExactAlarms,

  openSettings: page => SETTINGS_PAGES[page](),
};
