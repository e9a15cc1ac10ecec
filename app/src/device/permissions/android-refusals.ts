import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PermissionStatus } from 'react-native-permissions';
import type { NotificationAccess } from '../../core/devices';

// Android says that it will not prompt again only in answer to a request. To a check,
// that looks the same as never having asked, so the answer is noted down.

type Subject = 'location' | 'notifications';

const keyFor = (subject: Subject): string => `landau/refused/${subject}`;

export async function noteAnswer(
  subject: Subject,
  answer: PermissionStatus,
): Promise<void> {
  if (answer === 'blocked') await AsyncStorage.setItem(keyFor(subject), answer);
}

export async function readAccess(
  subject: Subject,
  granted: boolean,
): Promise<NotificationAccess> {
  const refused = (await AsyncStorage.getItem(keyFor(subject))) !== null;
  if (!granted) return refused ? 'denied' : 'askable';
  if (refused) await AsyncStorage.removeItem(keyFor(subject));
  return 'granted';
}
