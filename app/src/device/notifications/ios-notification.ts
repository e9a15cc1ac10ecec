import type { Notification } from 'react-native-notify-kit';
import type { SystemNotification } from '../../core/devices';

export const toIosNotification = ({
  id,
  title,
  body,
  urgency,
  target,
}: SystemNotification): Notification => ({
  id,
  title,
  body,
  data: { ...target },
  ios: {
    sound: 'default',
    threadId: target.tripId,
    interruptionLevel: urgency === 'update' ? 'active' : 'timeSensitive',
    // No system banner over the open app: a passenger may be looking at it.
    foregroundPresentationOptions: {
      alert: false,
      banner: false,
      list: true,
      sound: true,
    },
  },
});
