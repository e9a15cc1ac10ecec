import type { Runtime } from '../../app/src/runtime';
import type { LocalPushChannel } from './devices/push-channel';
import type { StandInPhone } from './stand-in-phone';

declare global {
  interface Window {
    /** How the desk and the journeys reach into the phone's page. */
    landau: { phone: StandInPhone; push: LocalPushChannel; runtime: Runtime };
  }
}
