import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { httpClient, setServerUrl } from '@/lib/api/client';
import { queryClient } from '@/lib/queryClient';
import { ServicesContext } from '@/lib/services';
import { hideToast } from '@/lib/toast';
import { startSession, useSessionState } from '@/stores/session';

import { LOCAL_TIME } from './records';
import { StandInServer } from './StandInServer';

export const SERVER_URL = 'https://127.0.0.1';

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1280, height: 800 } };
/** Longer than the throttle of the offline cache. */
export const CACHE_WRITE_DELAY_MS = 7000;
const TIME_STEP_MS = 500;

/** The contents of the mocked keychain. */
export const secureStoreItems: Map<string, string> = jest.requireMock('expo-secure-store').items;

const appStateListeners = new Set();

/** Advances the fake clock in steps, so that React renders between timers. */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
}

export async function changeAppState(state: 'active' | 'inactive' | 'background') {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

function resetMemory() {
  queryClient.clear();
  hideToast();
  useSessionState.setState(useSessionState.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}

/** Ends the app's process: its memory is lost and its storage stays. */
export async function killApp() {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
  resetMemory();
}

/** Starts the app at `url` with whatever session is stored. `routes` adds components by path. */
export async function launchApp(
  url = '/',
  { device = 'phone', fontScale = 1, services = {}, routes = {} } = {},
) {
  const size = { ...WINDOW_SIZES[device], scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
  const appServices = { serverUrl: SERVER_URL, ...services };
  const launchTime = Date.now();
  renderRouter(
    { appDir: 'app', overrides: routes },
    {
      initialUrl: url,
      wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
    },
  );
  // renderRouter resets the fake clock to the real time.
  jest.setSystemTime(launchTime);
  // The session, account, location and screen data each load after the previous one has rendered.
  for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await advanceTime(1);
}

/** Gives each test a fake clock, empty storage and a new `app.server`. */
export function setUpApp() {
  const app = {
    server: new StandInServer(),
    async launchSignedIn(url = '/', options = {}) {
      await startSession(app.server.validToken);
      resetMemory();
      await launchApp(url, options);
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse(LOCAL_TIME) });
    app.server = new StandInServer();
    httpClient.defaults.adapter = app.server.handleRequest;
    setServerUrl(SERVER_URL);
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    resetMemory();
    secureStoreItems.clear();
    await AsyncStorage.clear();
  });

  return app;
}
