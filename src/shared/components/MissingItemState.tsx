import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** The detail of a selected id that is not in the list. */
export function MissingItemState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-circle"
      tone="neutral"
      title={t('states.itemMissing')}
      message={t('states.itemMissingHint')}
    />
  );
}
