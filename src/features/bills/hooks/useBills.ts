import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { Bill, BillInput } from '@watthall/core/bills/schemas';

import { createBill, deleteBill, fetchBills, updateBill } from '../services/bills.service';

export const BILL_DEPENDENT_KEYS = [queryKeys.bills.list(), queryKeys.reports.all];

export function useBills(locationId: string) {
  return useQuery({
    queryKey: queryKeys.bills.list(locationId),
    queryFn: ({ signal }) => fetchBills(locationId, signal),
  });
}

/** Updates `bill`, or creates a bill when it is undefined. */
export function useSaveBill(locationId: string, bill: Bill | undefined) {
  return useMutation({
    mutationFn: (input: BillInput) =>
      bill ? updateBill(bill, input) : createBill(locationId, input),
    meta: { inlineError: true, invalidates: BILL_DEPENDENT_KEYS },
  });
}

export function useDeleteBill() {
  return useMutation({ mutationFn: deleteBill, meta: { invalidates: BILL_DEPENDENT_KEYS } });
}
