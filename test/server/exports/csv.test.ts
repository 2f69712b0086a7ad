import { api } from '@watthall/core/endpoints';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  addBill,
  createUtcSite,
  downloadCsv,
  JUNE,
  JUNE_2,
  saveDiversityCounts,
  saveGridMix,
  sendSeries,
} from '../../support/reports/fixtures';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();

describe('a file with a negative number and a name that looks like a formula', () => {
  const COLUMNS = [
    'locationId',
    'locationName',
    'periodStart',
    'metric',
    'value',
    'measuredKwh',
    'estimatedKwh',
    'billedKwh',
    'coveragePct',
  ];
  let site;

  beforeAll(async () => {
    site = await createUtcSite(server, { name: '=Büro; "Nord"', timeZone: 'Europe/Berlin' });
    await sendSeries(
      site,
      await site.addMeter(),
      'kW',
      '2025-06-02T08:00Z',
      new Array(4).fill(-1234.5678),
    );
  });

  test.each([
    ['en-US', ',', '-1234.5678', '12.5'],
    ['de-DE', ';', '-1234,5678', '12,5'],
    ['fr-FR', ';', '-1234,5678', '12,5'],
    ['sv-SE', ';', '-1234,5678', '12,5'],
    ['de-CH', ',', '-1234.5678', '12.5'],
    ['ar-EG', ',', '-1234.5678', '12.5'],
  ])('has the exact bytes for %s', async (locale, delimiter, value, coveragePct) => {
    const cells = [
      site.location.id,
      `"'=Büro; ""Nord"""`,
      '2025-06-02T00:00:00+02:00',
      'kW',
      value,
      '',
      '',
      '',
      coveragePct,
    ];
    expect(await downloadCsv(site, 'custom', { ...JUNE_2, metrics: 'kW', locale })).toBe(
      `\ufeff${COLUMNS.join(delimiter)}\r\n${cells.join(delimiter)}\r\n`,
    );
  });
});

describe('the locale', () => {
  async function createSiteWithLocale(locale) {
    const site = await createUtcSite(server);
    await addBill(site, JUNE, 1234.5);
    await site.admin.call(api.account.updatePreferences, { body: { locale } });
    return site;
  }

  test('acceptance check 8: a German user gets decimal commas and semicolons', async () => {
    const site = await createSiteWithLocale('de-DE');
    expect(await downloadCsv(site, 'scorecard', JUNE)).toContain(';Harbour Office;2025-06;1234,5;');
  });

  test('in the query overrides the saved one', async () => {
    const site = await createSiteWithLocale('de-DE');
    expect(await downloadCsv(site, 'scorecard', { ...JUNE, locale: 'en-GB' })).toContain(
      ',1234.5,',
    );
  });

  test('follows Accept-Language when none is saved', async () => {
    const site = await createSiteWithLocale(null);
    expect(
      await downloadCsv(site, 'scorecard', JUNE, { 'Accept-Language': 'fr-FR,en;q=0.5' }),
    ).toContain(';1234,5;');
  });

  test('is en-US when nothing names one', async () => {
    expect(await downloadCsv(await createSiteWithLocale(null), 'scorecard', JUNE)).toContain(
      ',1234.5,',
    );
  });
});

test.each([
  [0.123456789012, ',0.123456789012,'],
  [1.5e-7, ',0.00000015,'],
])('the factor %d keeps all its digits, without an exponent', async (factor, expected) => {
  const site = await createUtcSite(server);
  await saveGridMix(site, factor);
  expect(await downloadCsv(site, 'co2', JUNE)).toContain(expected);
});

test('a figure has no floating-point noise', async () => {
  const site = await createUtcSite(server);
  await addBill(site, JUNE, 3);
  await saveGridMix(site, 0.1);
  expect(await downloadCsv(site, 'co2', JUNE)).toContain(',3,0,0,3,0.1,0.3,');
});

test.each(['=1+1', '+49', '-2', '@home'])('the text %s gets a leading apostrophe', async (text) => {
  const site = await createUtcSite(server);
  await saveDiversityCounts(site, 2025, { Remark: text });
  expect(await downloadCsv(site, 'social', JUNE)).toContain(`,Remark,'${text},`);
});

test('the response is a named UTF-8 attachment', async () => {
  const { admin } = await createUtcSite(server);
  const response = await admin.send(api.reports.export, { params: { kind: 'co2' }, query: JUNE });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename=watthall-co2-2025-06-01-to-2025-06-30.csv',
  });
});
