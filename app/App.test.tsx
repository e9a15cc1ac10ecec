import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Pressable, RefreshControl } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MemoryServer } from '../test/memory-server/memory-server';
import { TestPhone } from '../test/support/test-phone';
import { App } from './App';

function SignaturePad({ ref, onChange }) {
  useImperativeHandle(ref, () => ({ clear: () => onChange(null) }));
  return (
    <Pressable
      role="button"
      aria-label="Draw"
      onPress={() => onChange('aW5r')}
    />
  );
}

let server: MemoryServer;
let phone: TestPhone;

/** Lets storage, calls and the rest after a tap run out. */
const settle = (ms = 1000) =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(50);
    phone.clock.advance(ms);
    await jest.advanceTimersByTimeAsync(50);
  });

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function signIn({ email, password }, parts = {}) {
  phone = new TestPhone('', {
    network: server.adapter,
    SignaturePad,
    ...parts,
  });
  render(<App runtime={phone.runtime} />);
  await settle();
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

function driverWith(status, fields = {}) {
  const driver = server.addUser(fields);
  const trip = server.offer(driver.id);
  if (status !== 'offered') {
    server.bookings.get(trip.id)!.holders.set(driver.id, true);
    server.change(trip, { status, acceptedAt: new Date().toISOString() });
  }
  return { driver, trip };
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new MemoryServer();
});
afterEach(() => phone.kill());

test('a disabled account is told whom to ask', async () => {
  await signIn(server.addUser({ active: false }));
  expect(
    screen.getByText('Account disabled, contact your dispatcher'),
  ).toBeVisible();
});

test('a trip goes from offer to signature', async () => {
  const { driver, trip } = driverWith('offered');
  await signIn(driver);
  await press('Accept');
  expect(screen.getByText('No trips assigned yet')).toBeVisible();

  await press('Upcoming', 'tab');
  for (const stage of [
    "I'm en route",
    "I'm on location",
    'Passenger on board',
    'Drop off and sign',
  ])
    await press(stage);
  await press('Complete trip');
  expect(
    screen.getByText('A signature is needed to complete the trip'),
  ).toBeVisible();

  await press('Draw');
  await press('Complete trip');
  expect(trip).toMatchObject({
    status: 'completed',
    signature: { signerName: 'Kwame Osei' },
  });
  expect(phone.gps.tracking.get()).toBe(false);
});

describe('with a long poll that hears nothing', () => {
  const network = request =>
    request.params?.wait
      ? new Promise((_, reject) =>
          request.signal.addEventListener('abort', reject),
        )
      : server.adapter(request);

  test('accepting a reassigned offer says so and refreshes the list', async () => {
    const { driver, trip } = driverWith('offered');
    await signIn(driver, { network });
    server.offer(server.addUser().id, trip.id);
    await press('Accept');
    expect(screen.getByText('Trip was reassigned')).toBeOnTheScreen();
    expect(screen.getByText('No trips assigned yet')).toBeVisible();
  });

  test('pulling the list down brings a new offer', async () => {
    const driver = server.addUser();
    await signIn(driver, { network });
    server.offer(driver.id);
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await settle();
    expect(
      screen.getByRole('tab', { name: 'Offered, 1 waiting' }),
    ).toBeVisible();
  });
});

test.each([true, false])(
  'Trip Detail has a Charges panel: %s',
  async canViewCharges => {
    await signIn(driverWith('accepted', { canViewCharges }).driver);
    await press(/Osei/);
    expect(screen.getByText('Kwame Osei')).toBeVisible();
    expect(
      screen.queryByRole('button', { name: 'Charge card on file' }) !== null,
    ).toBe(canViewCharges);
  },
);

test.each([
  ['Navigate', [/Osei/, 'Navigate'], /^Start in /],
  ['Message', [/Osei/, 'Message'], 'Send text'],
  ['Greet Sign', [/Osei/, 'Greet Sign'], 'Close'],
  ['Edit profile', ['Profile', /^Edit/], 'Save'],
  ['Change password', ['Profile', 'Change password'], 'Save password'],
])('%s renders its main action', async (_, buttonPath, expectedAction) => {
  await signIn(driverWith('accepted').driver);
  for (const buttonName of buttonPath) await press(buttonName);
  expect(
    screen.getByRole('button', { name: expectedAction }),
  ).toBeOnTheScreen();
});

test('Charge Confirm opens in a sheet', async () => {
  // The bottom sheet warns that the test renderer has no native scroll view.
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await signIn(driverWith('accepted', { canViewCharges: true }).driver);
  await press(/Osei/);
  await press('Charge card on file');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  warn.mockRestore();
});

test('a sheet that is closed before its first layout is removed', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await signIn(driverWith('offered').driver);
  await press('Decline');
  await press('Keep offer');
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.UNSAFE_queryByType(GestureHandlerRootView)).toBeNull();
  warn.mockRestore();
});

test('an offer within one city shows its drop-off address', async () => {
  const { driver, trip } = driverWith('offered');
  server.change(trip, { pickupCity: 'Chicago', dropoffCity: 'Chicago' });
  await signIn(driver);
  expect(screen.getByText(trip.dropoffAddress)).toBeVisible();
});

test('a crash in one screen shows a way back and keeps the queue', async () => {
  const reported = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  const { driver, trip } = driverWith('on_location');
  await signIn(driver, {
    SignaturePad() {
      throw new Error('The web view died');
    },
  });
  phone.set({ airplane: true });
  await press('Passenger on board');
  await press('Drop off and sign');
  expect(screen.getByText('This screen had a problem')).toBeVisible();
  reported.mockRestore();

  await press('Go back');
  expect(
    screen.getByText(/1 entry will upload when you reconnect/),
  ).toBeVisible();
  phone.set({ airplane: false });
  await settle(5000);
  await waitFor(() => expect(trip.status).toBe('passenger_on_board'));
});
