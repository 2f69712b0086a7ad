import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import { refetchAccount } from '@/lib/api/client';
import { getErrorKind } from '@/lib/api/requestError';
import type { DeliverFile } from '@/lib/files/types';

/** In a browser, a cached mutation would keep the file's bytes in memory. */
const MUTATION_OPTIONS = { gcTime: 0, meta: { inlineError: true } };

interface ExportAttempt {
  exportId: string;
  signal: AbortSignal;
}

export interface FileExport {
  /** Identifies the running attempt; `undefined` while none runs. */
  exportId: string | undefined;
  /** False once the file is complete, since the share sheet may never report back. */
  isRunning: boolean;
  error: Error | null;
  startExport: (onSuccess: () => void) => void;
  cancelExport: () => void;
}

/** Runs `download` on request and delivers its file. Cancel and unmount abort the download. */
export function useFileExport(
  download: (attempt: ExportAttempt) => Promise<DeliverFile>,
): FileExport {
  const abortController = useRef<AbortController>(null);
  const transfer = useMutation({
    mutationFn: download,
    ...MUTATION_OPTIONS,
    onError: (error) => {
      // A broken transfer marks the app as offline; the account call shows whether it really is.
      if (getErrorKind(error) === 'unreachable') refetchAccount();
    },
  });
  const delivery = useMutation({
    mutationFn: (deliverFile: DeliverFile) => deliverFile(),
    ...MUTATION_OPTIONS,
  });

  useEffect(() => () => abortController.current?.abort(), []);

  function startExport(onSuccess: () => void) {
    abortController.current = new AbortController();
    delivery.reset();
    transfer.mutate(
      { exportId: randomUUID(), signal: abortController.current.signal },
      { onSuccess: (deliverFile) => delivery.mutate(deliverFile, { onSuccess }) },
    );
  }

  function cancelExport() {
    abortController.current?.abort();
    transfer.reset();
  }

  return {
    exportId: transfer.isPending ? transfer.variables.exportId : undefined,
    isRunning: transfer.isPending,
    error: transfer.error ?? delivery.error,
    startExport,
    cancelExport,
  };
}
