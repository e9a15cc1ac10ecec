import BackgroundGeolocation from 'react-native-background-geolocation';
import type {
  AppPresence,
  Fix,
  LocationSource,
  Permissions,
} from '../../core/devices';
import { FIX_INTERVAL_MS, geolocationConfig } from './geolocation.config';
import { toFix } from './to-fix';

const STOP_SAMPLING_AT_M = 50;

export function createLocationSource(
  permissions: Pick<Permissions, 'readLocation'>,
  presence: Pick<AppPresence, 'onChange'>,
): LocationSource {
  /** Readies the library, and says whether it can be used without its prompting. */
  async function prepare(): Promise<boolean> {
    const { grant } = await permissions.readLocation();
    await BackgroundGeolocation.ready(geolocationConfig(grant));
    return grant === 'foreground' || grant === 'always';
  }

  async function currentFix(timeoutMs: number): Promise<Fix | null> {
    if (!(await prepare())) return null;
    const location = await BackgroundGeolocation.getCurrentPosition({
      timeout: Math.max(1, Math.floor(timeoutMs / 1000)),
      maximumAge: FIX_INTERVAL_MS,
      desiredAccuracy: STOP_SAMPLING_AT_M,
      persist: false,
    });
    return toFix(location);
  }

  // A failure shows when start() meets it, and must never keep stop() from stopping.
  const tryToPrepare = (): Promise<boolean> => prepare().catch(() => false);

  // The library wants ready() at every launch, and on Android for every new activity,
  // though JavaScript lives on.
  void tryToPrepare();
  presence.onChange(inFront => {
    if (inFront) void tryToPrepare();
  });

  return {
    async start() {
      if (!(await prepare())) throw new Error('Location is not allowed');
      await BackgroundGeolocation.start();
      // It starts out stationary, with GPS off.
      await BackgroundGeolocation.changePace(true);
    },

    async stop() {
      await tryToPrepare();
      await BackgroundGeolocation.stop();
    },

    onFix(listener) {
      const subscription = BackgroundGeolocation.onLocation(
        location => {
          const fix = toFix(location);
          if (fix) listener(fix);
        },
        // Without this, errors would arrive above as locations.
        () => {},
      );
      return () => subscription.remove();
    },

    requestFix: timeoutMs => currentFix(timeoutMs).catch(() => null),
  };
}
