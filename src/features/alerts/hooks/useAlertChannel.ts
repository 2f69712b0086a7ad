import { useEffect } from 'react';

import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

import { ALERT_KIND_DEFINITIONS } from '../alertKinds';
import { useAlertText } from './useAlertText';

/** Shows each alert of the optional `AlertChannel` as a toast. Call it once, for a member. */
export function useAlertChannel(): void {
  const { alertChannel } = useServices();
  const describeAlert = useAlertText();

  useEffect(
    () =>
      alertChannel?.onAlert((alert) => {
        const { title, detail } = describeAlert(alert);
        showToast(title, ALERT_KIND_DEFINITIONS[alert.kind].tone, detail);
        void queryClient.invalidateQueries({ queryKey: queryKeys.alerts.all });
      }),
    [alertChannel, describeAlert],
  );
  useEffect(() => alertChannel?.register(), [alertChannel]);
}
