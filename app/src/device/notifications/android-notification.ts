import notifee, {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import type { SystemNotification, Urgency } from '../../core/devices';
import { DAY } from '../../shared/theme';

const CHANNELS: Record<Urgency, Omit<AndroidChannel, 'id'>> = {
  urgent: {
    name: 'Offers and trip changes',
    importance: AndroidImportance.HIGH,
  },
  update: {
    name: 'Flights and other updates',
    importance: AndroidImportance.DEFAULT,
  },
  // A reminder also fires over the open app, so it sounds but does not pop up at a passenger.
  reminder: { name: 'Pickup reminders', importance: AndroidImportance.DEFAULT },
};

/** The library reads every Android title and body as HTML. */
const asHtml = (text: string): string =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');

export async function toAndroidNotification({
  id,
  title,
  body,
  urgency,
  target,
}: SystemNotification): Promise<Notification> {
  const channel = { ...CHANNELS[urgency], id: urgency, sound: 'default' };
  return {
    id,
    title: asHtml(title),
    body: asHtml(body),
    data: { ...target },
    android: {
      // Creating a channel that exists keeps the user's settings for it.
      channelId: await notifee.createChannel(channel),
      // Android 7 has no channels.
      importance: channel.importance,
      sound: channel.sound,
      smallIcon: 'ic_notification',
      color: DAY.navy,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
      }),
    },
  };
}
