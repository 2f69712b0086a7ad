import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { saveFile } from '@/lib/files/saveFile';
import { queryKeys } from '@/lib/queryKeys';
import type { ImportFormat } from '@watthall/core/bills/schemas';

import { fetchImportTemplate, importBills } from '../services/bills.service';
import { pickBillFile, type BillFile } from '../services/pickBillFile';
import { BILL_DEPENDENT_KEYS } from './useBills';

function useImportPreview(file: BillFile | null, format: ImportFormat) {
  const bytes = file?.bytes;
  return useQuery({
    queryKey: queryKeys.bills.detail('importPreview', file?.uri, format),
    queryFn: bytes
      ? ({ signal }) => importBills(bytes, { ...format, dryRun: true }, signal)
      : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useBillImport() {
  const [file, setFile] = useState<BillFile | null>(null);
  const [format, setFormat] = useState<ImportFormat>({});
  const preview = useImportPreview(file, format);
  // Ambiguities come from the preview without answers, so that an answered question stays visible.
  const unansweredProblems = useImportPreview(file, {}).data?.problems ?? [];

  const submission = useMutation({
    mutationFn: (bytes: ArrayBuffer) => importBills(bytes, { ...format, dryRun: false }),
    // Someone may have stored an overlapping bill since the preview.
    onError: () => void preview.refetch(),
    meta: { inlineError: true, invalidates: BILL_DEPENDENT_KEYS },
  });

  const filePicker = useMutation({
    mutationFn: pickBillFile,
    onSuccess: (pickedFile) => {
      if (!pickedFile) return;
      setFile(pickedFile);
      setFormat({});
      submission.reset();
    },
  });

  return {
    file,
    pickFile: filePicker.mutate,
    format,
    setFormat,
    unansweredProblems,
    preview,
    submission,
  };
}

export function useDownloadImportTemplate() {
  const delivery = useMutation({ mutationFn: saveFile });
  return useMutation({
    mutationFn: fetchImportTemplate,
    onSuccess: (template) => delivery.mutate(template),
  });
}
