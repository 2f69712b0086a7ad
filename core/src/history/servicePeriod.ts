import { addDaysToDate } from '../time/calendar';

/** Local dates. The data dates are those with energy, and are null for a meter without any. */
export interface MeterDates {
  createdDate: string;
  retiredDate: string | null;
  firstDataDate: string | null;
  lastDataDate: string | null;
}

/** The days on which a meter's data is expected. `to` is null until the meter is retired. */
export interface ServicePeriod {
  from: string;
  to: string | null;
}

/**
 * A counted meter that is silent within this period lowers its location's coverage, and retiring it
 * leaves those days as they were. Returns null for a meter that was retired without any data.
 */
export function getServicePeriod({
  createdDate,
  retiredDate,
  firstDataDate,
  lastDataDate,
}: MeterDates): ServicePeriod | null {
  const firstWholeDate = addDaysToDate(createdDate, 1);
  const from = firstDataDate && firstDataDate < firstWholeDate ? firstDataDate : firstWholeDate;
  if (retiredDate === null) return { from, to: null };
  if (lastDataDate === null) return null;
  // The date on which such a meter was deleted says nothing about when it was taken out of service.
  const hasOnlyImportedHistory = lastDataDate < createdDate;
  return {
    from,
    to: hasOnlyImportedHistory || lastDataDate > retiredDate ? lastDataDate : retiredDate,
  };
}

export function isInService(period: ServicePeriod | undefined, date: string): boolean {
  return period !== undefined && period.from <= date && date <= (period.to ?? date);
}
