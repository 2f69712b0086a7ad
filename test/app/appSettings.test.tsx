import { fireEvent, screen } from 'expo-router/testing-library';

import { api } from '@watthall/core/endpoints';

import { expo } from '../../app.json';
import { advanceTime, setUpApp } from '../support/app/setUpApp';
import { ResponseError } from '../support/app/StandInServer';

const app = setUpApp();

beforeEach(async () => {
  app.server.setHandler(api.account.updatePreferences, async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    return Object.assign(app.server.account.preferences, body);
  });
  await app.launchSignedIn('/settings');
});

async function toggleSwitch(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(100);
}

test('shows the version of the app', () => {
  expect(screen.getByText(`Watthall ${expo.version}`)).toBeOnTheScreen();
});

test.each([
  ['4', 'Enter 5 or more.'],
  ['241', 'Enter 240 or less.'],
])('refuses a background timeout of %s minutes', async (text, expectedError) => {
  fireEvent.changeText(screen.getByLabelText('Background timeout'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('keeps a change that is made while the previous one is being saved', async () => {
  await toggleSwitch('A rule fires');
  await toggleSwitch('A device does not respond');
  await advanceTime(2000);
  expect(app.server.account.preferences.alertKinds).toEqual(['controllerOffline']);
});

test('reverts a switch whose save failed', async () => {
  const error = new ResponseError(500, 'internal');
  app.server.setHandler(api.account.updatePreferences, () => Promise.reject(error));
  await toggleSwitch('A rule fires');
  expect(screen.getByRole('switch', { name: 'A rule fires' })).toBeChecked();
  expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
