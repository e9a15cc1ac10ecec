import { AppState } from 'react-native';
import type { AppPresence } from '../../core/devices';

// An `inactive` iPhone app is still on screen, under a prompt or Control Centre.
export const presence: AppPresence = {
  isInFront: () =>
    AppState.currentState === 'active' || AppState.currentState === 'inactive',

  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
