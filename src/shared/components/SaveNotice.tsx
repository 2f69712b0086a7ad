import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '@/lib/forms/unsavedChanges';
import type { VersionedFormState } from '@/lib/forms/useVersionedForm';

import { Notice } from './Notice';

/** Shows a version conflict with a reload action, or else why the last save failed. */
export function SaveNotice({ form }: { form: VersionedFormState }) {
  const { t } = useTranslation();

  async function reloadRecord() {
    if (await confirmDiscard()) form.reset();
  }

  if (form.isOutdated)
    return (
      <Notice
        tone={form.formError ? 'danger' : 'warning'}
        action={{ label: t('conflict.reload'), onPress: reloadRecord }}
      >
        {t(form.formError ? 'conflict.saveRefused' : 'conflict.outdated')}
      </Notice>
    );
  return form.formError ? <Notice tone="danger">{form.formError}</Notice> : null;
}
