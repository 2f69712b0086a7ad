import { useMutation, type QueryKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/lib/confirmation';
import { discardUnsavedChanges } from '@/lib/forms/unsavedChanges';
import { queryKeys } from '@/lib/queryKeys';
import { showToast } from '@/lib/toast';
import { useSelection } from '@/shared/hooks/useSelection';

interface DeletionOptions {
  /** The confirmation's text, which states the effect on the devices. */
  message: string;
  queryKey: QueryKey;
  deleteRecord: (id: string) => Promise<unknown>;
}

interface NamedRecord {
  id: string;
  name: string;
}

export function useConfirmedDeletion({ message, queryKey, deleteRecord }: DeletionOptions) {
  const { t } = useTranslation(['automation', 'common']);
  const { replaceSelection } = useSelection();
  const deletion = useMutation({
    mutationFn: ({ id }: NamedRecord) => deleteRecord(id),
    onSuccess: (_result, { name }) => {
      discardUnsavedChanges();
      replaceSelection(null);
      showToast(t('deleted', { name }));
    },
    meta: { invalidates: [queryKey, queryKeys.usages.all] },
  });

  async function confirmDeletion(record: NamedRecord) {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle', { name: record.name }),
      message,
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(record);
  }

  return { confirmDeletion, isDeleting: deletion.isPending };
}
