import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import { refetchAccount } from '@/lib/api/client';
import { getErrorKind } from '@/lib/api/requestError';

interface ExportAttempt {
  exportId: string;
  signal: AbortSignal;
}

export interface FileExport {
  /** Identifies the running attempt; `undefined` while none runs. */
  exportId: string | undefined;
  isRunning: boolean;
  error: Error | null;
  startExport: (onSuccess: () => void) => void;
  cancelExport: () => void;
}

/** Runs `download` on request, and aborts it on cancel and on unmount. */
export function useFileExport(download: (attempt: ExportAttempt) => Promise<void>): FileExport {
  const abortController = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: download,
    meta: { inlineError: true },
    onError: (error) => {
      // A broken transfer marks the app as offline; the account call shows whether it really is.
      if (getErrorKind(error) === 'unreachable') refetchAccount();
    },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  function startExport(onSuccess: () => void) {
    abortController.current = new AbortController();
    mutation.mutate(
      { exportId: randomUUID(), signal: abortController.current.signal },
      { onSuccess },
    );
  }

  function cancelExport() {
    abortController.current?.abort();
    mutation.reset();
  }

  return {
    exportId: mutation.isPending ? mutation.variables.exportId : undefined,
    isRunning: mutation.isPending,
    error: mutation.error,
    startExport,
    cancelExport,
  };
}
