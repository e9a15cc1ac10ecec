import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { BuildSettings } from '../config/build-settings';
import type { Devices } from '../core/devices';
import { createLocationSource } from './location/location.adapter';
import { photos } from './media/photos.adapter';
import { RouteMap } from './media/route-map.component';
import { SignaturePad } from './media/signature-pad.component';
import { notifications } from './notifications/notifications.adapter';
import { androidPermissions } from './permissions/android-permissions.adapter';
import { iosPermissions } from './permissions/ios-permissions.adapter';
import { clipboard } from './system/clipboard.adapter';
import { clock } from './system/clock.adapter';
import { createConnectivity } from './system/connectivity.adapter';
import { display } from './system/display.adapter';
import { keystore } from './system/keystore.adapter';
import { links } from './system/links.adapter';
import { locale } from './system/locale.adapter';
import { presence } from './system/presence.adapter';

export { registerBackgroundTasks } from './background-tasks';

export function createDevices(settings: BuildSettings): Devices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const permissions = platform === 'ios' ? iosPermissions : androidPermissions;
  return {
    platform,
    storage: AsyncStorage,
    keystore,
    connectivity: createConnectivity(settings.serverUrl),
    presence,
    clock,
    locale,
    location: createLocationSource(permissions, presence),
    permissions,
    notifications,
    links,
    clipboard,
    photos,
    display,
    SignaturePad,
    RouteMap: settings.hasMapsKey ? RouteMap : null,
  };
}
