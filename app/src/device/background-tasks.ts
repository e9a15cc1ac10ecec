import BackgroundFetch from 'react-native-background-fetch';
import BackgroundGeolocation, {
  type Location,
} from 'react-native-background-geolocation';
import notifee, { EventType } from 'react-native-notify-kit';
import type { BackgroundWork } from '../core/devices';
import { toFix } from './location/to-fix';
import { reportTap } from './notifications/notification-taps';

// Neither system wakes an app more often.
const SYNC_INTERVAL_MIN = 15;

/** Android sends fixes here once the app has been swiped away, and after a reboot. */
function registerHeadlessFixes(work: BackgroundWork): void {
  BackgroundGeolocation.registerHeadlessTask(async ({ name, params }) => {
    // The trip may have ended while the phone was off.
    if (name === 'boot') await work.catchUp();
    const fix = name === 'location' ? toFix(params as Location) : null;
    if (fix) await work.receiveFix(fix);
  });
}

function registerPeriodicSync(work: BackgroundWork): void {
  const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
  const sync = (taskId: string): Promise<void> =>
    work.catchUp().finally(() => finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : sync(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: SYNC_INTERVAL_MIN,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    sync,
    finish,
  ).catch(() => {
    // iOS refuses while Background App Refresh is off. The server mails what goes unseen.
  });
}

/** The library reports a tap, the launching one too, to exactly one of these. */
function registerNotificationTaps(work: BackgroundWork): void {
  notifee.onForegroundEvent(({ type, detail }) => {
    if (type === EventType.PRESS) reportTap(detail.notification);
  });
  notifee.onBackgroundEvent(async ({ type, detail }) => {
    if (type !== EventType.PRESS) return;
    reportTap(detail.notification);
    await work.catchUp();
  });
}

export function registerBackgroundTasks(work: BackgroundWork): void {
  registerHeadlessFixes(work);
  registerPeriodicSync(work);
  registerNotificationTaps(work);
}
