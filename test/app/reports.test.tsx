import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';

import { downloadTasks } from '../support/app/downloadTasks';
import { bytesByUri, File } from '../support/app/memoryFileSystem';
import { pressControl } from '../support/app/pressControl';
import { buildAccount, LOCATION_ID, ORGANIZATION_ID } from '../support/app/records';
import {
  buildHealthReport,
  buildScorecardReport,
  LOCATION_REF,
} from '../support/app/reportRecords';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => jest.requireActual('../support/app/downloadTasks'));

const app = setUpApp();

const CSV_URI = 'file:///cache/exports/watthall-scorecard-2027-01-01-to-2027-01-31.csv';
const PACK_URI = 'file:///cache/exports/watthall-partner-pack-2027-01-01-to-2027-01-31.zip';

beforeEach(() => {
  bytesByUri.clear();
  downloadTasks.length = 0;
  jest.mocked(shareAsync).mockClear();
  app.server.setHandler(api.reports.scorecard, () => buildScorecardReport());
  app.server.setHandler(api.partnerPack.getReadiness, () => ({ issues: [] }));
  app.server.setHandler(api.partnerPack.getProgress, () => ({ progressPct: 42 }));
  app.server.setHandler(api.savedReports.list, () => [
    {
      id: crypto.randomUUID(),
      orgId: ORGANIZATION_ID,
      name: 'Monthly review',
      kind: 'scorecard' as const,
      locationIds: null,
      from: '2026-03-01',
      to: '2026-03-31',
      preset: 'lastMonth' as const,
    },
  ]);
});

async function startPackExport() {
  await app.launchSignedIn(`/locations/${LOCATION_ID}/reports?export=pack`);
  await pressControl('button', 'Export');
  return downloadTasks[0];
}

async function exportCsv(content) {
  await pressControl('button', 'Export CSV');
  await pressControl('button', 'Export');
  downloadTasks.at(-1).completeDownload(200, content);
  await advanceTime(1);
}

describe('exports', () => {
  test('a CSV file is downloaded with the session token and shared', async () => {
    await app.launchSignedIn('/reports');

    await exportCsv('locationName\r\n');

    const [{ url, headers }] = downloadTasks;
    expect(url.href).toBe(
      'https://127.0.0.1/api/reports/scorecard/export?from=2027-01-01&to=2027-01-31&locale=en-GB',
    );
    expect(headers).toEqual({ Authorization: `Bearer ${app.server.validToken}` });
    expect(shareAsync).toHaveBeenCalledWith(
      CSV_URI,
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
    expect(await new File(CSV_URI).text()).toBe('locationName\r\n');
  });

  test('the dialog closes once the file is shared', async () => {
    await app.launchSignedIn('/reports');

    await exportCsv('current');
    await advanceTime(100);

    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });

  test('the export can be repeated when the share sheet never reports back', async () => {
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
    await app.launchSignedIn('/reports');

    await exportCsv('current');
    await advanceTime(100);

    expect(screen.queryByText(/Exporting/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
  });

  test('a share sheet that fails to open is reported', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No view controller'));
    await app.launchSignedIn('/reports');

    await exportCsv('current');
    await advanceTime(100);

    expect(screen.getByText(/No file was exported/)).toBeOnTheScreen();
  });

  test('an export replaces the cached file of the same name', async () => {
    new File(CSV_URI).write(Buffer.from('previous'));
    await app.launchSignedIn('/reports');

    await exportCsv('current');

    expect([...bytesByUri.keys()]).toEqual([CSV_URI]);
    expect(await new File(CSV_URI).text()).toBe('current');
  });

  test('a pack shows its progress and continues past the request timeout', async () => {
    const task = await startPackExport();

    await advanceTime(REQUEST_TIMEOUT_MS + 1000);
    expect(screen.getByText('42 %')).toBeOnTheScreen();
    task.completeDownload(200, 'zip');
    await advanceTime(1);

    expect(shareAsync).toHaveBeenCalledWith(
      PACK_URI,
      expect.objectContaining({ mimeType: 'application/zip' }),
    );
  });

  test('canceling stops the transfer and deletes the partial file', async () => {
    const task = await startPackExport();

    await pressControl('button', 'Cancel export');

    expect(task.cancelAsync).toHaveBeenCalledTimes(1);
    expect(bytesByUri.size).toBe(0);
    expect(shareAsync).not.toHaveBeenCalled();
    expect(screen.queryByText(/No file was exported/)).toBeNull();
  });

  test('a broken download is reported and deleted', async () => {
    const task = await startPackExport();

    task.failDownload();
    await advanceTime(100);

    expect(screen.getByText(/No file was exported. The download broke off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
    expect(bytesByUri.size).toBe(0);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('a refused download shows the cause instead of sharing the error body', async () => {
    const task = await startPackExport();

    const error = { code: 'tooManyExports', message: 'Too many exports', details: { limit: 3 } };
    task.completeDownload(429, JSON.stringify({ error }));
    await advanceTime(100);

    expect(screen.getByText(/3 exports are already running/)).toBeOnTheScreen();
    expect(bytesByUri.size).toBe(0);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('reports', () => {
  test('a running month is also compared with the same days of last month', async () => {
    await app.launchSignedIn('/reports');

    expect(screen.getByText('Change −80.0 % · same days +10.0 %')).toBeOnTheScreen();
  });

  test('a gap is named in the location’s local time', async () => {
    const gap = {
      ...LOCATION_REF,
      sourceId: crypto.randomUUID(),
      sourceName: 'Main',
      metric: 'kWh',
      kind: 'gap',
      start: '2027-01-02T06:00:00+05:30',
      end: '2027-01-04T02:30:00+05:30',
    } as const;
    app.server.setHandler(api.reports.scorecard, () =>
      buildScorecardReport({ gaps: [gap], gapCount: 1 }),
    );

    await app.launchSignedIn('/reports');

    expect(
      screen.getByText('Harbour Office has no readings from 2 Jan 06:00 to 4 Jan 02:30 (Main).'),
    ).toBeOnTheScreen();
  });

  test('the annual gauge has the share of measured hours beside it', async () => {
    app.server.setHandler(api.reports.health, () => buildHealthReport());
    await app.launchSignedIn('/reports');

    await pressControl('radio', 'Environmental Health');

    expect(screen.getByRole('img', { name: '46 % of open hours good' })).toBeOnTheScreen();
    expect(screen.getByText('91 % of the hours measured since 5 Jan 2027')).toBeOnTheScreen();
  });

  test('a provisional standard is marked', async () => {
    app.server.setHandler(api.reports.health, () =>
      buildHealthReport({ standard: 'TASC', isProvisional: true }),
    );
    await app.launchSignedIn('/reports');

    await pressControl('radio', 'Environmental Health');

    expect(screen.getByText(/These limits are provisional/)).toBeOnTheScreen();
  });

  test('a saved report with a preset reopens relative to today', async () => {
    await app.launchSignedIn('/reports');

    await pressControl('button', 'Saved reports');
    await pressControl('button', /^Monthly review/);

    expect(app.server.getRequests(api.reports.scorecard).at(-1).query).toMatchObject({
      from: '2026-12-01',
      to: '2026-12-31',
    });
  });

  test('a viewer sees no control that imports, saves or deletes', async () => {
    app.server.account = buildAccount({ role: 'viewer' });
    await app.launchSignedIn('/reports');

    await pressControl('button', 'Saved reports');

    expect(screen.getByText('Monthly review')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Import bills|Save this report|Delete/)).toBeNull();
  });
});
