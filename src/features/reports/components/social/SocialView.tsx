import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { Columns } from '@/shared/components/Columns';
import { Notice } from '@/shared/components/Notice';
import { getYear } from '@watthall/core/reports/periods';
import type { SocialTotal } from '@watthall/core/reports/responses/social';
import { SOCIAL_CATEGORIES } from '@watthall/core/social/catalogue';

import type { ReportViewProps } from '../reportViewProps';
import { IndicatorSheet } from './IndicatorSheet';
import { SocialCategoryCard } from './SocialCategoryCard';

const MIN_CARD_WIDTH = 440;

export function SocialView({ report, settings, locations }: ReportViewProps<'social'>) {
  const { t } = useTranslation('reports');
  const { canOperate } = usePermissions();
  const [selectedTotal, setSelectedTotal] = useState<SocialTotal | null>(null);
  const year = getYear(settings.range.to);
  const reportingIds = new Set(
    report.rows.filter(({ value }) => value !== null).map(({ locationId }) => locationId),
  );
  const missingLocations = locations.filter(({ id }) => !reportingIds.has(id));
  const [firstMissingLocation] = missingLocations;

  return (
    <>
      {firstMissingLocation && (
        <Notice
          tone="warning"
          action={
            canOperate
              ? {
                  label: t('social.enterData'),
                  onPress: () =>
                    openLocation(firstMissingLocation.id, 'settings', 'social', { year }),
                }
              : undefined
          }
        >
          {t('missing.noSocialData', {
            year,
            names: missingLocations.map(({ name }) => name).join(', '),
          })}
        </Notice>
      )}
      <Columns minColumnWidth={MIN_CARD_WIDTH}>
        {SOCIAL_CATEGORIES.map((category) => (
          <SocialCategoryCard
            key={category}
            category={category}
            year={year}
            totals={report.total.filter((total) => total.category === category)}
            onSelect={setSelectedTotal}
          />
        ))}
      </Columns>
      {selectedTotal && (
        <IndicatorSheet
          total={selectedTotal}
          rows={report.rows}
          onClose={() => setSelectedTotal(null)}
        />
      )}
    </>
  );
}
