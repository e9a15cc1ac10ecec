import { Platform } from 'react-native';
import notifee, { TriggerType } from 'react-native-notify-kit';
import type { Notifications } from '../../core/devices';
import { toAndroidNotification } from './android-notification';
import { toIosNotification } from './ios-notification';
import { onTap } from './notification-taps';

// The library throws for a time that has passed, which "in a moment" soon has.
const MIN_LEAD_MS = 2000;

const toNative =
  Platform.OS === 'ios' ? toIosNotification : toAndroidNotification;

export const notifications: Notifications = {
  async show(notification) {
    await notifee.displayNotification(await toNative(notification));
  },

  async schedule(notification, atMs) {
    await notifee.createTriggerNotification(await toNative(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(atMs, Date.now() + MIN_LEAD_MS),
    });
  },

  scheduledIds: () => notifee.getTriggerNotificationIds(),
  remove: id => notifee.cancelNotification(id),
  removeAll: () => notifee.cancelAllNotifications(),
  onOpen: onTap,
};
