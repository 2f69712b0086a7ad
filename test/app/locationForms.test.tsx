import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { fireEvent, screen } from 'expo-router/testing-library';

import { api } from '@watthall/core/endpoints';

import {
  buildAccount,
  buildLocation,
  LOCATION_ID,
  ORGANIZATION_ID,
  USER_ID,
} from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';
import { ResponseError } from '../support/app/StandInServer';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const app = setUpApp();

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1500);
}

function fillLocationFields() {
  fireEvent.changeText(screen.getByLabelText('Location name'), 'North Depot');
  fireEvent.changeText(screen.getByLabelText('Latitude'), '53,551');
  fireEvent.changeText(screen.getByLabelText('Longitude'), '-9.993');
}

describe('onboarding', () => {
  beforeEach(() => {
    app.server.account = buildAccount({ organization: null, role: null });
  });

  test('does not treat a new user as a former member', async () => {
    await app.launchSignedIn();
    expect(screen).toHavePathname('/onboarding');
    expect(screen.queryByText(/no longer a member/)).toBeNull();
  });

  test('leads to the new location', async () => {
    app.server.setHandler(api.account.createOrganization, ({ body }) => {
      app.server.account = buildAccount();
      app.server.locations = [buildLocation(body.location)];
      return { organization: app.server.account.organization, location: app.server.locations[0] };
    });
    await app.launchSignedIn();
    fireEvent.changeText(screen.getByLabelText('Organisation name'), 'Harbour Estates');
    fillLocationFields();
    await pressButton('Create organisation');
    expect(screen).toHavePathname(`/locations/${LOCATION_ID}`);
  });

  test('joins the organization of a pending invitation', async () => {
    const id = crypto.randomUUID();
    app.server.account.invitations = [{ id, organizationName: 'Harbour Estates', role: 'viewer' }];
    app.server.setHandler(api.memberships.accept, () => {
      app.server.account = buildAccount({ role: 'viewer' });
      return {
        id,
        orgId: ORGANIZATION_ID,
        userId: USER_ID,
        email: 'user@example.com',
        role: 'viewer',
        status: 'active',
      };
    });
    await app.launchSignedIn();
    await pressButton('Join Harbour Estates');
    expect(screen).toHavePathname('/');
  });
});

test('onboarding tells a removed member why the team is gone', async () => {
  await app.launchSignedIn();
  app.server.account = buildAccount({ organization: null, role: null });
  await advanceTime(30_000);
  await advanceTime(1000);
  expect(screen.getByText(/no longer a member/)).toBeOnTheScreen();
});

describe('the form that adds a location', () => {
  beforeEach(async () => {
    app.server.setHandler(api.locations.create, ({ body }) => buildLocation(body));
    await app.launchSignedIn();
    await pressButton('Add location');
    fillLocationFields();
  });

  test('accepts either decimal mark in coordinates', async () => {
    await pressButton('Save');
    expect(app.server.getRequests(api.locations.create)[0].body).toMatchObject({
      lat: 53.551,
      lng: -9.993,
    });
  });

  test('fills both coordinates from a pasted pair', async () => {
    fireEvent.changeText(screen.getByLabelText('Latitude'), '48.137, 11.575');
    await pressButton('Save');
    expect(app.server.getRequests(api.locations.create)[0].body).toMatchObject({
      lat: 48.137,
      lng: 11.575,
    });
  });

  test('keeps the example visible beside an error', async () => {
    fireEvent.changeText(screen.getByLabelText('Latitude'), 'north');
    await pressButton('Save');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
    expect(screen.getByText('Such as 48.137° N')).toBeOnTheScreen();
  });

  test('shows a translated error for an invalid value', async () => {
    fireEvent.changeText(screen.getByLabelText('Latitude'), '91');
    await pressButton('Save');
    expect(screen.getByText('Enter 90 or less.')).toBeOnTheScreen();
  });

  test('shows a field error from the server', async () => {
    const error = new ResponseError(400, 'invalid', { fields: { name: 'is invalid' } });
    app.server.setHandler(api.locations.create, () => Promise.reject(error));
    await pressButton('Save');
    expect(screen.getByText('Check this entry.')).toBeOnTheScreen();
  });

  test('fills in the position of the device', async () => {
    jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
    jest
      .mocked(getCurrentPositionAsync)
      .mockResolvedValue({ coords: { latitude: 48.1371079, longitude: 11.5753822 } });
    await pressButton('Use my position');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.13711');
  });

  test('keeps the typed text when the user declines to discard it', async () => {
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Location name')).toHaveDisplayValue('North Depot');
  });

  test('closes when the user confirms the discard', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(screen.queryByLabelText('Location name')).toBeNull();
  });

  test('does not queue a save that failed offline', async () => {
    app.server.isReachable = false;
    await pressButton('Save');
    app.server.isReachable = true;
    await advanceTime(5000);
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect(app.server.getRequests(api.locations.create)).toEqual([]);
  });

  test('shows a toast and hides the control after a 403', async () => {
    app.server.account.role = 'viewer';
    await pressButton('Save');
    expect(screen.getByText('Your role does not allow this.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add location' })).toBeNull();
  });
});
