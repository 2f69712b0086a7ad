import type { Location } from '../locations/schemas';
import { addDaysToDate, countDays } from '../time/calendar';
import { getLocalDate } from '../time/zone';
import {
  calculateChangePct,
  calculatePct,
  divideNullable,
  roundFigure,
  sumFigures,
  sumNullable,
} from './arithmetic';
import {
  getEnergyFigures,
  getMeteredKwh,
  sumEnergy,
  sumEnergyWithin,
  type EnergyPeriod,
  type EnergyTotals,
  type LocationEnergy,
} from './energy';
import { getLocationRef } from './locations';
import { addMonths, getMonth, getMonthRange, splitByMonth, type DateRange } from './periods';
import type { GapList } from './responses/common';
import type { ScorecardFigures, ScorecardMonth, ScorecardReport } from './responses/scorecard';

const BAR_MONTH_COUNT = 12;

interface LocationMonths {
  location: Location;
  thisMonth: EnergyTotals;
  lastMonthKwh: number | null;
  sameDaysThisMonthKwh: number | null;
  sameDaysLastMonthKwh: number | null;
}

export function getScorecardRange(month: string): DateRange {
  return getMonthRange(addMonths(month, 1 - BAR_MONTH_COUNT), BAR_MONTH_COUNT);
}

/** The completed days of a running `month`, and as many days from the start of the month before. */
function getSameDaysRanges(month: string, today: string): DateRange[] {
  if (getMonth(today) !== month) return [];
  const thisMonth = getMonthRange(month);
  const lastMonth = getMonthRange(addMonths(month, -1));
  const dayCount = Math.min(
    countDays(thisMonth.from, today) - 1,
    countDays(lastMonth.from, lastMonth.to),
  );
  return [thisMonth, lastMonth].map(({ from }) => ({
    from,
    to: addDaysToDate(from, dayCount - 1),
  }));
}

/** The dates, besides the first of each month, on which a period of the scorecard must start. */
export function listScorecardSplitDates(month: string, today: string): string[] {
  return getSameDaysRanges(month, today).map(({ to }) => addDaysToDate(to, 1));
}

function sumLocationMonths(
  { location, periods }: LocationEnergy,
  month: string,
  now: number,
): LocationMonths {
  const [sameDaysThisMonthKwh = null, sameDaysLastMonthKwh = null] = getSameDaysRanges(
    month,
    getLocalDate(now, location.timeZone),
  ).map((range) => sumEnergyWithin(periods, range).kwh);
  return {
    location,
    thisMonth: sumEnergyWithin(periods, getMonthRange(month)),
    lastMonthKwh: sumEnergyWithin(periods, getMonthRange(addMonths(month, -1))).kwh,
    sameDaysThisMonthKwh,
    sameDaysLastMonthKwh,
  };
}

function hasIntensity({ location, thisMonth }: LocationMonths): boolean {
  return location.floorAreaM2 !== null && thisMonth.kwh !== null;
}

function compareSameDays(entries: LocationMonths[]) {
  const sameDaysThisMonthKwh = sumFigures(entries, (entry) => entry.sameDaysThisMonthKwh);
  const sameDaysLastMonthKwh = sumFigures(entries, (entry) => entry.sameDaysLastMonthKwh);
  const sameDaysChangePct = calculateChangePct(sameDaysThisMonthKwh, sameDaysLastMonthKwh);
  return { sameDaysThisMonthKwh, sameDaysLastMonthKwh, sameDaysChangePct };
}

function combineFigures(entries: LocationMonths[], month: string): ScorecardFigures {
  const thisMonth = sumEnergy(entries.map((entry) => entry.thisMonth));
  const { kwh: thisMonthKwh, ...energyFigures } = getEnergyFigures(thisMonth);
  const lastMonthKwh = sumFigures(entries, (entry) => entry.lastMonthKwh);
  const intensityEntries = entries.filter(hasIntensity);
  const kwhPerM2 = divideNullable(
    sumNullable(intensityEntries, (entry) => entry.thisMonth.kwh),
    sumNullable(intensityEntries, (entry) => entry.location.floorAreaM2),
  );
  return {
    month,
    thisMonthKwh,
    lastMonthKwh,
    changePct: calculateChangePct(thisMonthKwh, lastMonthKwh),
    ...compareSameDays(entries),
    floorAreaM2: sumFigures(entries, (entry) => entry.location.floorAreaM2),
    kwhPerM2: roundFigure(kwhPerM2),
    closedPct: calculatePct(thisMonth.closedKwh, getMeteredKwh(thisMonth)),
    ...energyFigures,
  };
}

function buildMonthBar(periods: EnergyPeriod[], range: DateRange): ScorecardMonth {
  const totals = sumEnergyWithin(periods, range);
  const { kwh, closedKwh, billedKwh, coveragePct } = getEnergyFigures(totals);
  const meteredKwh = getMeteredKwh(totals);
  const openKwh =
    meteredKwh === null || totals.closedKwh === null
      ? null
      : roundFigure(meteredKwh - totals.closedKwh);
  return { month: getMonth(range.from), kwh, openKwh, closedKwh, billedKwh, coveragePct };
}

/** `locations` cover `getScorecardRange(month)`, split at `listScorecardSplitDates`. */
export function buildScorecard(
  locations: LocationEnergy[],
  month: string,
  now: number,
): Omit<ScorecardReport, keyof GapList> {
  const entries = locations.map((energy) => sumLocationMonths(energy, month, now));
  const comparableEntries = entries.filter(
    (entry) => entry.thisMonth.kwh !== null && entry.lastMonthKwh !== null,
  );
  // A location whose bill for the running month has not arrived would otherwise count as a saving.
  const sameDaysEntries = entries.filter(
    (entry) => entry.sameDaysThisMonthKwh !== null && entry.sameDaysLastMonthKwh !== null,
  );
  const allPeriods = locations.flatMap((energy) => energy.periods);
  return {
    rows: entries.map((entry) => ({
      ...getLocationRef(entry.location),
      ...combineFigures([entry], month),
    })),
    total: {
      ...combineFigures(entries, month),
      ...compareSameDays(sameDaysEntries),
      likeForLikeChangePct: combineFigures(comparableEntries, month).changePct,
      likeForLikeLocationCount: comparableEntries.length,
      floorAreaLocationCount: entries.filter(hasIntensity).length,
      missingLocations: entries
        .filter((entry) => entry.thisMonth.kwh === null)
        .map((entry) => getLocationRef(entry.location)),
    },
    isRunning: locations.some(
      ({ location }) => getMonth(getLocalDate(now, location.timeZone)) === month,
    ),
    months: splitByMonth(getScorecardRange(month)).map((range) => buildMonthBar(allPeriods, range)),
  };
}
