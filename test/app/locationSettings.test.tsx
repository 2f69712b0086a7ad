import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { MAX_IMPORT_BYTES } from '@watthall/core/bills/schemas';
import { api } from '@watthall/core/endpoints';

import { pickDate } from '../support/app/pickers';
import { buildAccount, buildLocation, LOCATION_ID } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';
import { ResponseError } from '../support/app/StandInServer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const app = setUpApp();

const MIX = {
  locationId: LOCATION_ID,
  validFrom: '2026-01-01',
  sources: [{ kind: 'grid', sharePct: 100, kgCO2PerKWh: 0.38 }],
  version: 3,
};
const BILL = {
  id: crypto.randomUUID(),
  locationId: LOCATION_ID,
  from: '2026-01-01',
  to: '2026-01-31',
  kwh: 310,
  reference: null,
  version: 3,
};
const SOCIAL_RECORDS = [
  { category: 'diversity', indicator: 'employees', value: 40 },
  { category: 'inclusion', indicator: 'entitledToFamilyLeave', value: 35 },
].map((entry) => ({ ...entry, locationId: LOCATION_ID, year: 2027, version: 3 }));
const EASTER = { name: 'Easter', from: '2027-03-26', to: '2027-03-29' };

beforeEach(() => {
  app.server.setHandler(api.energyMix.list, () => [MIX]);
  app.server.setHandler(api.energyMix.save, () => MIX);
  app.server.setHandler(api.bills.list, () => [BILL]);
  app.server.setHandler(api.social.list, () => SOCIAL_RECORDS);
  app.server.setHandler(api.social.save, () => SOCIAL_RECORDS);
});

function openSection(section) {
  return app.launchSignedIn(`/locations/${LOCATION_ID}/settings?selected=${section}`);
}

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(1);
  await advanceTime(1);
}

function refuseStaleVersion(): never {
  throw new ResponseError(409, 'staleVersion');
}

function listBodies(endpoint) {
  return app.server.getRequests(endpoint).map((request) => request.body);
}

test.each([
  ['general', '420 ppm'],
  ['hours', 'Monday'],
  ['closedDays', 'Easter'],
  ['energyMix', '0.38 kg/kWh'],
  ['bills', '310 kWh'],
  ['social', '40'],
])('a viewer sees the %s section without editing controls', async (section, expectedText) => {
  app.server.account = buildAccount({ role: 'viewer' });
  app.server.locations = [buildLocation({ closedDays: [EASTER] })];
  await openSection(section);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(
    screen.queryAllByLabelText(/^(Add|Change|Copy|Delete|Edit|Import|Remove|Save)/),
  ).toHaveLength(0);
});

test('adding a closed day keeps one that another user added meanwhile', async () => {
  app.server.setHandler(api.locations.setClosedDays, ({ body }) => body);
  await openSection('closedDays');
  await pressButton('Add closed days');
  fireEvent.changeText(screen.getByLabelText('Occasion'), 'May Day');
  await pickDate('First day', new Date(2027, 4, 1, 12));
  app.server.locations = [buildLocation({ closedDays: [EASTER] })];
  await pressButton('Save');
  expect(listBodies(api.locations.setClosedDays)).toEqual([
    [EASTER, { name: 'May Day', from: '2027-05-01', to: '2027-05-01' }],
  ]);
});

describe.each([
  {
    section: 'general',
    endpoint: api.locations.update,
    editForm: () => fireEvent.changeText(screen.getByLabelText('Floor area'), '900'),
    otherEdit: { floorAreaM2: 500 },
    expectedRequest: { body: { version: 1 } },
  },
  {
    section: 'hours',
    endpoint: api.locations.setHours,
    editForm: () => fireEvent.press(screen.getByLabelText('Monday open 24 h')),
    otherEdit: { hours: [] },
    expectedRequest: { query: { version: 1 } },
  },
])(
  'when someone else saves the $section section first',
  ({ section, endpoint, editForm, otherEdit, expectedRequest }) => {
    beforeEach(async () => {
      app.server.setHandler(endpoint, refuseStaleVersion);
      await openSection(section);
      editForm();
      app.server.locations = [buildLocation({ ...otherEdit, version: 2 })];
      await advanceTime(4000);
    });

    test('the form warns before saving', () => {
      expect(
        screen.getByText(/Someone else changed this while you were editing/),
      ).toBeOnTheScreen();
    });

    test('saving sends the version that was edited, and shows the refusal', async () => {
      await pressButton('Save');
      expect(app.server.getRequests(endpoint)).toMatchObject([expectedRequest]);
      expect(screen.getByText(/Not saved: someone else changed this first/)).toBeOnTheScreen();
    });
  },
);

