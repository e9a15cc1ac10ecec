import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Display } from '../../core/devices';

let holds = 0;

// Android rejects both calls once the activity is gone, and with it the screen to keep on.
const ignoreMissingActivity = (): void => {};

export const display: Display = {
  keepAwake() {
    const tag = `landau-${++holds}`;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
};
