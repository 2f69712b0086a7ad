import { api } from '@watthall/core/endpoints';
import { describe, expect, test } from 'vitest';

import {
  addBill,
  addRegisterMeter,
  addSteadyMeter,
  addUtcSite,
  createUtcSite,
  downloadCsv,
  FIXED_CLOCK,
  getReport,
  JUNE,
  sendSeries,
} from '../../support/reports/fixtures';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer({ clock: FIXED_CLOCK });

const MAY = { from: '2025-05-01', to: '2025-05-31' };
const JULY = { from: '2025-07-01', to: '2025-07-31' };

async function getRow(site, range = JUNE) {
  return (await getReport(site, 'scorecard', range)).rows[0];
}

describe('a location', () => {
  test('has both months, their change and the intensity', async () => {
    const site = await createUtcSite(server, { floorAreaM2: 200 });
    await addBill(site, MAY, 800);
    await addBill(site, JUNE, 1000);
    expect(await getRow(site)).toMatchObject({
      thisMonthKwh: 1000,
      lastMonthKwh: 800,
      changePct: 25,
      kwhPerM2: 5,
    });
  });

  test('is scored for the whole month that `to` is in', async () => {
    const site = await createUtcSite(server);
    await addBill(site, JUNE, 300);
    expect(await getRow(site, { from: '2025-01-01', to: '2025-06-03' })).toMatchObject({
      month: '2025-06',
      thisMonthKwh: 300,
    });
  });

  test('has null figures without data', async () => {
    const site = await createUtcSite(server, { floorAreaM2: 200 });
    expect(await getRow(site)).toMatchObject({
      thisMonthKwh: null,
      measuredKwh: null,
      changePct: null,
      kwhPerM2: null,
      peakKw: null,
      coveragePct: 0,
    });
  });

  test('has no change when last month is 0', async () => {
    const site = await createUtcSite(server);
    await addBill(site, MAY, 0);
    await addBill(site, JUNE, 10);
    expect(await getRow(site)).toMatchObject({ lastMonthKwh: 0, changePct: null });
  });

  test('shows the energy used while closed', async () => {
    const site = await createUtcSite(server);
    await addSteadyMeter(site, '2025-06-02T06:00Z', 8, 3);
    expect(await getRow(site)).toMatchObject({ thisMonthKwh: 24, closedKwh: 6, closedPct: 25 });
  });

  test('takes its peak from the sum of its meters', async () => {
    const site = await createUtcSite(server);
    await addRegisterMeter(site, '2025-06-02T08:00Z', [100, 110, 112]);
    await addRegisterMeter(site, '2025-06-02T08:00Z', [100, 101, 107]);
    expect((await getRow(site)).peakKw).toBe(11);
  });

  test('does not count a sub-meter', async () => {
    const site = await createUtcSite(server);
    await addSteadyMeter(site, '2025-06-02T08:00Z', 1, 10);
    await addSteadyMeter(site, '2025-06-02T08:00Z', 1, 4, { countsInTotal: false });
    expect((await getRow(site)).thisMonthKwh).toBe(10);
  });

  test('shows export beside consumption', async () => {
    const site = await createUtcSite(server);
    await sendSeries(site, await site.addMeter(), 'kW', '2025-06-02T08:00Z', [2, -3, 0]);
    expect(await getRow(site)).toMatchObject({ thisMonthKwh: 2, exportKwh: 3 });
  });

  test('keeps the energy of a deleted meter', async () => {
    const site = await createUtcSite(server);
    const meter = await addSteadyMeter(site, '2025-06-02T08:00Z', 1, 10);
    await site.admin.call(api.devices.delete, { params: { id: meter.id } });
    expect((await getRow(site)).thisMonthKwh).toBe(10);
  });

  test('cuts months in its own time zone', async () => {
    const site = await createUtcSite(server, { timeZone: 'Asia/Kolkata' });
    await addSteadyMeter(site, '2025-05-31T18:00Z', 2, 4);
    expect(await getRow(site)).toMatchObject({ lastMonthKwh: 2, thisMonthKwh: 6 });
  });
});

describe('a bill', () => {
  test('stands in only on days without metered energy', async () => {
    const site = await createUtcSite(server);
    await addBill(site, JUNE, 300);
    await addRegisterMeter(site, '2025-06-02T08:00Z', [100, 101, null, 105]);
    expect(await getRow(site)).toMatchObject({
      thisMonthKwh: 295,
      measuredKwh: 1,
      estimatedKwh: 4,
      billedKwh: 290,
    });
  });

  test('does not replace a metered 0 on the 31st', async () => {
    const site = await createUtcSite(server);
    await addBill(site, MAY, 310);
    await addSteadyMeter(site, '2025-05-31T08:00Z', 1, 0);
    expect((await getRow(site, MAY)).thisMonthKwh).toBe(300);
  });

  test('gives a shared boundary day to the later bill', async () => {
    const site = await createUtcSite(server);
    await addBill(site, { from: '2025-05-01', to: '2025-06-01' }, 310);
    await addBill(site, { from: '2025-06-01', to: '2025-06-30' }, 60);
    expect(await getRow(site)).toMatchObject({ lastMonthKwh: 310, thisMonthKwh: 60 });
  });

  test('counts only for the days that have begun', async () => {
    const site = await createUtcSite(server);
    await addBill(site, JULY, 310);
    expect((await getRow(site, JULY)).thisMonthKwh).toBe(160);
  });

  test('does not count as measured time', async () => {
    const site = await createUtcSite(server);
    await addBill(site, JUNE, 300);
    await addSteadyMeter(site, '2025-06-01T00:00Z', 72, 1);
    expect((await getRow(site)).coveragePct).toBe(10);
  });
});

