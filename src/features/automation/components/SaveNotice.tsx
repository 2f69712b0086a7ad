import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '@/lib/forms/unsavedChanges';
import { Notice } from '@/shared/components/Notice';

import type { VersionedFormState } from '../hooks/useVersionedForm';

/** Shows a version conflict with a reload action, or else why the last save failed. */
export function SaveNotice({ form }: { form: VersionedFormState }) {
  const { t } = useTranslation('automation');

  async function reloadRecord() {
    if (await confirmDiscard()) form.reset();
  }

  if (form.isOutdated)
    return (
      <Notice
        tone={form.formError ? 'danger' : 'warning'}
        action={{ label: t('reload'), onPress: reloadRecord }}
      >
        {t(form.formError ? 'saveRefused' : 'outdated')}
      </Notice>
    );
  return form.formError ? <Notice tone="danger">{form.formError}</Notice> : null;
}
