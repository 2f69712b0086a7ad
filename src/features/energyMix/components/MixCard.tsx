import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { requestConfirmation } from '@/lib/confirmation';
import { useFormatters } from '@/lib/format/useFormatters';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { getBlendedFactor } from '@watthall/core/energyMix/mixes';
import type { EnergyMix } from '@watthall/core/energyMix/schemas';
import { SCOPE_BY_SOURCE_KIND } from '@watthall/core/energyMix/sources';
import { addDaysToDate } from '@watthall/core/time/calendar';

import { useDeleteEnergyMix } from '../hooks/useEnergyMixes';
import { SOURCE_APPEARANCE } from '../sourceAppearance';

interface MixCardProps {
  mix: EnergyMix;
  nextMix: EnergyMix | undefined;
  isFirst: boolean;
  isCurrent: boolean;
  onEdit: () => void;
}

export function MixCard({ mix, nextMix, isFirst, isCurrent, onEdit }: MixCardProps) {
  const { t } = useTranslation('energyMix');
  const { formatDate, formatDecimalInput, formatNumber } = useFormatters();
  const { canOperate, isOffline } = usePermissions();
  const deletion = useDeleteEnergyMix(mix.locationId);
  const date = formatDate(mix.validFrom);
  const validity = [
    nextMix && t('validUntil', { date: formatDate(addDaysToDate(nextMix.validFrom, -1)) }),
    isFirst && t('coversEarlierDates'),
  ];

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle', { date }),
      message: t(isFirst && !nextMix ? 'deleteOnlyMessage' : 'deleteMessage'),
      confirmLabel: t('deleteConfirm'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(mix.validFrom);
  }

  const actions = (
    <>
      {isCurrent && <Badge tone="success" label={t('current')} />}
      {canOperate && (
        <>
          <IconButton
            icon="pencil"
            label={t('editMix', { date })}
            disabled={isOffline}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            label={t('deleteMix', { date })}
            loading={deletion.isPending}
            disabled={isOffline}
            onPress={confirmDeletion}
          />
        </>
      )}
    </>
  );

  return (
    <Card
      title={t('validFrom', { date })}
      subtitle={validity.filter(Boolean).join(' · ')}
      actions={actions}
    >
      <View>
        {mix.sources.map(({ kind, sharePct, kgCO2PerKWh, note }, index) => (
          <ListRow
            key={index}
            {...SOURCE_APPEARANCE[kind]}
            title={t(`kinds.${kind}`)}
            subtitle={`${t(`scopes.${SCOPE_BY_SOURCE_KIND[kind]}`)} · ${note || t('noNote')}`}
            trailing={
              <View style={styles.figures}>
                <Text variant="strong">{`${formatDecimalInput(sharePct)} %`}</Text>
                <Text variant="caption">{`${formatDecimalInput(kgCO2PerKWh)} kg/kWh`}</Text>
              </View>
            }
          />
        ))}
        {mix.sources.length > 1 && (
          <ListRow
            title={t('blendedFactor')}
            trailing={
              <Text variant="strong">
                {t('factor', { factor: formatNumber(getBlendedFactor(mix.sources), 3) })}
              </Text>
            }
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
