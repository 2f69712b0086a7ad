import { QueryObserver } from '@tanstack/react-query';

import { fetchAlerts } from '@/features/alerts/services/alerts.service';
import { queryClient } from '@/lib/queryClient';
import type { AlertChannel } from '@/lib/services';
import type { Alert } from '@watthall/core/alerts/schemas';

const POLL_INTERVAL_MS = 3000;

/** The push stand-in: polls while the app is in the foreground, and delivers new rule firings. */
export function createLocalAlertChannel(): AlertChannel {
  const handlers = new Set<(alert: Alert) => void>();

  function deliverFirings(newestFirst: Alert[], afterId: number) {
    const firings = newestFirst.filter(({ id, kind }) => kind === 'ruleFired' && id > afterId);
    for (const alert of firings.reverse()) handlers.forEach((handler) => handler(alert));
  }

  return {
    register() {
      // `null` until the first response, whose alerts predate the registration.
      let newestId: number | null = null;
      const observer = new QueryObserver(queryClient, {
        queryKey: ['localAlertChannel'],
        queryFn: ({ signal }) => fetchAlerts({}, signal),
        refetchInterval: POLL_INTERVAL_MS,
        gcTime: 0,
        meta: { persist: false },
      });
      return observer.subscribe(({ data }) => {
        if (!data) return;
        if (newestId !== null) deliverFirings(data.items, newestId);
        newestId = Math.max(newestId ?? 0, data.items[0]?.id ?? 0);
      });
    },

    onAlert(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
