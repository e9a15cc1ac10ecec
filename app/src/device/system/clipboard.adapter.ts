import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../core/devices';

export const clipboard: Clipboard = {
  copy: text => SystemClipboard.setString(text),
};
