import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showToast } from '@/lib/toast';
import { Badge } from '@/shared/components/Badge';
import { DeletionSheet } from '@/shared/components/DeletionSheet';
import { ListRow } from '@/shared/components/ListRow';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Text } from '@/shared/components/Text';
import type { Usage } from '@watthall/core/units/schemas';

import { useDeleteRecord, useUsages } from '../hooks/useDeletion';
import { USAGE_ICONS } from '../icons';
import type { ReferencedCollection } from '../services/usages.service';

function UsageList({ usages }: { usages: Usage[] }) {
  const { t } = useTranslation('devices');
  if (usages.length === 0) return <Text muted>{t('deletion.unused')}</Text>;
  return (
    <>
      <Text variant="strong">{t('deletion.used')}</Text>
      <View>
        {usages.map(({ id, kind, name, effectOfDelete }) => (
          <ListRow
            key={id}
            {...USAGE_ICONS[kind]}
            title={name}
            subtitle={t(`usageKinds.${kind}`)}
            trailing={
              <Badge
                tone={effectOfDelete === 'deleted' ? 'danger' : 'neutral'}
                label={t(`deletion.effects.${effectOfDelete}`)}
              />
            }
          />
        ))}
      </View>
    </>
  );
}

interface DeleteWithUsagesSheetProps {
  collection: ReferencedCollection;
  record: { id: string; name: string };
  /** Called after `onClose` once the record has been deleted. */
  onDeleted: () => void;
  onClose: () => void;
}

/** Lists what a deletion would change, and deletes the record on confirmation. */
export function DeleteWithUsagesSheet({
  collection,
  record,
  onDeleted,
  onClose,
}: DeleteWithUsagesSheetProps) {
  const { t } = useTranslation('devices');
  const usagesQuery = useUsages(collection, record.id);
  const deletion = useDeleteRecord(collection, () => {
    showToast(t('deletion.done', { name: record.name }));
    onClose();
    onDeleted();
  });

  return (
    <DeletionSheet
      size="small"
      title={t('deletion.title', { name: record.name })}
      deletion={deletion}
      confirmDisabled={!usagesQuery.data}
      onConfirm={() => deletion.mutate(record.id)}
      onClose={onClose}
    >
      <Text>{t(collection === 'groups' ? 'deletion.groupMessage' : 'deletion.unitMessage')}</Text>
      <QueryBoundary query={usagesQuery}>{(usages) => <UsageList usages={usages} />}</QueryBoundary>
    </DeletionSheet>
  );
}
