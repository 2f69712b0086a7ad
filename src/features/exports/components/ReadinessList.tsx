import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { openLocation, type LocationTab } from '@/features/locations/services/locationRoutes';
import { useFormatters } from '@/lib/format/useFormatters';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Text } from '@/shared/components/Text';
import type { ReadinessIssue } from '@watthall/core/exports/schemas';
import { getYear } from '@watthall/core/reports/periods';
import type { ReportQueryInput } from '@watthall/core/reports/schemas';

import { usePackReadiness } from '../hooks/usePartnerPack';

/** The screen on which each kind of issue is resolved. */
const ISSUE_DESTINATIONS: Record<ReadinessIssue['kind'], { tab: LocationTab; section?: string }> = {
  noEnergy: { tab: 'settings', section: 'bills' },
  lowEnergyCoverage: { tab: 'settings', section: 'bills' },
  noMix: { tab: 'settings', section: 'energyMix' },
  noFloorArea: { tab: 'settings', section: 'general' },
  lowAirCoverage: { tab: 'sensors' },
  noSocialData: { tab: 'settings', section: 'social' },
};

interface ReadinessListProps {
  query: ReportQueryInput;
  disabled: boolean;
  /** Runs before a link leaves the screen. */
  onNavigate: () => void;
}

export function ReadinessList({ query, disabled, onNavigate }: ReadinessListProps) {
  const { t } = useTranslation('exports');
  const { formatPercent } = useFormatters();
  const { canOperate } = usePermissions();
  const readinessQuery = usePackReadiness(query);
  const hasLinks = canOperate && !disabled;

  function openDestination({ kind, locationId }: ReadinessIssue) {
    const { tab, section } = ISSUE_DESTINATIONS[kind];
    onNavigate();
    openLocation(locationId, tab, section, section === 'social' ? { year: getYear(query.to) } : {});
  }

  return (
    <QueryBoundary query={readinessQuery}>
      {({ issues }) =>
        issues.length === 0 ? (
          <Notice tone="success">{t('readiness.complete')}</Notice>
        ) : (
          <View>
            <Notice tone="warning">{t('readiness.issueCount', { count: issues.length })}</Notice>
            {issues.map((issue, index) => (
              <ListRow
                key={`${issue.locationId}:${issue.kind}`}
                divider={index > 0}
                title={issue.locationName}
                subtitle={t(`readiness.issues.${issue.kind}`, {
                  share: formatPercent(issue.coveragePct, 1),
                })}
                trailing={
                  hasLinks && (
                    <>
                      <Text variant="label" tone="success">
                        {t(`readiness.links.${issue.kind}`)}
                      </Text>
                      <Icon name="chevron-forward" size={16} />
                    </>
                  )
                }
                onPress={hasLinks ? () => openDestination(issue) : undefined}
              />
            ))}
          </View>
        )
      }
    </QueryBoundary>
  );
}