describe('a running month', () => {
  test('compares its completed days with the same days of last month', async () => {
    const site = await createUtcSite(server);
    await addBill(site, JUNE, 600);
    await addSteadyMeter(site, '2025-07-01T00:00Z', 15 * 24 + 12, 1);
    expect(await getReport(site, 'scorecard', JULY)).toMatchObject({
      isRunning: true,
      total: {
        thisMonthKwh: 372,
        sameDaysThisMonthKwh: 360,
        sameDaysLastMonthKwh: 300,
        sameDaysChangePct: 20,
      },
    });
  });

  test('leaves a location that lacks its current bill out of the same-days total', async () => {
    const site = await createUtcSite(server);
    await addBill(site, JUNE, 600);
    await addBill(site, JULY, 620);
    await addBill(await addUtcSite(site), JUNE, 300);
    expect((await getReport(site, 'scorecard', JULY)).total).toMatchObject({
      sameDaysThisMonthKwh: 300,
      sameDaysLastMonthKwh: 300,
      sameDaysChangePct: 0,
    });
  });

  test('measures coverage up to now', async () => {
    const site = await createUtcSite(server);
    await addSteadyMeter(site, '2025-07-01T00:00Z', 186, 1);
    expect((await getRow(site, JULY)).coveragePct).toBe(50);
  });
});

describe('the total', () => {
  async function getPortfolioTotal() {
    const office = await createUtcSite(server, { floorAreaM2: 100 });
    await addBill(office, MAY, 1000);
    await addBill(office, JUNE, 900);
    await addBill(await addUtcSite(office, { name: 'New depot' }), JUNE, 300);
    await addUtcSite(office, { name: 'Silent lab', floorAreaM2: 500 });
    return (await getReport(office, 'scorecard', JUNE)).total;
  }

  test('gives the like-for-like change beside the plain one', async () => {
    expect(await getPortfolioTotal()).toMatchObject({
      changePct: 20,
      likeForLikeChangePct: -10,
      likeForLikeLocationCount: 1,
    });
  });

  test('takes its intensity from locations with both a floor area and energy', async () => {
    expect(await getPortfolioTotal()).toMatchObject({ kwhPerM2: 9, floorAreaLocationCount: 1 });
  });

  test('names the locations that it lacks', async () => {
    expect((await getPortfolioTotal()).missingLocations).toMatchObject([
      { locationName: 'Silent lab' },
    ]);
  });
});

test.each([
  [{}, '2025-07'],
  [{ to: '2025-05-15' }, '2025-05'],
  [{ from: '2025-04-01' }, '2025-04'],
])('the query %j selects the month %s', async (query, month) => {
  const site = await createUtcSite(server);
  expect((await getReport(site, 'scorecard', query)).total.month).toBe(month);
  expect(await downloadCsv(site, 'scorecard', query)).toContain(`,${month},`);
});

test('the 12 bars split each month into open, closed and billed energy', async () => {
  const site = await createUtcSite(server);
  await addBill(site, MAY, 50);
  await addSteadyMeter(site, '2025-06-02T07:00Z', 3, 2);
  const { months } = await getReport(site, 'scorecard', JUNE);
  expect([months[0], ...months.slice(10)]).toMatchObject([
    { month: '2024-07', kwh: null },
    { month: '2025-05', kwh: 50, openKwh: null, billedKwh: 50 },
    { month: '2025-06', kwh: 6, openKwh: 4, closedKwh: 2 },
  ]);
});

test('resets, gaps and the silence since the last reading are listed', async () => {
  const site = await createUtcSite(server, { timeZone: 'Europe/Berlin' });
  await addRegisterMeter(site, '2025-06-02T08:00+02:00', [5000, null, 5002, 1200, 1201]);
  expect((await getReport(site, 'scorecard', JUNE)).gaps).toMatchObject([
    { kind: 'reset', start: '2025-06-02T10:00:00+02:00', end: '2025-06-02T11:00:00+02:00' },
    { kind: 'gap', start: '2025-06-02T12:00:00+02:00', end: '2025-07-16T14:00:00+02:00' },
    { kind: 'gap', start: '2025-06-02T08:00:00+02:00', end: '2025-06-02T10:00:00+02:00' },
  ]);
});
