import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { requestConfirmation } from '@/lib/confirmation';
import { useFormatters } from '@/lib/format/useFormatters';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import type { ClosedPeriod } from '@watthall/core/locations/schemas';

import { useChangeClosedDays } from '../hooks/useLocationSettings';
import { ClosedPeriodSheet } from './ClosedPeriodSheet';

/** Current and upcoming periods come first, then past ones from the latest back. */
function sortPeriods(periods: ClosedPeriod[], today: string): ClosedPeriod[] {
  const ascending = [...periods].sort((first, second) => first.from.localeCompare(second.from));
  return [
    ...ascending.filter((period) => period.to >= today),
    ...ascending.filter((period) => period.to < today).reverse(),
  ];
}

export function ClosedDaysSection() {
  const { t } = useTranslation(['locationSettings', 'common']);
  const { formatDateRange } = useFormatters();
  const { canOperate, isOffline } = usePermissions();
  const { id, closedDays } = useCurrentLocation();
  const today = useLive().localTime.slice(0, 10);
  const removal = useChangeClosedDays(id, { inlineError: false });
  const [editor, setEditor] = useState<{ period?: ClosedPeriod } | null>(null);

  async function confirmRemoval(period: ClosedPeriod) {
    const isConfirmed = await requestConfirmation({
      title: t('closedDays.removeTitle', { name: period.name }),
      message: t('closedDays.removeMessage', { period: formatDateRange(period.from, period.to) }),
      confirmLabel: t('closedDays.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) removal.mutate({ removed: period });
  }

  return (
    <Card
      title={t('sections.closedDays')}
      subtitle={t('closedDays.subtitle')}
      actions={
        canOperate && (
          <Button
            variant="primary"
            icon="add"
            label={t('common:actions.add')}
            accessibilityLabel={t('closedDays.add')}
            disabled={isOffline}
            onPress={() => setEditor({})}
          />
        )
      }
    >
      {closedDays.length === 0 && (
        <EmptyState
          icon="moon"
          tone="info"
          title={t('closedDays.empty')}
          message={t(canOperate ? 'closedDays.emptyHint' : 'closedDays.emptyViewerHint')}
        />
      )}
      <View>
        {sortPeriods(closedDays, today).map((period, index) => (
          <ListRow
            key={index}
            icon="moon"
            tone={period.to < today ? 'neutral' : 'info'}
            title={period.name}
            subtitle={formatDateRange(period.from, period.to)}
            trailing={period.to < today && <Badge label={t('closedDays.past')} />}
            control={
              canOperate && (
                <IconButton
                  icon="trash-outline"
                  label={t('common:actions.remove', { name: period.name })}
                  disabled={isOffline}
                  onPress={() => confirmRemoval(period)}
                />
              )
            }
            onPress={canOperate && !isOffline ? () => setEditor({ period }) : undefined}
          />
        ))}
      </View>
      {editor && <ClosedPeriodSheet period={editor.period} onClose={() => setEditor(null)} />}
    </Card>
  );
}
