import { listYears } from '../../reports/periods';
import { areBillsOverlapping } from '../periods';
import type { Bill, ImportedBill, ImportProblem, ImportResult } from '../schemas';
import type { ParsedBill, ParsedRows } from './parseRows';

type AcceptedBill = Bill | ParsedBill;

function isSameBill(first: AcceptedBill, second: AcceptedBill): boolean {
  return (
    first.from === second.from &&
    first.to === second.to &&
    first.kwh === second.kwh &&
    first.reference === second.reference
  );
}

function describeOverlap({ row }: ParsedBill, other: AcceptedBill): ImportProblem {
  const { from, to } = other;
  if ('row' in other) {
    const message = `The bill overlaps the one in row ${other.row}, from ${from} to ${to}`;
    return { row, code: 'overlapsRow', message, details: { from, to, otherRow: other.row } };
  }
  const message = `The bill overlaps a stored bill from ${from} to ${to}`;
  return { row, code: 'billOverlap', message, details: { from, to } };
}

/** Holds bills by location and calendar year, so that a bill is compared with few others. */
class BillIndex {
  private readonly billsByKey = new Map<string, AcceptedBill[]>();

  add(bill: AcceptedBill): void {
    for (const yearBills of this.listYearBills(bill)) yearBills.push(bill);
  }

  /** Prefers a stored bill, and then the one in the first row. */
  findOverlapping(bill: AcceptedBill): AcceptedBill | undefined {
    const getRow = (other: AcceptedBill) => ('row' in other ? other.row : 0);
    return this.listYearBills(bill)
      .flatMap((yearBills) => yearBills.find((other) => areBillsOverlapping(bill, other)) ?? [])
      .sort((first, second) => getRow(first) - getRow(second))[0];
  }

  private listYearBills(bill: AcceptedBill): AcceptedBill[][] {
    return listYears(bill).map((year) => {
      const key = `${bill.locationId} ${year}`;
      const yearBills = this.billsByKey.get(key) ?? [];
      this.billsByKey.set(key, yearBills);
      return yearBills;
    });
  }
}

/** Marks each parsed bill as new or duplicate, and turns each overlap into a problem. */
export function planImport(parsed: ParsedRows, storedBills: Bill[]): ImportResult {
  const bills: ImportedBill[] = [];
  const problems = [...parsed.problems];
  const acceptedBills = new BillIndex();
  for (const bill of storedBills) acceptedBills.add(bill);
  for (const bill of parsed.bills) {
    const overlapping = acceptedBills.findOverlapping(bill);
    if (!overlapping) {
      acceptedBills.add(bill);
      bills.push({ ...bill, status: 'new' });
    } else if (isSameBill(bill, overlapping)) {
      bills.push({ ...bill, status: 'duplicate' });
    } else {
      problems.push(describeOverlap(bill, overlapping));
    }
  }
  const compareRows = (first: { row: number }, second: { row: number }) => first.row - second.row;
  return { bills: bills.sort(compareRows), problems: problems.sort(compareRows) };
}

export function listNewBills(result: ImportResult): ImportedBill[] {
  return result.bills.filter((bill) => bill.status === 'new');
}
