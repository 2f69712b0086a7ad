import { useTranslation } from 'react-i18next';

import { openLocation } from '@/features/locations/services/locationRoutes';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import type { Alert } from '@watthall/core/alerts/schemas';

import { ALERT_KIND_DEFINITIONS } from '../alertKinds';
import { useAlertText } from '../hooks/useAlertText';

export function AlertRow({ alert, divider }: { alert: Alert; divider: boolean }) {
  const { t } = useTranslation('alerts');
  const describeAlert = useAlertText();
  const { title, detail } = describeAlert(alert);
  const { icon, tone, subjectTab } = ALERT_KIND_DEFINITIONS[alert.kind];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={detail}
      divider={divider}
      trailing={alert.unread && <Badge tone="success" label={t('unread')} />}
      onPress={() => openLocation(alert.locationId, subjectTab, alert.subjectId)}
    />
  );
}
