// Location and notifications reach the app both directly and through background tasks.
import { Platform } from 'react-native';
import Fetch from 'react-native-background-fetch';
import Geolocation from 'react-native-background-geolocation';
import notifee, { EventType } from 'react-native-notify-kit';
import { registerBackgroundTasks } from './background-tasks';
import { createLocationSource } from './location/location.adapter';
import { notifications } from './notifications/notifications.adapter';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('react-native-background-geolocation', () => ({
  ...require('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: {
    ready: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    changePace: jest.fn(),
    onLocation: jest.fn(),
    getCurrentPosition: jest.fn(),
    registerHeadlessTask: jest.fn(),
  },
}));

const work = { receiveFix: jest.fn(), catchUp: jest.fn(async () => {}) };
const firstArgument = mocked => mocked.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  registerBackgroundTasks(work);
});

describe('location', () => {
  const parked = {
    timestamp: '2027-03-04T14:05:00.250Z',
    coords: {
      latitude: 41.88,
      longitude: -87.63,
      accuracy: 8,
      speed: 0,
      heading: -1,
    },
  };
  const fix = {
    lat: 41.88,
    lng: -87.63,
    accuracyM: 8,
    speedMps: 0,
    heading: null,
    atMs: Date.UTC(2027, 2, 4, 14, 5, 0, 250),
  };
  const presence = { onChange: jest.fn() };
  const sourceWith = grant =>
    createLocationSource({ readLocation: async () => ({ grant }) }, presence);

  it('passes fixes on, but not samples or errors', () => {
    const listener = jest.fn();
    sourceWith('always').onFix(listener);
    const [report, fail] = Geolocation.onLocation.mock.lastCall;
    report({ ...parked, sample: true });
    fail(408);
    report(parked);
    expect(listener.mock.calls).toEqual([[fix]]);
  });

  it('passes them on from the headless task too', async () => {
    const task = firstArgument(Geolocation.registerHeadlessTask);
    await task({ name: 'terminate', params: {} });
    await task({ name: 'location', params: { ...parked, sample: true } });
    await task({ name: 'location', params: parked });
    expect(work.receiveFix.mock.calls).toEqual([[fix]]);
  });

  it('catches up after a reboot', async () => {
    await firstArgument(Geolocation.registerHeadlessTask)({ name: 'boot' });
    expect(work.catchUp).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['always', 'Always'],
    ['foreground', 'WhenInUse'],
  ])(
    'with %s access, tracks and wants no more than %s',
    async (grant, want) => {
      await sourceWith(grant).start();
      expect(firstArgument(Geolocation.ready)).toMatchObject({
        geolocation: { locationAuthorizationRequest: want, distanceFilter: 0 },
        persistence: { persistMode: 0 },
      });
      expect(Geolocation.start).toHaveBeenCalled();
      expect(Geolocation.changePace).toHaveBeenCalledWith(true);
    },
  );

  it.each(['askable', 'denied'])('never prompts while %s', async grant => {
    const source = sourceWith(grant);
    await expect(source.start()).rejects.toThrow('not allowed');
    expect(await source.requestFix(5000)).toBeNull();
    expect(Geolocation.start).not.toHaveBeenCalled();
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('readies the library at launch and on each return to the front', async () => {
    sourceWith('always');
    [false, true].forEach(firstArgument(presence.onChange));
    await new Promise(setImmediate);
    expect(Geolocation.ready).toHaveBeenCalledTimes(2);
  });

  it('stops even when the permission cannot be read', async () => {
    const readLocation = () => Promise.reject(new Error('storage failed'));
    await createLocationSource({ readLocation }, presence).stop();
    expect(Geolocation.stop).toHaveBeenCalled();
  });

  it('gives one fix, or null after a timeout in seconds', async () => {
    const source = sourceWith('foreground');
    Geolocation.getCurrentPosition
      .mockResolvedValueOnce(parked)
      .mockRejectedValueOnce(new Error('408'));
    expect(await source.requestFix(5000)).toEqual(fix);
    expect(await source.requestFix(5000)).toBeNull();
    expect(firstArgument(Geolocation.getCurrentPosition).timeout).toBe(5);
  });
});

describe('the periodic sync', () => {
  it('tells the system that it is done only after catching up', async () => {
    const [, onWake] = Fetch.configure.mock.lastCall;
    const woken = onWake('fetch');
    expect(work.catchUp).toHaveBeenCalled();
    expect(Fetch.finish).not.toHaveBeenCalled();
    await woken;
    expect(Fetch.finish).toHaveBeenCalledWith('fetch');
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('headless, with timeout %s, syncs %i times', async (timeout, syncs) => {
    await firstArgument(Fetch.registerHeadlessTask)({ taskId: 'job', timeout });
    expect(work.catchUp).toHaveBeenCalledTimes(syncs);
    expect(Fetch.finish).toHaveBeenCalledWith('job');
  });
});

describe('notifications', () => {
  const target = { type: 'trip_offered', tripId: 'trip', userId: 'dana' };
  const offer = {
    id: 'offer',
    title: 'Smith & <b>Sons</b>',
    body: 'Gate <B32>\nR&amp;D',
    urgency: 'urgent',
    target,
  };
  const event = (type, data = target) => ({
    type,
    detail: { notification: { data } },
  });

  it('keep text as text', async () => {
    await notifications.show(offer);
    expect(firstArgument(notifee.displayNotification)).toMatchObject({
      id: 'offer',
      data: target,
      ...Platform.select({
        ios: { title: offer.title, body: offer.body },
        android: {
          title: 'Smith &amp; &lt;b&gt;Sons&lt;/b&gt;',
          body: 'Gate &lt;B32&gt;<br>R&amp;amp;D',
          android: { style: { text: 'Gate &lt;B32&gt;<br>R&amp;amp;D' } },
        },
      }),
    });
  });

  it.each([
    ['urgent', 4, 'timeSensitive'],
    ['update', 3, 'active'],
    ['reminder', 3, 'timeSensitive'],
  ])('rank %s', async (urgency, importance, interruptionLevel) => {
    await notifications.show({ ...offer, urgency });
    expect(firstArgument(notifee.displayNotification)).toMatchObject(
      Platform.select({
        ios: { ios: { interruptionLevel } },
        android: { android: { channelId: urgency, importance } },
      }),
    );
  });

  it('fire at their time, or at once if it has just passed', async () => {
    const inAnHour = Date.now() + 3_600_000;
    await notifications.schedule(offer, inAnHour);
    const now = Date.now();
    await notifications.schedule(offer, now - 5);
    const [[, later], [, due]] = notifee.createTriggerNotification.mock.calls;
    expect(later.timestamp).toBe(inAnHour);
    expect(due.timestamp).toBeGreaterThan(now);
  });

  it('report the launching tap once, to whoever listens first', async () => {
    await firstArgument(notifee.onBackgroundEvent)(event(EventType.PRESS));
    const listener = jest.fn();
    notifications.onOpen(listener)();
    notifications.onOpen(listener)();
    expect(listener.mock.calls).toEqual([[target]]);
    expect(work.catchUp).toHaveBeenCalledTimes(1);
  });

  it('report only taps, and only on our own', async () => {
    const listener = jest.fn();
    const stopListening = notifications.onOpen(listener);
    const inFront = firstArgument(notifee.onForegroundEvent);
    await firstArgument(notifee.onBackgroundEvent)(event(EventType.DELIVERED));
    inFront(event(EventType.DISMISSED));
    inFront(event(EventType.PRESS, { campaign: 'other' }));
    inFront(event(EventType.PRESS));
    stopListening();
    expect(listener.mock.calls).toEqual([[target]]);
    expect(work.catchUp).not.toHaveBeenCalled();
  });
});
