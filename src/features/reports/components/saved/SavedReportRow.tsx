import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { requestConfirmation } from '@/lib/confirmation';
import type { IconName } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import type { Location } from '@watthall/core/locations/schemas';
import type { ReportKind, SavedReport } from '@watthall/core/reports/schemas';

import { useReportText } from '../../hooks/useReportText';
import { useDeleteSavedReport } from '../../hooks/useSavedReports';
import { selectLocations } from '../../services/reportSettings';

const KIND_ICONS: Record<ReportKind, IconName> = {
  scorecard: 'flash',
  co2: 'cloud',
  health: 'leaf',
  social: 'people',
  custom: 'options',
};

interface SavedReportRowProps {
  report: SavedReport;
  locations: Location[];
  onPress: () => void;
}

export function SavedReportRow({ report, locations, onPress }: SavedReportRowProps) {
  const { t } = useTranslation(['reports', 'common']);
  const { canOperate, isOffline } = usePermissions();
  const { formatPeriod, summarizeLocations } = useReportText();
  const deletion = useDeleteSavedReport();
  const { id, name, kind, locationIds, preset } = report;
  const details = [
    t(`kinds.${kind}`),
    locationIds ? summarizeLocations(selectLocations(locations, locationIds)) : t('allLocations'),
    preset ? t(`period.presets.${preset}`) : formatPeriod(report),
  ];

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('saved.deleteTitle', { name }),
      message: t('saved.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone="success"
      title={name}
      subtitle={details.join(' · ')}
      onPress={onPress}
      control={
        canOperate && (
          <IconButton
            icon="trash-outline"
            label={t('saved.delete', { name })}
            disabled={isOffline}
            loading={deletion.isPending}
            onPress={confirmDeletion}
          />
        )
      }
    />
  );
}
