import { useIsFocused } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/lib/api/requestError';
import { translateError } from '@/lib/i18n/translateError';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import type { ReportKind } from '@watthall/core/reports/schemas';

import { useReport } from '../hooks/useReport';
import { buildReportQuery } from '../services/reportSettings';
import { Co2View } from './co2/Co2View';
import { CustomView } from './custom/CustomView';
import { HealthView } from './health/HealthView';
import type { ReportViewProps } from './reportViewProps';
import { ScorecardView } from './scorecard/ScorecardView';
import { SocialView } from './social/SocialView';

const REPORT_VIEWS: { [Kind in ReportKind]: ComponentType<ReportViewProps<Kind>> } = {
  scorecard: ScorecardView,
  co2: Co2View,
  health: HealthView,
  social: SocialView,
  custom: CustomView,
};

interface ReportContentProps<Kind extends ReportKind> extends Omit<
  ReportViewProps<Kind>,
  'report'
> {
  kind: Kind;
  onExport: () => void;
}

export function ReportContent<Kind extends ReportKind>({
  kind,
  settings,
  locations,
  onExport,
}: ReportContentProps<Kind>) {
  const { t } = useTranslation('reports');
  const isFocused = useIsFocused();
  const query = useReport(kind, buildReportQuery(settings), isFocused);
  const ReportView: ComponentType<ReportViewProps<Kind>> = REPORT_VIEWS[kind];

  if (getErrorKind(query.error) === 'tooLarge') {
    return (
      <EmptyState
        icon="layers"
        tone="warning"
        title={t('tooLarge.title')}
        message={`${translateError(query.error)} ${t('tooLarge.hint')}`}
        action={
          <Button
            variant="primary"
            icon="download-outline"
            label={t('tooLarge.export')}
            onPress={onExport}
          />
        }
      />
    );
  }
  return (
    <QueryBoundary query={query}>
      {(report) => <ReportView report={report} settings={settings} locations={locations} />}
    </QueryBoundary>
  );
}
