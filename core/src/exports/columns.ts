/** `null` is written as an empty cell. */
export type CsvCell = string | number | boolean | null;

function defineColumn(unit: string, description: string) {
  return { unit, description };
}

/** Every column of every exported file. The partner pack's README is built from this table. */
export const COLUMNS = {
  address: defineColumn('text', 'The address as entered.'),
  airCoveragePct: defineColumn('%', 'The measured share of the open time, for the metric overall.'),
  asOf: defineColumn(
    'timestamp',
    'When the pack was made. A running period counts up to this time.',
  ),
  billedKwh: defineColumn('kWh', 'The part of the energy that comes from bills.'),
  category: defineColumn('text', 'The category of a social indicator.'),
  changePct: defineColumn('%', '(thisMonthKwh - lastMonthKwh) / lastMonthKwh * 100.'),
  close: defineColumn('HH:mm', 'Local closing time. A time before open lies on the next day.'),
  closed: defineColumn('boolean', 'True when the location does not open.'),
  closedKwh: defineColumn('kWh', 'The metered energy that was used outside the open hours.'),
  closedPct: defineColumn('%', 'closedKwh over the metered energy.'),
  co2Kg: defineColumn('kg', 'The CO2 footprint of the electricity.'),
  countsInTotal: defineColumn(
    'boolean',
    'False for a sub-meter, which is in no figure and has no samples.',
  ),
  coveragePct: defineColumn(
    '%',
    'The measured share of the time; in health.csv, of the open time.',
  ),
  coveredSeconds: defineColumn('s', 'The measured time in the quarter-hour.'),
  dayCount: defineColumn('days', 'The number of days over which the bill is spread.'),
  denominator: defineColumn('number', 'The count that a ratio divides by.'),
  end: defineColumn(
    'timestamp',
    'The reading after the step. For a source that stayed silent, retiredAt or else asOf.',
  ),
  estimatedKwh: defineColumn('kWh', 'The part of the energy that was spread over a gap.'),
  exportKwh: defineColumn('kWh', 'Exported energy. It is never subtracted.'),
  flag: defineColumn(
    'text',
    'spike or dip: the reading was skipped. reset: counting goes on from it.',
  ),
  floorAreaM2: defineColumn('m2', 'The floor area.'),
  from: defineColumn('date', 'The first local date, included.'),
  goodMax: defineColumn('unit of the metric', 'The upper bound of the good band, included.'),
  goodMin: defineColumn('unit of the metric', 'The lower bound of the good band, included.'),
  goodOrigin: defineColumn(
    'text',
    "standard: the limit is the standard's own. convention: it is Watthall's.",
  ),
  goodPct: defineColumn('%', 'The share of the open time in the good band.'),
  indicator: defineColumn('text', 'A catalogue key, or the name of a custom indicator.'),
  inServiceFrom: defineColumn(
    'date',
    "A counted meter's first day with energy, or the day after it was added if that is earlier.",
  ),
  inServiceTo: defineColumn(
    'date',
    'The last day on which data was expected from a deleted meter.',
  ),
  isCustom: defineColumn('boolean', 'True for an indicator outside the catalogue.'),
  isProvisional: defineColumn('boolean', "True when no source confirms the standard's numbers."),
  isRated: defineColumn('boolean', 'False when the standard has no limit for the metric.'),
  kgCO2PerKWh: defineColumn(
    'kg/kWh',
    'The emission factor, as entered. In a row of co2.csv that has several, co2Kg / kwh.',
  ),
  kind: defineColumn('text', 'meter or sensor; weekday or closedDays; gap or reset.'),
  kwh: defineColumn('kWh', 'Imported electricity; in co2.csv, the share of the source.'),
  kwhPerM2: defineColumn('kWh/m2', 'The energy over the floor area.'),
  lastDay: defineColumn('date', 'to, or the day before when the next bill starts on to.'),
  lastMonthKwh: defineColumn('kWh', 'The energy of the month before.'),
  lastYearValue: defineColumn('see unit', 'The value of the year before.'),
  lat: defineColumn('degrees', 'Latitude.'),
  level: defineColumn('text', 'location, or total for all locations together.'),
  lng: defineColumn('degrees', 'Longitude.'),
  locationId: defineColumn('id', 'Identifies the location across files and packs.'),
  locationName: defineColumn('text', 'The name of the location.'),
  locationsWithoutAir: defineColumn('text', 'The locations that the health total lacks.'),
  locationsWithoutCo2: defineColumn('text', 'The locations that the CO2 total lacks.'),
  locationsWithoutEnergy: defineColumn('text', 'The locations that the energy total lacks.'),
  maxKw: defineColumn('kW', 'A faster rise of the register is a reset.'),
  measuredGoodPct: defineColumn('%', 'The share of the measured open time in the good band.'),
  measuredKwh: defineColumn('kWh', 'The part of the energy that was metered without a gap.'),
  method: defineColumn('text', 'How locations combine: sum, ratio, or byLocation (not at all).'),
  metric: defineColumn(
    'text',
    'kWh, kWhExport, kW; co2 (ppm), temp (°C), rh (%), pm25 and tvoc (µg/m3).',
  ),
  moderateMax: defineColumn(
    'unit of the metric',
    'The upper bound of the moderate band, included.',
  ),
  moderateMin: defineColumn(
    'unit of the metric',
    'The lower bound of the moderate band, included.',
  ),
  moderateOrigin: defineColumn('text', 'As goodOrigin.'),
  moderatePct: defineColumn('%', 'The share of the open time in the moderate band.'),
  month: defineColumn('YYYY-MM', 'The local month.'),
  note: defineColumn('text', 'The source of a factor, or a remark on a limit.'),
  numerator: defineColumn('number', 'The count that a ratio divides.'),
  open: defineColumn('HH:mm', 'Local opening time.'),
  openHours: defineColumn('h', 'The open time of the period, up to asOf.'),
  openSeconds: defineColumn('s', 'The open time in the quarter-hour.'),
  outdoorCo2Ppm: defineColumn('ppm', 'Already added to the CO2 limits that depend on it.'),
  peakKw: defineColumn(
    'kW',
    "The highest quarter-hour of the counted meters' summed energy, times 4.",
  ),
  periodStart: defineColumn('timestamp', 'The start of the period.'),
  poorPct: defineColumn('%', 'The share of the open time in the poor band.'),
  reference: defineColumn(
    'text',
    "A bill's reference, or an indicator's GRI and ESRS (2023) disclosure.",
  ),
  retiredAt: defineColumn('timestamp', 'When the source was deleted. Its history still counts.'),
  sameDaysChangePct: defineColumn('%', 'changePct over the same days of both months.'),
  sameDaysLastMonthKwh: defineColumn('kWh', 'The same days of the month before.'),
  sameDaysThisMonthKwh: defineColumn('kWh', 'The completed days of a running month.'),
  scope: defineColumn(
    'text',
    'scope2 (grid), scope1 (gas, diesel), none (solar) or unassigned (other).',
  ),
  scope1Kg: defineColumn('kg', 'The part of co2Kg from gas and diesel generators.'),
  scope2Kg: defineColumn('kg', 'The part of co2Kg from the grid (location-based).'),
  sharePct: defineColumn(
    '%',
    "The source's share of the energy, as entered. In co2.csv, of the month's energy.",
  ),
  source: defineColumn(
    'text',
    'grid, solar, gas, diesel or other; empty for a location without a mix.',
  ),
  sourceId: defineColumn('id', 'Identifies the meter or sensor across files and packs.'),
  sourceName: defineColumn('text', 'The name of the meter or sensor.'),
  standard: defineColumn('text', 'The key of the standard that the air is rated against.'),
  start: defineColumn('timestamp', 'The reading before the step.'),
  thisMonthKwh: defineColumn('kWh', 'The energy of the month.'),
  timeZone: defineColumn(
    'text',
    'The IANA time zone in which days, months and open hours are cut.',
  ),
  to: defineColumn('date', 'The last local date, included.'),
  ts: defineColumn('timestamp', 'The time of the reading.'),
  unit: defineColumn('text', 'The unit of a social indicator.'),
  unscopedKg: defineColumn('kg', 'The part of co2Kg from solar and other sources.'),
  validFrom: defineColumn(
    'date',
    "The mix's first day. A location's first mix also covers all earlier time.",
  ),
  value: defineColumn(
    'see metric or unit',
    'In a quarter-hour, the energy or the time-weighted mean.',
  ),
  weekday: defineColumn('0-6', '0 is Sunday.'),
  window: defineColumn(
    'text',
    "What is averaged: a quarter (hour), a clock hour, or the day's open hours.",
  ),
  year: defineColumn('year', 'The calendar year.'),
};
export type ColumnName = keyof typeof COLUMNS;

export function isTimestampColumn(name: string): boolean {
  return Object.entries(COLUMNS).some(([key, { unit }]) => key === name && unit === 'timestamp');
}
