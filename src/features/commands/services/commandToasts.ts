import { i18n } from '@/lib/i18n/i18n';
import { showToast } from '@/lib/toast';

import type { CommandStatus } from '../commandLog';

/** Shows nothing when every one of `statuses` is `confirmed`. */
export function showFailureToast(targetName: string, statuses: CommandStatus[]): void {
  const t = i18n.getFixedT(null, 'commands');
  if (statuses.includes('unconfirmed')) {
    showToast(t('unconfirmed'), 'warning', t('unconfirmedHint', { name: targetName }));
  } else if (statuses.includes('noResponse')) {
    const confirmedCount = statuses.filter((status) => status === 'confirmed').length;
    const countText = t('confirmedCount', { confirmedCount, total: statuses.length });
    showToast(
      t('noResponse', { count: statuses.length - confirmedCount }),
      'danger',
      statuses.length > 1 ? `${targetName}: ${countText}` : targetName,
    );
  }
}
