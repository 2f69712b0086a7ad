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

/** Marks each parsed bill as new or duplicate, and turns each overlap into a problem. */
export function planImport(parsed: ParsedRows, storedBills: Bill[]): ImportResult {
  const bills: ImportedBill[] = [];
  const problems = [...parsed.problems];
  for (const locationId of new Set(parsed.bills.map((bill) => bill.locationId))) {
    const isAtLocation = (bill: AcceptedBill) => bill.locationId === locationId;
    const locationBills: AcceptedBill[] = storedBills.filter(isAtLocation);
    for (const bill of parsed.bills.filter(isAtLocation)) {
      const overlapping = locationBills.find((other) => areBillsOverlapping(bill, other));
      if (!overlapping) {
        locationBills.push(bill);
        bills.push({ ...bill, status: 'new' });
      } else if (isSameBill(bill, overlapping)) {
        bills.push({ ...bill, status: 'duplicate' });
      } else {
        problems.push(describeOverlap(bill, overlapping));
      }
    }
  }
  const compareRows = (first: { row: number }, second: { row: number }) => first.row - second.row;
  return { bills: bills.sort(compareRows), problems: problems.sort(compareRows) };
}

export function listNewBills(result: ImportResult): ImportedBill[] {
  return result.bills.filter((bill) => bill.status === 'new');
}
