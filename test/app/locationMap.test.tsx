import Constants from 'expo-constants';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { buildAccount, buildLocation } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

const app = setUpApp();
const { fitToCoordinates, animateToRegion } = jest.requireMock('react-native-maps');

const office = buildLocation();
const showroom = buildLocation({ id: crypto.randomUUID(), name: 'Showroom' });
const depot = buildLocation({
  id: crypto.randomUUID(),
  name: 'North Depot',
  lat: 57.76,
  lng: 11.99,
  buildingKey: '57.76000,11.99000',
});

beforeEach(() => {
  app.server.locations = [office, showroom, depot];
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  fitToCoordinates.mockClear();
});

function getCluster() {
  return screen.getByLabelText('2 locations in this building');
}

function fireMapEvents(...eventNames) {
  eventNames.forEach((eventName) => fireEvent(screen.getByTestId('location-map'), eventName));
}

function listLocationNames() {
  return screen
    .getAllByText(/^(Harbour Office|Showroom|North Depot)$/)
    .map((text) => text.props.children);
}

describe('the map', () => {
  test('shows one pin with a count for the locations of one building', async () => {
    await app.launchSignedIn();
    expect(getCluster()).toHaveTextContent('2');
  });

  test('opens a location from the sheet of its cluster', async () => {
    await app.launchSignedIn();
    fireEvent.press(getCluster());
    fireEvent.press(await screen.findByText('Showroom'));
    await advanceTime(500);
    expect(screen).toHavePathname(`/locations/${showroom.id}`);
  });

  test('closes the sheet of a cluster', async () => {
    await app.launchSignedIn();
    fireEvent.press(getCluster());
    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
    await advanceTime(500);
    expect(screen.queryByText('Showroom')).toBeNull();
  });

  test('opens a single location from its callout', async () => {
    await app.launchSignedIn();
    fireEvent(screen.getByLabelText('North Depot'), 'calloutPress');
    await advanceTime(500);
    expect(screen).toHavePathname(`/locations/${depot.id}`);
  });

  test('fits every building only once it is ready and has a size', async () => {
    await app.launchSignedIn();
    fireMapEvents('mapReady');
    expect(fitToCoordinates).not.toHaveBeenCalled();
    fireMapEvents('layout');
    expect(fitToCoordinates.mock.calls[0][0]).toEqual([
      { latitude: 53.54, longitude: 9.99 },
      { latitude: 57.76, longitude: 11.99 },
    ]);
  });

  test('centers on a single building', async () => {
    app.server.locations = [office, showroom];
    await app.launchSignedIn();
    fireMapEvents('layout', 'mapReady');
    expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 53.54, longitude: 9.99 });
  });
});

test('without a maps key, only Android shows the table instead of the map', async () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  await app.launchSignedIn();
  expect({
    hasMap: screen.queryByTestId('location-map') !== null,
    hasTable: screen.queryByText('Floor area') !== null,
  }).toEqual({ hasMap: Platform.OS === 'ios', hasTable: Platform.OS === 'android' });
});

test('the table sorts by a column', async () => {
  await app.launchSignedIn();
  fireEvent.press(screen.getByRole('radio', { name: 'Table' }));
  fireEvent.press(screen.getByRole('button', { name: 'Sort by Name, ascending' }));
  expect(listLocationNames()).toEqual(['Showroom', 'North Depot', 'Harbour Office']);
});

test('an admin without locations is asked to add the first', async () => {
  app.server.locations = [];
  await app.launchSignedIn();
  expect(screen.getByText('Add your first location')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add location' })).toBeEnabled();
});

test('an operator cannot add a location', async () => {
  app.server.account = buildAccount({ role: 'operator' });
  await app.launchSignedIn();
  expect(screen.queryByRole('button', { name: 'Add location' })).toBeNull();
});
