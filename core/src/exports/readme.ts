import { STANDARD_DEFINITIONS, type Standard } from '../health/standards';
import type { DateRange } from '../reports/periods';
import { COLUMNS } from './columns';
import type { CsvFormat } from './csvFormat';
import { TABLES, type TableName } from './tables';

const FILES: [path: string, table: TableName, description: string][] = [
  ['summary.csv', 'summary', 'The totals to reconcile against.'],
  ['locations.csv', 'locations', 'Time zone, floor area and outdoor CO2.'],
  ['hours.csv', 'hours', 'Open hours by weekday, and closed days.'],
  ['sources.csv', 'sources', 'Meters and sensors, retired ones included.'],
  ['factors.csv', 'factors', 'Energy mixes and emission factors.'],
  ['bills.csv', 'bills', 'The electricity bills that have a day in the period.'],
  ['energy.csv', 'energy', 'Energy by location and month.'],
  ['co2.csv', 'co2', 'CO2 by location, month and source.'],
  ['health.csv', 'health', 'Indoor air by location and metric.'],
  ['limits.csv', 'limits', 'The limits that the air is rated against.'],
  ['social.csv', 'social', 'Social indicators by location and year.'],
  [
    'gaps.csv',
    'gaps',
    'Gaps and register resets. One that kWh and kWhExport share is listed as kWh.',
  ],
  ['samples/quarter-hours-NNN.csv', 'quarterHours', 'The values behind the figures.'],
  [
    'samples/readings-NNN.csv',
    'readings',
    'If asked for: the raw readings, out to the nearest kept one on each side of the period.',
  ],
];

const METHOD = `TIME
Days, months and open hours are local to each location. Hours that run past midnight belong to the
day on which they fall, and are dropped when either day is a closed day. A reading holds until the
next kept one if that comes within 65 minutes; a longer step is a gap. A quarter-hour without data has no
row. A quarter-hour that is partly open counts pro rata, by openSeconds / 900.

FROM READINGS TO QUARTER-HOURS
Air values are time-weighted means. Energy is the rise of the register, spread evenly over each
step. The rise over a gap counts as estimated and is not covered. Before a register's first reading
and after its last, energy is kW times time; kW below 0 is export.
Each register reading is compared with the last one kept, L. "Soon" is the next five readings or
the next hour, whichever holds more.
- spike (skipped): above L, and a non-zero reading soon after is below it but not below L.
- dip (skipped): below L, and a reading soon after is at or above L. Also a fall to 0, unless the
  next non-zero reading is below L.
- reset: any other fall; a rise above maxKw times the step's hours (at least one); or a rise from 0
  over ten times as fast as the next rise soon after. The step adds nothing and is not covered.

ENERGY
1. For each location and day, add value over the quarter-hours with the metric kWh.
2. On a day with no such row, a bill stands in with kwh / dayCount, if the day lies between its from
   and lastDay and had begun by asOf.
3. closedKwh adds value * (1 - openSeconds / 900). exportKwh adds the metric kWhExport.
4. A day's measured time is the sum of coveredSeconds divided by the number of counted meters in
   service that day (sources.csv). coveragePct is the measured time over all the time up to asOf.

CO2
For each day and source: the day's energy * sharePct / 100 * kgCO2PerKWh, with the mix whose
validFrom is the latest on or before that day. A location without a mix has no figure.
The footprint covers electricity only. Scope 2 is location-based.

ENVIRONMENTAL HEALTH
The air is rated against limits.csv. This is not a statement of compliance.
1. A quarter-hour's weight is coveredSeconds * openSeconds / 900.
2. For each sensor, metric and window, take the weighted mean of value, round it to 6 decimals and
   test good, then moderate; anything else is poor. All the window's weight goes to that band.
3. overall gives each of a sensor's quarter-hours the worst band and the largest weight among the
   rated metrics that have weight in it.
4. A location's day is the mean over the sensors that have a row for the metric on that day (for
   overall, for any rated metric).
5. The shares divide by all the open time up to asOf, so they add up to coveragePct and a gap is
   never good. The total adds the times of the locations that have measured open time.

SOCIAL
A ratio is numerator / denominator, times 100 for percent and 1000000 for perMillionHours. To combine
locations, add the numerators and the denominators of those that gave both. Never average shares.`;

interface ReadmeInput extends DateRange {
  standard: Standard;
  format: CsvFormat;
  asOf: string;
}

export function composePackReadme({ from, to, standard, format, asOf }: ReadmeInput): string {
  const { title, isProvisional } = STANDARD_DEFINITIONS[standard];
  const columnNames = [...new Set(FILES.flatMap(([, table]) => TABLES[table]))].sort();
  const text = `WATTHALL PARTNER PACK
Period: ${from} to ${to}, both included
Made: ${asOf}
Air rated against: ${title}${isProvisional ? ' (provisional: no source confirms its limits)' : ''}

FORMAT
UTF-8 with a byte order mark. Fields are split by "${format.delimiter}" and the decimal mark is "${format.decimalMark}".
Timestamps are ISO 8601 with the location's offset. An empty cell means no data, never 0.
Text that starts with =, +, -, @, a tab or a carriage return has a leading apostrophe added.
Figures are rounded to 6 decimals, and quarter-hour values to 8.
To check the files, run: sha256sum -c SHA256SUMS

FILES
${FILES.map(([path, , description]) => `${path}: ${description}`).join('\n')}

${METHOD}

COLUMNS
${columnNames.map((name) => `${name} [${COLUMNS[name].unit}]: ${COLUMNS[name].description}`).join('\n')}
`;
  return text.replaceAll('\n', '\r\n');
}
