import type { Location } from '../locations/schemas';
import { deriveSocialFigures, getIndicatorKey, type SocialFigure } from '../social/figures';
import type { SocialRecord } from '../social/schemas';
import { roundFigure } from './arithmetic';
import { groupBy } from './groupBy';
import { getLocationRef } from './locations';
import type { SocialReport, SocialTotal } from './responses/social';

/** An entered value keeps all its digits. */
function getReportedValue({ method, value }: SocialFigure): SocialFigure['value'] {
  return method === 'ratio' && typeof value === 'number' ? roundFigure(value) : value;
}

function combineYear(recordsByLocation: SocialRecord[][], year: number): SocialTotal[] {
  const deriveFigures = (targetYear: number) =>
    deriveSocialFigures(
      recordsByLocation.map((records) => records.filter((record) => record.year === targetYear)),
    );
  const lastYearValues = new Map(
    deriveFigures(year - 1).map((figure) => [getIndicatorKey(figure), getReportedValue(figure)]),
  );
  return deriveFigures(year).map((figure) => ({
    year,
    ...figure,
    value: getReportedValue(figure),
    lastYearValue: lastYearValues.get(getIndicatorKey(figure)) ?? null,
  }));
}

/** `records` cover `years` and the year before the first. */
export function buildSocialReport(
  locations: Location[],
  records: SocialRecord[],
  years: number[],
): SocialReport {
  const recordsByLocationId = groupBy(records, (record) => record.locationId);
  const combineLocations = (selection: Location[]) => {
    const recordsByLocation = selection.map(({ id }) => recordsByLocationId.get(id) ?? []);
    return years.flatMap((year) => combineYear(recordsByLocation, year));
  };
  return {
    rows: locations.flatMap((location) =>
      combineLocations([location]).map(({ reportingCount, locationCount, ...figures }) => ({
        ...getLocationRef(location),
        ...figures,
      })),
    ),
    total: combineLocations(locations),
  };
}