test('the delete dialog links to the partner pack', async () => {
  await app.launchSignedIn(`/locations/${LOCATION_ID}/settings`);
  await pressButton('Delete location');
  await pressButton('Export partner pack first');
  expect(screen).toHavePathnameWithParams(`/locations/${LOCATION_ID}/reports?export=pack`);
});

describe('changing the energy mix', () => {
  beforeEach(async () => {
    await openSection('energyMix');
    await pressButton('Change mix');
    fireEvent.changeText(screen.getByLabelText('CO₂ factor'), '0,363');
  });

  test('asks whether it is a correction before saving', async () => {
    await pressButton('Save');
    expect(
      screen.getByText('Choose whether this corrects the mix or starts a new one.'),
    ).toBeOnTheScreen();
    expect(listBodies(api.energyMix.save)).toEqual([]);
  });

  test.each([
    ['Correct this mix', '2026-01-01', 3],
    ['Start a new mix', '2027-01-07', 0],
  ])('"%s" saves it from %s, based on version %i', async (choice, validFrom, version) => {
    fireEvent.press(screen.getByText(choice));
    await pressButton('Save');
    expect(app.server.getRequests(api.energyMix.save)).toMatchObject([
      { query: { version }, body: { validFrom, sources: [{ kgCO2PerKWh: 0.363 }] } },
    ]);
  });

  test('a new mix cannot overwrite one that starts on the same day', async () => {
    fireEvent.press(screen.getByText('Start a new mix'));
    await pickDate('Valid from', new Date(2026, 0, 1, 12));
    await pressButton('Save');
    expect(screen.getByText(/A mix already starts on this day/)).toBeOnTheScreen();
  });
});

describe('editing social data', () => {
  beforeEach(async () => {
    await openSection('social');
    await pressButton('Edit Diversity');
  });

  test('a conflict with another category names both fields', async () => {
    fireEvent.changeText(screen.getByLabelText('Employees'), '30');
    await pressButton('Save');
    expect(
      screen.getByText('Entitled to family leave: Cannot be more than “Employees” (30).'),
    ).toBeOnTheScreen();
  });

  test('a repeated save keeps the version at opening after a refusal has refetched the records', async () => {
    app.server.setHandler(api.social.save, refuseStaleVersion);
    app.server.setHandler(api.social.list, () => [{ ...SOCIAL_RECORDS[0], value: 77, version: 4 }]);
    fireEvent.changeText(screen.getByLabelText('Women'), '20');
    await pressButton('Save');
    expect(screen.getByText('77', { includeHiddenElements: true })).toBeTruthy();
    await pressButton('Save');
    expect(app.server.getRequests(api.social.save).map(({ query }) => query.version)).toEqual([
      3, 3,
    ]);
  });

  test('saves a 0 and a custom indicator, and leaves out blanks', async () => {
    fireEvent.changeText(screen.getByLabelText('Women'), '0');
    await pressButton('Add your own indicator');
    fireEvent.changeText(screen.getByLabelText('Name of the indicator'), 'Apprentices');
    fireEvent.changeText(screen.getByLabelText('Value'), '3');
    await pressButton('Save');
    const records = [
      { indicator: 'employees', value: 40 },
      { indicator: 'women', value: 0 },
      { indicator: 'Apprentices', value: 3 },
    ];
    expect(listBodies(api.social.save)).toMatchObject([
      { year: 2027, category: 'diversity', records },
    ]);
  });
});

