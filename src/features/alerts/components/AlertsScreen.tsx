import { useTranslation } from 'react-i18next';

import { Page } from '@/shared/components/Page';

export function AlertsScreen() {
  const { t } = useTranslation();
  return <Page title={t('tabs.alerts')} />;
}
