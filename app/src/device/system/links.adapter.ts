import { Linking } from 'react-native';
import type { Links } from '../../core/devices';

export const links: Links = {
  open: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  canOpen: url => Linking.canOpenURL(url).catch(() => false),
};
