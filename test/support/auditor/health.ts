import { listDays } from './calendar';
import { partitionRows, sumColumn } from './tables';

const METRICS = ['overall', 'co2', 'temp', 'rh', 'pm25', 'tvoc'];
const BANDS = ['good', 'moderate', 'poor'];

const WINDOW_KEY_GETTERS = {
  quarter: (periodStart) => periodStart,
  // The offset tells the two occurrences of a repeated hour apart.
  hour: (periodStart) => periodStart.slice(0, 13) + periodStart.slice(19),
  day: (periodStart) => periodStart.slice(0, 10),
};

function findBand(mean, limit) {
  const isWithin = (band) =>
    mean >= (limit[`${band}Min`] ?? -Infinity) && mean <= limit[`${band}Max`];
  return ['good', 'moderate'].find(isWithin) ?? 'poor';
}

function rateQuarterHours(quarterHours, limit) {
  const rows = quarterHours
    .filter((row) => row.metric === limit.metric)
    .map((row) => {
      const weight = (row.coveredSeconds * row.openSeconds) / 900;
      return { ...row, weight, weightedValue: weight * row.value };
    });
  const getWindowKey = WINDOW_KEY_GETTERS[limit.window];
  return partitionRows(rows, (row) => row.sourceId + getWindowKey(row.periodStart)).flatMap(
    (windowRows) => {
      const mean = sumColumn(windowRows, 'weightedValue') / sumColumn(windowRows, 'weight');
      const band = findBand(Number(mean.toFixed(6)), limit);
      return windowRows.map((row) => ({ ...row, band }));
    },
  );
}

function deriveOverall(ratedRows) {
  return partitionRows(ratedRows, (row) => row.sourceId + row.periodStart).map((rows) => ({
    ...rows[0],
    metric: 'overall',
    weight: Math.max(...rows.map((row) => row.weight)),
    band: BANDS.findLast((band) => rows.some((row) => row.weight > 0 && row.band === band)),
  }));
}

/** The seconds in each band and the open seconds, for each metric of a location. */
export function listBandTimes(location) {
  const openSeconds = sumColumn(listDays(location), 'openSeconds');
  const ratedRows = location.limits.flatMap((limit) =>
    rateQuarterHours(location.quarterHours, limit),
  );
  const allRows = [...ratedRows, ...deriveOverall(ratedRows)];
  return METRICS.map((metric) => {
    const times = {
      locationId: location.locationId,
      metric,
      openSeconds,
      good: 0,
      moderate: 0,
      poor: 0,
    };
    const metricRows = allRows.filter((row) => row.metric === metric);
    for (const dayRows of partitionRows(metricRows, (row) => row.periodStart.slice(0, 10))) {
      const sensorCount = new Set(dayRows.map((row) => row.sourceId)).size;
      for (const { band, weight } of dayRows) if (weight > 0) times[band] += weight / sensorCount;
    }
    return times;
  });
}

export function recalculateShares(bandTimes) {
  const measuredTimes = bandTimes.filter((times) => BANDS.some((band) => times[band] > 0));
  if (measuredTimes.length === 0) {
    return {
      goodPct: null,
      moderatePct: null,
      poorPct: null,
      measuredGoodPct: null,
      coveragePct: 0,
    };
  }
  const [goodPct, moderatePct, poorPct] = BANDS.map(
    (band) => (100 * sumColumn(measuredTimes, band)) / sumColumn(measuredTimes, 'openSeconds'),
  );
  const coveragePct = goodPct + moderatePct + poorPct;
  return {
    goodPct,
    moderatePct,
    poorPct,
    coveragePct,
    measuredGoodPct: (100 * goodPct) / coveragePct,
  };
}
