import NetInfo from '@react-native-community/netinfo';
import * as KeepAwake from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import Config from 'react-native-config';
import * as Keychain from 'react-native-keychain';
import * as Localize from 'react-native-localize';
import { readBuildSettings } from '../../config/build-settings';
import { createConnectivity } from './connectivity.adapter';
import { display } from './display.adapter';
import { keystore } from './keystore.adapter';
import { links } from './links.adapter';
import { locale } from './locale.adapter';
import { presence } from './presence.adapter';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  uses24HourClock: () => true,
  getCountry: jest.fn(),
  usesMetricSystem: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

describe('build settings', () => {
  const [ownKey, otherKey] =
    Platform.OS === 'ios'
      ? ['IOS_MAPS_KEY', 'ANDROID_MAPS_KEY']
      : ['ANDROID_MAPS_KEY', 'IOS_MAPS_KEY'];
  afterEach(() =>
    Object.keys(Config).forEach(name => (Config[name] = undefined)),
  );

  it("default to the dev server, and ignore the other platform's Maps key", () => {
    Config[otherKey] = 'key';
    expect(readBuildSettings()).toEqual({
      serverUrl: 'http://127.0.0.1:4000',
      version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      hasMapsKey: false,
    });
  });

  it('tidy the address as typed', () => {
    Config.SERVER_URL = ' https://landau.example.com/api/ ';
    Config[ownKey] = 'key';
    expect(readBuildSettings()).toMatchObject({
      serverUrl: 'https://landau.example.com/api',
      hasMapsKey: true,
    });
  });
});

describe('keystore', () => {
  it('tells an empty keystore from one that failed', async () => {
    Keychain.getGenericPassword
      .mockResolvedValueOnce({ password: 'tokens' })
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(new Error('locked'));
    expect(await keystore.read()).toBe('tokens');
    expect(await keystore.read()).toBeNull();
    await expect(keystore.read()).rejects.toThrow('locked');
  });

  it('keeps the secret on this phone, readable while it is locked', async () => {
    Keychain.setGenericPassword.mockResolvedValue({ storage: 'keychain' });
    await keystore.write('tokens');
    expect(Keychain.setGenericPassword.mock.calls[0].slice(1)).toMatchObject([
      'tokens',
      {
        accessible: 'after first unlock',
        storage: 'no prompt',
      },
    ]);
  });

  it('rejects a write that did not happen', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);
    await expect(keystore.write('tokens')).rejects.toThrow('keystore');
  });
});

describe('connectivity', () => {
  it('probes our server, not Google', async () => {
    createConnectivity('https://landau.example.com');
    const [[probe]] = NetInfo.configure.mock.calls;
    expect(probe.reachabilityUrl).toBe('https://landau.example.com/health');
    expect(await probe.reachabilityTest({ status: 200 })).toBe(true);
  });

  it.each([
    [true, true, true],
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])(
    'reads connected %s and reachable %s as %s',
    (isConnected, isInternetReachable, online) => {
      const listener = jest.fn();
      createConnectivity('https://landau.example.com').onChange(listener);
      const [[report]] = NetInfo.addEventListener.mock.calls;
      report({ isConnected, isInternetReachable });
      expect(listener.mock.calls).toEqual([[online]]);
    },
  );
});

it('does not take a system prompt for leaving the app', () => {
  const listener = jest.fn();
  presence.onChange(listener);
  const [[, report]] = AppState.addEventListener.mock.calls;
  ['inactive', 'active', 'inactive', 'background'].forEach(report);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('answers false for a link that no app takes', async () => {
  Linking.openURL.mockResolvedValueOnce().mockRejectedValueOnce(new Error());
  Linking.canOpenURL.mockRejectedValueOnce(new Error('scheme not declared'));
  expect(await links.open('tel:+13125550147')).toBe(true);
  expect(await links.open('sms:+13125550147')).toBe(false);
  expect(await links.canOpen('waze://')).toBe(false);
});

it.each([
  ['US', false, true],
  ['GB', true, true],
  ['DE', true, false],
])('in %s, where metric is %s, miles is %s', (country, metric, usesMiles) => {
  Localize.getCountry.mockReturnValue(country);
  Localize.usesMetricSystem.mockReturnValue(metric);
  expect(locale.habits()).toEqual({
    languageTag: 'en-GB',
    uses24Hours: true,
    usesMiles,
  });
});

it('lets go of only its own hold on the screen', () => {
  const release = display.keepAwake();
  display.keepAwake();
  release();
  const [first, second] = KeepAwake.activateKeepAwakeAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual([first]);
});
