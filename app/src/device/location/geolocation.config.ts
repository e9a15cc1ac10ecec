import {
  ActivityType,
  DesiredAccuracy,
  LocationFilterPolicy,
  LogLevel,
  PersistMode,
  type Config,
} from 'react-native-background-geolocation';
import type { LocationAccess } from '../../core/devices';
import { DAY } from '../../shared/theme';

export const FIX_INTERVAL_MS = 3000;

/** Dense fixes, parked or moving, and nothing else: the app keeps and uploads positions itself. */
export const geolocationConfig = (grant: LocationAccess['grant']): Config => ({
  geolocation: {
    desiredAccuracy: DesiredAccuracy.High,
    activityType: ActivityType.AutomotiveNavigation,
    // Android honours the interval only with no distance filter.
    distanceFilter: 0,
    locationUpdateInterval: FIX_INTERVAL_MS,
    fastestLocationUpdateInterval: 1000,
    allowIdenticalLocations: true,
    disableElasticity: true,
    pausesLocationUpdatesAutomatically: false,
    filter: { policy: LocationFilterPolicy.PassThrough },
    showsBackgroundLocationIndicator: true,
    // The library prompts whenever it is told to want more than it has.
    locationAuthorizationRequest: grant === 'always' ? 'Always' : 'WhenInUse',
    disableLocationAuthorizationAlert: true,
  },
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  persistence: {
    persistMode: PersistMode.None,
    disableProviderChangeRecord: true,
  },
  http: { autoSync: false },
  logger: { debug: false, logLevel: LogLevel.Off },
  app: {
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    notification: {
      title: 'Trip in progress',
      text: 'Sharing your position until the drop-off',
      channelName: 'Trip in progress',
      smallIcon: 'drawable/ic_notification',
      color: DAY.navy,
    },
  },
});
