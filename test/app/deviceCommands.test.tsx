import { fireEvent, screen, within } from 'expo-router/testing-library';

import { COMMAND_TIMEOUT_MS } from '@watthall/core/commands/schemas';
import { api } from '@watthall/core/endpoints';

import {
  getCurrentLive,
  LIVE_POLL_INTERVAL_MS,
  openDevicesScreen,
} from '../support/app/devicesScreen';
import { buildController, buildDevice } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';
import { ResponseError } from '../support/app/StandInServer';

const app = setUpApp();
const CONFIRMATION_DELAY_MS = 510;
const SCHEDULE_CONTROL = {
  cause: { kind: 'schedule', name: 'Office lights' },
  until: null,
  next: null,
};

function openDimmer(overrides = {}) {
  return openDevicesScreen(app, [buildDevice({ level: 60, ...overrides })]);
}

function getDetailSwitch() {
  return within(screen.getByTestId('detail-pane')).getByRole('switch');
}

function getReadout() {
  return screen.getByTestId('readout');
}

async function setLevel(level) {
  fireEvent(screen.getByTestId('level-slider'), 'slidingComplete', level);
  await advanceTime(1);
}

function failRequests(endpoint, status, code) {
  app.server.setHandler(endpoint, () => {
    throw new ResponseError(status, code);
  });
}

it('shows a pending level beside the confirmed one', async () => {
  await openDimmer();
  await setLevel(40);
  expect(getReadout()).toHaveTextContent('40 %');
  expect(screen.getByText('Waiting for the device · was 60')).toBeOnTheScreen();
});

it('sends no command while the slider is dragged', async () => {
  await openDimmer();
  fireEvent(screen.getByTestId('level-slider'), 'slidingStart', 60);
  fireEvent(screen.getByTestId('level-slider'), 'valueChange', 45);
  await advanceTime(1);
  expect(getReadout()).toHaveTextContent('45 %');
  expect(app.server.getRequests(api.commands.create)).toEqual([]);
});

it('reverts to the confirmed level after the timeout', async () => {
  app.server.acknowledgementDelayMs = null;
  await openDimmer();
  await setLevel(40);
  await advanceTime(COMMAND_TIMEOUT_MS);
  expect(getReadout()).toHaveTextContent('60 %');
  expect(screen.getByText('Device did not respond')).toBeOnTheScreen();
});

it('keeps a confirmed level while polls fail', async () => {
  await openDimmer();
  failRequests(api.live.get, 500, 'internal');
  await setLevel(40);
  await advanceTime(4 * LIVE_POLL_INTERVAL_MS);
  expect(getReadout()).toHaveTextContent('40 %');
});

it('ignores a slow poll that read the state before the confirmation', async () => {
  const responseDelayMs = 2000;
  await openDimmer();
  app.server.setHandler(api.live.get, () => {
    const live = getCurrentLive(app.server);
    return new Promise((resolve) => setTimeout(resolve, responseDelayMs, live));
  });
  await advanceTime(LIVE_POLL_INTERVAL_MS);
  await setLevel(40);
  await advanceTime(responseDelayMs + 100);
  expect(getReadout()).toHaveTextContent('40 %');
});

it('stays pending until the latest of two rapid commands is confirmed', async () => {
  await openDimmer();
  await setLevel(40);
  app.server.acknowledgementDelayMs = null;
  await setLevel(20);
  await advanceTime(CONFIRMATION_DELAY_MS);
  expect(getReadout()).toHaveTextContent('20 %');
  expect(screen.getByText('Waiting for the device · was 40')).toBeOnTheScreen();
});

it('reports an unknown result when the connection is lost during a command', async () => {
  app.server.acknowledgementDelayMs = 2000;
  await openDimmer();
  await setLevel(40);
  app.server.isReachable = false;
  await advanceTime(COMMAND_TIMEOUT_MS + 2500);
  expect(getReadout()).toHaveTextContent('60 %');
  expect(screen.getByText('Command not confirmed')).toBeOnTheScreen();
});

it('learns the result when the connection returns in time', async () => {
  app.server.acknowledgementDelayMs = 2000;
  await openDimmer();
  await setLevel(40);
  app.server.isReachable = false;
  await advanceTime(2500);
  app.server.isReachable = true;
  await advanceTime(1000);
  expect(screen.getByText('Confirmed by the device')).toBeOnTheScreen();
});

it('reports a timeout after the location was closed', async () => {
  app.server.acknowledgementDelayMs = null;
  await openDimmer();
  await setLevel(40);
  fireEvent.press(screen.getByLabelText('Back'));
  await advanceTime(COMMAND_TIMEOUT_MS);
  expect(screen.getByText('Device did not respond')).toBeOnTheScreen();
});

it('reverts with the reason when the server refuses a command', async () => {
  await openDimmer();
  failRequests(api.commands.create, 400, 'levelNotSupported');
  await setLevel(40);
  expect(getReadout()).toHaveTextContent('60 %');
  expect(screen.getByText('This device can only be switched on and off.')).toBeOnTheScreen();
});

it('does not attribute a confirmed level to the previous cause', async () => {
  await openDimmer({ control: SCHEDULE_CONTROL });
  await setLevel(40);
  await advanceTime(CONFIRMATION_DELAY_MS);
  expect(screen.getByText('At 40 because of a command from user@example.com.')).toBeOnTheScreen();
});

it('holds the current level when a duration is selected', async () => {
  await openDimmer();
  fireEvent.press(screen.getByText('2 h'));
  await advanceTime(1);
  expect(app.server.getRequests(api.commands.create)[0].body).toEqual({
    action: 'setLevel',
    level: 60,
    hold: 120,
  });
});

it('disables the switch while the server is unreachable', async () => {
  await openDimmer();
  app.server.isReachable = false;
  await advanceTime(LIVE_POLL_INTERVAL_MS);
  expect(getDetailSwitch()).toBeDisabled();
});

it('disables the controls while the controller is offline', async () => {
  app.server.live.controllers = [buildController({ online: false })];
  await openDimmer({ state: 'unknown', level: null, reachable: false });
  expect(screen.getByLabelText('Switch on')).toBeDisabled();
});

it('does not show an earlier failure again after a successful retry', async () => {
  app.server.acknowledgementDelayMs = null;
  await openDimmer();
  await setLevel(40);
  await advanceTime(COMMAND_TIMEOUT_MS);
  app.server.acknowledgementDelayMs = 500;
  await setLevel(40);
  await advanceTime(4 * LIVE_POLL_INTERVAL_MS);
  expect(screen.queryByText('No response')).not.toBeOnTheScreen();
});
