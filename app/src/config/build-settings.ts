import { Platform } from 'react-native';
import Config from 'react-native-config';
import { version } from '../../package.json';
import type { AppConfig } from './app-config.interface';

// Only a debug build can lack an address: a release refuses to build without one.
const LOCAL_SERVER_URL = 'http://127.0.0.1:4000';

const setting = (name: string): string => Config[name]?.trim() ?? '';

export interface BuildSettings extends AppConfig {
  hasMapsKey: boolean;
}

/** What Gradle or Xcode compiled in from app/.env or app/.env.release. */
export function readBuildSettings(): BuildSettings {
  const mapsKey = Platform.OS === 'ios' ? 'IOS_MAPS_KEY' : 'ANDROID_MAPS_KEY';
  return {
    serverUrl: setting('SERVER_URL').replace(/\/+$/, '') || LOCAL_SERVER_URL,
    version,
    hasMapsKey: setting(mapsKey) !== '',
  };
}
