// Replaces the native modules that jest-expo leaves without behavior.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// FlashList renders no rows without native layout measurements.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

// A marker renders its title as text, as the platform's callout does.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const fitToCoordinates = jest.fn();
  const animateToRegion = jest.fn();
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates, animateToRegion }));
    return createElement('MapView', props);
  }
  function Marker({ children, ...props }) {
    return createElement('Marker', props, children ?? createElement('Text', null, props.title));
  }
  return { __esModule: true, default: MapView, Marker, fitToCoordinates, animateToRegion };
});

// The configuration of a build with a maps key.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const { expo } = jest.requireActual('../../../app.json');
  const expoConfig = { ...expo, extra: { hasAndroidMapsKey: true } };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});
