import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';

import { DEFAULT_PREFERENCES } from '@watthall/core/accounts/schemas';
import { api } from '@watthall/core/endpoints';

import { pressControl } from '../support/app/pressControl';
import {
  buildAccount,
  buildController,
  buildDevice,
  LOCAL_TIME,
  LOCATION_ID,
} from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const EDITING_LABELS =
  /^(Add controller|Rename controller|Delete controller|Replace controller|Restart|Full sync|Review and add|Add device)$/;

const app = setUpApp();

function buildDiscoveredUnits(type, count) {
  return Array.from({ length: count }, (_, index) => {
    const name = `${type} ${index + 1}`;
    return { kind: 'device', type, name, model: null, connection: { driver: 'zigbee2mqtt', name } };
  });
}

async function openController({ detail = {}, discoveredUnits = [] } = {}) {
  app.server.setHandler(api.controllers.listDiscovered, () => discoveredUnits);
  app.server.setHandler(api.controllers.addUnits, () => ({ devices: [], sensors: [], inputs: [] }));
  app.server.setHandler(api.controllers.get, () => ({
    ...buildController(),
    locations: [],
    units: [{ ...buildDevice({ name: 'Stairs', channel: 1 }), kind: 'device' as const }],
    health: null,
    configError: null,
    operation: null,
    rejections: [],
    ...detail,
  }));
  await app.launchSignedIn(`/locations/${LOCATION_ID}/controllers`, { device: 'tablet' });
  await advanceTime(100);
  await advanceTime(100);
}

test('a viewer sees the units and no editing control', async () => {
  app.server.account = buildAccount({ role: 'viewer' });
  await openController({ discoveredUnits: buildDiscoveredUnits('light', 1) });
  expect(screen.getByText('1 new unit found')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(EDITING_LABELS)).toEqual([]);
});

test('every editing control is disabled while offline', async () => {
  await openController({ discoveredUnits: buildDiscoveredUnits('light', 1) });
  app.server.isReachable = false;
  await advanceTime(4000);
  for (const control of screen.getAllByLabelText(EDITING_LABELS)) expect(control).toBeDisabled();
});

test('reported faults are listed', async () => {
  const driverFaults = [{ driver: 'modbus', channel: 1, message: 'Timed out' }];
  await openController({
    detail: {
      health: {
        backlogCount: 1200,
        clockDriftMs: -90_000,
        storageFault: 'diskFull',
        driverFaults,
        reportedAt: LOCAL_TIME,
      },
      configError: 'unknown driver',
      rejections: [
        { reason: 'unknownChannel', channel: 9, metric: 'kW', count: 3, lastAt: LOCAL_TIME },
      ],
    },
  });
  const expectedTexts = [
    '1,200',
    /^Behind/,
    /disk is full/,
    'Stairs (channel 1)',
    /Technical detail: unknown driver/,
    'No unit on this channel',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('a driver fault in German', () => {
  async function openFault(code) {
    app.server.account = buildAccount({ preferences: { ...DEFAULT_PREFERENCES, language: 'de' } });
    const driverFaults = [{ driver: 'modbus', channel: null, code, message: 'Timed out' }];
    const health = { backlogCount: 0, clockDriftMs: 0, storageFault: null, driverFaults };
    await openController({ detail: { health: { ...health, reportedAt: LOCAL_TIME } } });
  }

  test.each([
    ['noResponse', /^Das Gerät antwortet nicht/],
    ['codeOfNewerController', 'Der Controller meldet eine Störung.'],
    [undefined, 'Der Controller meldet eine Störung.'],
  ])('is explained by its code, %s', async (code, expectedText) => {
    await openFault(code);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps its driver and message for the electrician', async () => {
    await openFault('noResponse');
    expect(screen.getByText('Alle Komponenten an Modbus TCP')).toBeOnTheScreen();
    expect(screen.getByText('Technisches Detail: Timed out')).toBeOnTheScreen();
  });
});

test('a new key is copied to the clipboard', async () => {
  app.server.setHandler(api.controllers.create, () => ({ ...buildController(), key: 'new-key' }));
  await openController();
  await pressControl('button', 'Add controller');
  fireEvent.changeText(screen.getByLabelText('Serial'), 'WH-2');
  await pressControl('button', 'Save');
  await pressControl('button', 'Copy key');
  expect(setStringAsync).toHaveBeenCalledWith('new-key');
});

describe('commissioning', () => {
  async function openCommissioning(discoveredUnits) {
    await openController({ discoveredUnits });
    await pressControl('button', 'Review and add');
  }

  test('shows the one unanswered meter among hundreds of units', async () => {
    await openCommissioning([
      ...buildDiscoveredUnits('light', 300),
      ...buildDiscoveredUnits('meter', 1),
    ]);
    await pressControl('button', 'Add 301 units');
    expect(screen.getByRole('checkbox')).toHaveTextContent(/meter 1/);
    expect(app.server.getRequests(api.controllers.addUnits)).toEqual([]);
  });

  test('applies one answer to every unanswered meter', async () => {
    await openCommissioning(buildDiscoveredUnits('meter', 2));
    const [answerForAll] = screen.getAllByRole('radio', { name: 'No, sub-meter' });
    fireEvent.press(answerForAll);
    await pressControl('button', 'Add 2 units');
    const [{ body }] = app.server.getRequests(api.controllers.addUnits);
    expect(body.devices).toMatchObject([{ countsInTotal: false }, { countsInTotal: false }]);
  });

  test('rejects a channel that two units share', async () => {
    await openCommissioning(buildDiscoveredUnits('light', 2));
    for (const field of screen.getAllByLabelText('Channel')) fireEvent.changeText(field, '7');
    await pressControl('button', 'Add 2 units');
    expect(screen.getByText('Same as “light 1”.')).toBeOnTheScreen();
  });
});
