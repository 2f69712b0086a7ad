import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Text } from '@/shared/components/Text';
import { useRouteParam } from '@/shared/hooks/useRouteParam';
import { SOCIAL_CATEGORIES } from '@watthall/core/social/catalogue';
import { MIN_SOCIAL_YEAR, socialYearSchema } from '@watthall/core/social/schemas';

import { useSocialRecords } from '../hooks/useSocialRecords';
import { CategoryCard } from './CategoryCard';

/** Shows the route's `?year=`, so that a report can link to the year that it lacks. */
export function SocialSection() {
  const { t } = useTranslation('social');
  const recordsQuery = useSocialRecords(useCurrentLocation().id);
  const currentYear = Number(useLive().localTime.slice(0, 4));
  const [yearParam, setYearParam] = useRouteParam('year');
  const year = socialYearSchema.safeParse(Number(yearParam)).data ?? currentYear;

  const yearStepper = (
    <>
      <IconButton
        icon="chevron-back"
        label={t('previousYear')}
        disabled={year <= MIN_SOCIAL_YEAR}
        onPress={() => setYearParam(String(year - 1))}
      />
      <Text variant="heading" aria-live="polite">
        {year}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('nextYear')}
        disabled={year >= currentYear}
        onPress={() => setYearParam(String(year + 1))}
      />
    </>
  );

  return (
    <>
      <Card title={t('title')} subtitle={t('subtitle')} actions={yearStepper} />
      <QueryBoundary query={recordsQuery}>
        {(records) =>
          SOCIAL_CATEGORIES.map((category) => (
            <CategoryCard
              key={category}
              category={category}
              year={year}
              entries={records.filter((record) => record.year === year)}
              previousEntries={records.filter((record) => record.year === year - 1)}
            />
          ))
        }
      </QueryBoundary>
    </>
  );
}
