import { intersectRanges, type DateRange } from '../reports/periods';
import { addDaysToDate, countDays, listDates } from '../time/calendar';

/** The days over which a bill's energy is spread: from its `from` to `lastDay`. */
export interface BillAllocation {
  lastDay: string;
  dayCount: number;
  kwhPerDay: number;
}

/**
 * One bill may start on the day another ends. Two bills that start on the same day overlap,
 * since one of them would be left without a day.
 */
export function areBillsOverlapping(first: DateRange, second: DateRange): boolean {
  return first.from === second.from || (first.from < second.to && second.from < first.to);
}

/** `bills` belong to one location. A shared boundary day goes to the later bill. */
export function allocateBills<Item extends DateRange & { kwh: number }>(
  bills: Item[],
): (Item & BillAllocation)[] {
  const startDates = new Set(bills.map((bill) => bill.from));
  return bills.map((bill) => {
    const sharesLastDay = bill.from < bill.to && startDates.has(bill.to);
    const lastDay = sharesLastDay ? addDaysToDate(bill.to, -1) : bill.to;
    const dayCount = countDays(bill.from, lastDay);
    return { ...bill, lastDay, dayCount, kwhPerDay: bill.kwh / dayCount };
  });
}

/** The billed kWh of each date in `range` that has a bill. `bills` belong to one location. */
export function getBilledKwhByDate(
  bills: (DateRange & { kwh: number })[],
  range: DateRange,
): Map<string, number> {
  const kwhByDate = new Map<string, number>();
  for (const bill of allocateBills(bills)) {
    const days = intersectRanges({ from: bill.from, to: bill.lastDay }, range);
    if (!days) continue;
    for (const date of listDates(days.from, days.to)) kwhByDate.set(date, bill.kwhPerDay);
  }
  return kwhByDate;
}
