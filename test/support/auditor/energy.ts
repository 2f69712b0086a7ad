import { listDays } from './calendar';
import { partitionRows, sumColumn } from './tables';

const DAY_MS = 86_400_000;
const ENERGY_COLUMNS = ['kwh', 'measuredKwh', 'estimatedKwh', 'billedKwh'];
const SCOPE_COLUMN_BY_SOURCE = { grid: 'scope2Kg', gas: 'scope1Kg', diesel: 'scope1Kg' };

function findBilledKwh(bills, date) {
  const bill = bills.findLast(({ from, to }) => from <= date && date <= to);
  if (!bill) return null;
  const sharesLastDay = bills.some((other) => other !== bill && other.from === bill.to);
  return (
    bill.kwh / ((Date.parse(bill.to) - Date.parse(bill.from)) / DAY_MS + (sharesLastDay ? 0 : 1))
  );
}

function calculateDayEnergy({ quarterHours, sources, bills }, { date, seconds }) {
  const dayRows = quarterHours.filter((row) => row.periodStart.startsWith(date));
  const rows = dayRows
    .filter((row) => row.metric === 'kWh')
    .map((row) => ({ ...row, closedKwh: row.value * (1 - row.openSeconds / 900) }));
  if (rows.length === 0) {
    const kwh = seconds > 0 ? findBilledKwh(bills, date) : null;
    return kwh === null ? {} : { kwh, measuredKwh: 0, estimatedKwh: 0, billedKwh: kwh };
  }
  const meterCount = sources.filter(
    (source) =>
      source.countsInTotal && source.inServiceFrom <= date && date <= (source.inServiceTo ?? date),
  ).length;
  const quarterSums = partitionRows(rows, (row) => row.periodStart).map((group) =>
    sumColumn(group, 'value'),
  );
  return {
    kwh: sumColumn(rows, 'value'),
    measuredKwh: sumColumn(rows, 'value') - sumColumn(rows, 'estimatedKwh'),
    estimatedKwh: sumColumn(rows, 'estimatedKwh'),
    billedKwh: 0,
    closedKwh: sumColumn(rows, 'closedKwh'),
    exportKwh: sumColumn(
      dayRows.filter((row) => row.metric === 'kWhExport'),
      'value',
    ),
    peakKw: Math.max(...quarterSums) * 4,
    coveredSeconds: sumColumn(rows, 'coveredSeconds') / meterCount,
  };
}

export function listEnergyDays(location) {
  const { locationId, floorAreaM2, factors } = location;
  return listDays(location).map((day) => {
    const validFrom = (factors.findLast((factor) => factor.validFrom <= day.date) ?? factors[0])
      ?.validFrom;
    const mix = factors.filter((factor) => factor.validFrom === validFrom);
    return {
      locationId,
      floorAreaM2,
      month: day.date.slice(0, 7),
      validFrom,
      mix,
      ...day,
      ...calculateDayEnergy(location, day),
    };
  });
}

function sumEnergyColumns(rows) {
  return Object.fromEntries(ENERGY_COLUMNS.map((column) => [column, sumColumn(rows, column)]));
}

function calculateCoveragePct(days) {
  return (100 * sumColumn(days, 'coveredSeconds')) / sumColumn(days, 'seconds');
}

export function recalculateEnergyRows(energyDays) {
  return partitionRows(energyDays, (day) => day.locationId + day.month).map((days) => {
    const [{ locationId, month, floorAreaM2 }] = days;
    const sums = sumEnergyColumns(days);
    const peaks = days.flatMap((day) => day.peakKw ?? []);
    return {
      locationId,
      month,
      ...sums,
      coveragePct: calculateCoveragePct(days),
      closedKwh: sumColumn(days, 'closedKwh'),
      exportKwh: sumColumn(days, 'exportKwh'),
      peakKw: peaks.length > 0 ? Math.max(...peaks) : null,
      kwhPerM2: floorAreaM2 && sums.kwh !== null ? sums.kwh / floorAreaM2 : null,
    };
  });
}

/** Each source's share of the day's energy, and its footprint. */
function listSourceDays(day) {
  return day.mix.map(({ source, sharePct, kgCO2PerKWh }) => {
    if (day.kwh === undefined) return { source };
    const shares = ENERGY_COLUMNS.map((column) => [column, (day[column] * sharePct) / 100]);
    return {
      source,
      ...Object.fromEntries(shares),
      co2Kg: (day.kwh * sharePct * kgCO2PerKWh) / 100,
    };
  });
}

export function recalculateCo2Rows(energyDays) {
  return partitionRows(energyDays, (day) => day.locationId + day.month).flatMap((days) => {
    const [{ locationId, month }] = days;
    return partitionRows(days.flatMap(listSourceDays), (row) => row.source).map((sourceDays) => {
      const co2Kg = sumColumn(sourceDays, 'co2Kg');
      return {
        locationId,
        month,
        source: sourceDays[0].source,
        ...sumEnergyColumns(sourceDays),
        coveragePct: calculateCoveragePct(days),
        kgCO2PerKWh: co2Kg / sumColumn(sourceDays, 'kwh'),
        co2Kg,
      };
    });
  });
}

export function recalculateEnergySummary(energyDays) {
  const footprint = { co2Kg: 0, scope1Kg: 0, scope2Kg: 0, unscopedKg: 0 };
  for (const { source, co2Kg } of recalculateCo2Rows(energyDays)) {
    footprint.co2Kg += co2Kg;
    footprint[SCOPE_COLUMN_BY_SOURCE[source] ?? 'unscopedKg'] += co2Kg;
  }
  return {
    ...sumEnergyColumns(energyDays),
    coveragePct: calculateCoveragePct(energyDays),
    ...footprint,
  };
}
