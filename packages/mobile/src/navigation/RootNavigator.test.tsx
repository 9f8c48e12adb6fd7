import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios, { type AxiosAdapter } from 'axios';
import { AppState, Text } from 'react-native';
import { createFakeDependencies } from '../../testing/createFakeDependencies';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { SessionProvider } from '../context/SessionContext';
import { MINUTE_MS, SECOND_MS } from '../helpers/durations';
import { foreground$ } from '../services/deviceState';
import { SESSION_STORAGE_KEY } from '../services/session';
import { buildUserKey, readJson, writeJson } from '../services/storage';
import { RootNavigator } from './RootNavigator';
import { SignedInNavigator } from './SignedInNavigator';

jest.mock('./SignedInNavigator', () => ({ SignedInNavigator: jest.fn() }));

const SESSION = { userId: 'ana', token: 'token' };
const ACCOUNT = { user: { id: 'ana' }, memberships: [] };
const QUERIES_KEY = buildUserKey('ana', 'queries');
const QUEUE_KEY = buildUserKey('ana', 'queue');
const EXPIRY_TEXT = 'Your session has ended. Sign in again.';

const sendRequest = jest.fn<Promise<unknown>, Parameters<AxiosAdapter>>();

/** The second step runs the requests and timers that the renders of the first one started. */
async function advanceTime(durationMs = 2 * SECOND_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp({ isStorageLocked = false } = {}) {
  const dependencies = createFakeDependencies();
  const { secureStorage } = dependencies;
  await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(SESSION));
  if (isStorageLocked) {
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error());
  }
  renderWithProviders(
    <SessionProvider>
      <RootNavigator />
    </SessionProvider>,
    dependencies,
  );
  await advanceTime();
  return dependencies;
}

async function expireSession() {
  sendRequest.mockRejectedValue({
    isAxiosError: true,
    response: { status: 401, data: { code: 'unauthenticated' } },
  });
  await advanceTime(MINUTE_MS);
}

function mockHomeScreen() {
  jest.mocked(SignedInNavigator).mockImplementation(() => <Text>Home</Text>);
}

function mockRenderError() {
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(SignedInNavigator).mockImplementation(() => {
    throw new Error('Render failure');
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  axios.defaults.adapter = sendRequest as AxiosAdapter;
  sendRequest.mockImplementation(({ url }) =>
    url === '/me'
      ? Promise.resolve({ data: ACCOUNT })
      : Promise.reject(new Error('No response')),
  );
  mockHomeScreen();
});

test('a launch on a locked phone restores the session after the unlock', async () => {
  AppState.currentState = 'background';
  await launchApp({ isStorageLocked: true });

  foreground$.next();
  await advanceTime();

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('storage that is unreadable in the foreground leads to sign-in', async () => {
  await launchApp({ isStorageLocked: true });

  expect(screen.getByText('Continue with Test')).toBeOnTheScreen();
});

test('sign-in says that the session has expired', async () => {
  await launchApp();

  await expireSession();

  expect(screen.getByText(EXPIRY_TEXT)).toBeOnTheScreen();
});

test('an expired session removes the cached data', async () => {
  await launchApp();
  expect(await readJson(QUERIES_KEY)).not.toBeNull();

  await expireSession();

  expect(await readJson(QUERIES_KEY)).toBeNull();
});

test('an expired session keeps the stored queue', async () => {
  await writeJson(QUEUE_KEY, []);
  await launchApp();

  await expireSession();

  expect(await readJson(QUEUE_KEY)).toEqual([]);
});

test('an expired session cancels the pickup reminders', async () => {
  const { notifications } = await launchApp();

  await expireSession();

  expect(notifications.cancelAllNotifications).toHaveBeenCalled();
});

test('Retry mounts the screens again after a render error', async () => {
  mockRenderError();
  await launchApp();
  mockHomeScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('Sign out leaves a render error that repeats', async () => {
  mockRenderError();
  await launchApp();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await advanceTime();

  expect(screen.getByText('Continue with Test')).toBeOnTheScreen();
});