test('a link to the social data of an earlier year edits that year', async () => {
  await openSection('social&year=2025');
  await pressButton('Edit Diversity');
  expect(screen.getByText('Diversity 2025')).toBeOnTheScreen();
});

describe('a typed amount', () => {
  beforeEach(async () => {
    await openSection('social');
    await pressButton('Edit Sustainability');
  });

  test('may end in its unit, and is quoted in the user’s number format', async () => {
    fireEvent.changeText(screen.getByLabelText('Waste generated'), '1212.5 t');
    fireEvent.changeText(screen.getByLabelText('Waste diverted from disposal'), '2000');
    await pressButton('Save');
    expect(screen.getByText('Cannot be more than “Waste generated” (1,212.5).')).toBeOnTheScreen();
  });

  test('is refused with another unit', async () => {
    fireEvent.changeText(screen.getByLabelText('Waste generated'), '500 kg');
    await pressButton('Save');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  });
});

describe('bills', () => {
  beforeEach(() => openSection('bills'));

  async function chooseFile(bytes) {
    const file = new File('file:///picked/bills.csv');
    file.write(bytes);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'bills.csv', uri: file.uri }],
    });
    await pressButton('Import CSV');
    await pressButton('Choose file');
  }

  test('an overlap shows while the dates are picked', async () => {
    await pressButton('Add bill');
    await pickDate('First day', new Date(2026, 0, 20, 12));
    await pickDate('Last day', new Date(2026, 1, 20, 12));
    expect(
      screen.getByText('This overlaps the saved bill from 1 Jan 2026 to 31 Jan 2026.'),
    ).toBeOnTheScreen();
  });

  test('an edit sends the version of the bill', async () => {
    app.server.setHandler(api.bills.update, () => BILL);
    fireEvent.press(screen.getByText('310 kWh'));
    fireEvent.changeText(screen.getByLabelText('Electricity used'), '320');
    await pressButton('Save');
    expect(listBodies(api.bills.update)).toMatchObject([{ kwh: 320, version: 3 }]);
  });

  test('a bill is deleted after confirmation', async () => {
    app.server.setHandler(api.bills.delete, () => app.server.setHandler(api.bills.list, () => []));
    fireEvent.press(screen.getByText('310 kWh'));
    await pressButton('Delete');
    await pressButton('Delete bill');
    expect(screen.getByText('No bills yet')).toBeOnTheScreen();
  });

  test('the template goes to the share sheet', async () => {
    const bytes = Uint8Array.from(Buffer.from('location,from,to,kwh,reference'));
    app.server.setHandler(api.bills.downloadTemplate, () => bytes.buffer);
    await pressButton('Import CSV');
    await pressButton('Get the template');
    const [uri, options] = shareAsync.mock.lastCall;
    expect(new Uint8Array(await new File(uri).arrayBuffer())).toEqual(bytes);
    expect(options.mimeType).toBe('text/csv');
  });

  test("a picked file's problem is shown with its row and cause", async () => {
    const problem = {
      row: 7,
      column: 'location',
      code: 'unknownLocation',
      message: '',
      details: { value: 'Depot' },
    };
    app.server.setHandler(api.bills.import, () => ({ bills: [], problems: [problem] }));
    await chooseFile(new Uint8Array(10));
    expect(screen.getByText('Row 7 · Location')).toBeOnTheScreen();
    expect(screen.getByText(/No location is called “Depot”/)).toBeOnTheScreen();
  });

  test('a missing column is named by the header that it needs', async () => {
    const problem = { row: 1, column: 'kwh', code: 'missingColumn', message: '', details: {} };
    app.server.setHandler(api.bills.import, () => ({ bills: [], problems: [problem] }));
    await chooseFile(new Uint8Array(10));
    expect(screen.getByText('The header lacks the column “kwh”.')).toBeOnTheScreen();
  });

  test('a file above the size limit is refused on the device', async () => {
    await chooseFile(new Uint8Array(MAX_IMPORT_BYTES + 1));
    expect(screen.getByText(/larger than 1 MB/)).toBeOnTheScreen();
  });
});
