import { createTimeTicks } from '@/shared/charts/geometry/timeTicks';

function listTicks(from: string, to: string, width: number, timestamps: string[] = []) {
  return createTimeTicks({ from, to }, timestamps, width).map(({ time, wallClock, style }) => ({
    utc: new Date(time).toISOString().slice(11, 16),
    local: wallClock.slice(11),
    date: wallClock.slice(0, 10),
    style,
  }));
}

describe('createTimeTicks', () => {
  it.each([
    [710, ['15:00', '18:00', '21:00', '00:00', '03:00', '06:00', '09:00', '12:00']],
    [286, ['18:00', '00:00', '06:00', '12:00']],
  ])('fits a day into %i px', (width, expectedTimes) => {
    const ticks = listTicks('2026-12-15T14:30:00+01:00', '2026-12-16T14:30:00+01:00', width);
    expect(ticks.map(({ local }) => local)).toEqual(expectedTimes);
  });

  it('uses round local hours in a half-hour zone', () => {
    const [firstTick] = listTicks('2026-01-01T14:15:00+05:30', '2026-01-02T14:15:00+05:30', 710);
    expect(firstTick).toMatchObject({ local: '15:00', utc: '09:30' });
  });

  it('omits the hour that the start of daylight saving time skips', () => {
    const timestamps = ['2025-03-30T01:00:00+01:00', '2025-03-30T03:00:00+02:00'];
    const ticks = listTicks(
      '2025-03-30T00:00:00+01:00',
      '2025-03-30T04:00:00+02:00',
      300,
      timestamps,
    );
    expect(ticks.map(({ local, utc }) => `${local} = ${utc}Z`)).toEqual([
      '00:00 = 23:00Z',
      '01:00 = 00:00Z',
      '03:00 = 01:00Z',
      '04:00 = 02:00Z',
    ]);
  });

  it('leaves two hours between the ticks around the end of daylight saving time', () => {
    const timestamps = ['2025-10-26T02:00:00+02:00', '2025-10-26T02:00:00+01:00'];
    const ticks = listTicks(
      '2025-10-26T01:00:00+02:00',
      '2025-10-26T04:00:00+01:00',
      300,
      timestamps,
    );
    expect(ticks.map(({ local, utc }) => `${local} = ${utc}Z`)).toEqual([
      '01:00 = 23:00Z',
      '02:00 = 00:00Z',
      '03:00 = 02:00Z',
      '04:00 = 03:00Z',
    ]);
  });

  it('centers one weekday label on each day of a week', () => {
    const ticks = listTicks('2026-12-07T00:00:00+01:00', '2026-12-14T00:00:00+01:00', 286);
    expect(ticks).toMatchObject(Array(7).fill({ local: '12:00', style: 'weekdayShort' }));
  });

  it('labels a year by the first days of months, and January by its year', () => {
    const ticks = listTicks('2026-02-10T00:00:00Z', '2027-02-09T00:00:00Z', 200);
    expect(ticks.map(({ date, style }) => `${date} ${style}`)).toEqual([
      '2026-04-01 monthShort',
      '2026-07-01 monthShort',
      '2026-10-01 monthShort',
      '2027-01-01 year',
    ]);
  });
});
