import { useTranslation } from 'react-i18next';

import { Switch } from '@/shared/components/Switch';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { ALERT_KINDS, type AlertKind } from '@watthall/core/alerts/schemas';

import { usePreferences } from '../hooks/usePreferences';
import { SettingsCard } from './SettingsCard';

export function AlertPreferencesCard() {
  const { t } = useTranslation(['settings', 'common']);
  const isOffline = useIsOffline();
  const { preferences, update } = usePreferences();

  function setKindEnabled(kind: AlertKind, isEnabled: boolean) {
    const otherKinds = preferences.alertKinds.filter((enabledKind) => enabledKind !== kind);
    update.mutate({ alertKinds: isEnabled ? [...otherKinds, kind] : otherKinds });
  }

  return (
    <SettingsCard title={t('common:tabs.alerts')} subtitle={t('alerts.explanation')}>
      {ALERT_KINDS.map((kind) => (
        <Switch
          key={kind}
          label={t(`alerts.kinds.${kind}`)}
          value={preferences.alertKinds.includes(kind)}
          disabled={isOffline}
          onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
        />
      ))}
    </SettingsCard>
  );
}
