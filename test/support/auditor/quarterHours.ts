import { listDays, QUARTER_HOUR_MS } from './calendar';
import { partitionRows, sumColumn } from './tables';

const MAX_STEP_MS = 65 * 60_000;

/** Cuts the step between two kept readings at the quarter-hours. */
function listStepParts(previous, reading) {
  const [start, end] = [previous.ts, reading.ts].map((ts) => Date.parse(ts));
  const isRegister = reading.metric.startsWith('kWh');
  const isGap = end - start > MAX_STEP_MS;
  if (reading.flag === 'reset' || (isGap && !isRegister)) return [];
  const parts = [];
  for (let instant = start - (start % QUARTER_HOUR_MS); instant < end; instant += QUARTER_HOUR_MS) {
    const overlapMs = Math.min(end, instant + QUARTER_HOUR_MS) - Math.max(start, instant);
    const kwh = ((reading.value - previous.value) * overlapMs) / (end - start);
    parts.push({
      instant,
      coveredSeconds: isGap ? 0 : overlapMs / 1000,
      ...(isRegister
        ? { kwh, estimatedKwh: isGap ? kwh : 0 }
        : { valueSeconds: (previous.value * overlapMs) / 1000 }),
    });
  }
  return parts;
}

/** Works out the quarter-hours of registers and air metrics from the raw readings. */
export function recalculateQuarterHours(location) {
  const instants = new Set(listDays(location).flatMap((day) => day.instants));
  const keptReadings = location.readings.filter(({ flag }) => flag !== 'spike' && flag !== 'dip');
  return partitionRows(keptReadings, (row) => row.sourceId + row.metric).flatMap((series) => {
    const parts = series
      .slice(1)
      .flatMap((reading, index) => listStepParts(series[index], reading))
      .filter((part) => instants.has(part.instant));
    return partitionRows(parts, (part) => part.instant).map((quarterParts) => {
      const coveredSeconds = sumColumn(quarterParts, 'coveredSeconds');
      return {
        sourceId: series[0].sourceId,
        metric: series[0].metric,
        instant: quarterParts[0].instant,
        value:
          sumColumn(quarterParts, 'kwh') ??
          sumColumn(quarterParts, 'valueSeconds') / coveredSeconds,
        estimatedKwh: sumColumn(quarterParts, 'estimatedKwh'),
        coveredSeconds,
      };
    });
  });
}
