import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import Geolocation from 'react-native-background-geolocation';
import * as System from 'react-native-permissions';
import { androidPermissions } from './android-permissions.adapter';
import { iosPermissions } from './ios-permissions.adapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-background-geolocation', () => ({
  AccuracyAuthorization: { Full: 0, Reduced: 1 },
  getProviderState: jest.fn(),
  deviceSettings: { isIgnoringBatteryOptimizations: jest.fn() },
}));

const shortName = permission => permission.split('.').pop();
const requested = () => System.request.mock.calls.flat().map(shortName);

/** Makes every check and request answer with these statuses. */
function systemAnswers(statuses) {
  const one = permission => statuses[shortName(permission)];
  const many = async permissions =>
    Object.fromEntries(permissions.map(name => [name, one(name)]));
  System.check.mockImplementation(async name => one(name));
  System.request.mockImplementation(async name => one(name));
  System.checkMultiple.mockImplementation(many);
  System.requestMultiple.mockImplementation(many);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  Geolocation.getProviderState.mockResolvedValue({
    enabled: true,
    accuracyAuthorization: 0,
  });
  Geolocation.deviceSettings.isIgnoringBatteryOptimizations.mockResolvedValue(
    true,
  );
});

describe('on iOS', () => {
  const location = (inUse, always) =>
    systemAnswers({ LOCATION_WHEN_IN_USE: inUse, LOCATION_ALWAYS: always });

  it.each([
    ['denied', 'denied', 'askable'],
    ['blocked', 'blocked', 'denied'],
    ['granted', 'blocked', 'foreground'],
    ['granted', 'granted', 'always'],
  ])('in use %s and always %s is %s', async (inUse, always, grant) => {
    location(inUse, always);
    expect(await iosPermissions.readLocation()).toEqual({
      grant,
      servicesOn: true,
      precise: true,
      batteryRestricted: false,
    });
  });

  it('names location that is off or approximate', async () => {
    location('granted', 'granted');
    Geolocation.getProviderState.mockResolvedValue({
      enabled: false,
      accuracyAuthorization: 1,
    });
    expect(await iosPermissions.readLocation()).toMatchObject({
      servicesOn: false,
      precise: false,
    });
  });

  it.each([
    ['granted', ['LOCATION_WHEN_IN_USE', 'LOCATION_ALWAYS']],
    ['blocked', ['LOCATION_WHEN_IN_USE']],
  ])('when the first prompt is %s, asks for %j', async (answer, prompts) => {
    location(answer, 'blocked');
    await iosPermissions.requestLocation();
    expect(requested()).toEqual(prompts);
  });

  it('tells notifications not asked for from refused', async () => {
    System.checkNotifications.mockResolvedValue({ status: 'denied' });
    System.requestNotifications.mockResolvedValue({ status: 'blocked' });
    expect(await iosPermissions.readNotifications()).toBe('askable');
    expect(await iosPermissions.requestNotifications()).toBe('denied');
  });
});

describe('on Android', () => {
  const location = (fine, coarse, background) =>
    systemAnswers({
      ACCESS_FINE_LOCATION: fine,
      ACCESS_COARSE_LOCATION: coarse,
      ACCESS_BACKGROUND_LOCATION: background,
    });
  const grant = async () => (await androidPermissions.readLocation()).grant;
  const onApi = level =>
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

  it.each([
    ['denied', 'denied', 'denied', { grant: 'askable' }],
    ['denied', 'granted', 'denied', { grant: 'foreground', precise: false }],
    ['granted', 'granted', 'granted', { grant: 'always', precise: true }],
    ['granted', 'granted', 'unavailable', { grant: 'always' }],
  ])(
    'fine %s, coarse %s and background %s is %j',
    async (fine, coarse, background, access) => {
      location(fine, coarse, background);
      expect(await androidPermissions.readLocation()).toMatchObject(access);
    },
  );

  it('names battery optimisation', async () => {
    Geolocation.deviceSettings.isIgnoringBatteryOptimizations.mockResolvedValue(
      false,
    );
    expect(await androidPermissions.readLocation()).toMatchObject({
      batteryRestricted: true,
    });
  });

  it('asks for the background after even an approximate grant', async () => {
    location('blocked', 'granted', 'denied');
    await androidPermissions.requestLocation();
    expect(requested()).toEqual(['ACCESS_BACKGROUND_LOCATION']);
  });

  it('remembers a final refusal until Settings lifts it', async () => {
    location('blocked', 'blocked', 'denied');
    await androidPermissions.requestLocation();
    expect(requested()).toEqual([]);

    location('denied', 'denied', 'denied');
    expect(await grant()).toBe('denied');
    location('granted', 'granted', 'denied');
    expect(await grant()).toBe('foreground');
    location('denied', 'denied', 'denied');
    expect(await grant()).toBe('askable');
  });

  it('can ask for notifications until they are refused for good', async () => {
    onApi(33);
    System.checkNotifications.mockResolvedValue({ status: 'denied' });
    System.requestNotifications.mockResolvedValue({ status: 'blocked' });
    expect(await androidPermissions.readNotifications()).toBe('askable');
    expect(await androidPermissions.requestNotifications()).toBe('denied');
    expect(await androidPermissions.readNotifications()).toBe('denied');
  });

  it('has no notification prompt before Android 13', async () => {
    onApi(32);
    System.checkNotifications.mockResolvedValue({ status: 'denied' });
    expect(await androidPermissions.readNotifications()).toBe('denied');
  });

  it('reports that exact alarms are not allowed', async () => {
    System.canScheduleExactAlarms.mockResolvedValueOnce(false);
    expect(await androidPermissions.canScheduleExactAlarms()).toBe(false);
  });

  it('opens the settings page for alarms', async () => {
    await androidPermissions.openSettings('alarms');
    expect(System.openSettings).toHaveBeenCalledWith('alarms');
  });

  it("opens the system's own page for location", async () => {
    await androidPermissions.openSettings('location');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});
