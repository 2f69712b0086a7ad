import { lightFormat } from 'date-fns/lightFormat';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocations } from '@/features/locations/hooks/useLocations';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Page, type PageProps } from '@/shared/components/Page';
import { QueryBoundary } from '@/shared/components/QueryBoundary';

import { ReportsWorkspace } from './ReportsWorkspace';

function getDeviceDate(): string {
  return lightFormat(new Date(), 'yyyy-MM-dd');
}

function ReportsPage(props: Pick<PageProps, 'actions' | 'children'>) {
  const { t } = useTranslation();
  return <Page {...props} title={t('tabs.reports')} />;
}

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const locationsQuery = useLocations();
  const [today, setToday] = useState(getDeviceDate);
  // The tab can stay mounted for days.
  useFocusEffect(useCallback(() => setToday(getDeviceDate()), []));

  if (locationsQuery.data?.length) {
    return (
      <ReportsWorkspace PageComponent={ReportsPage} locations={locationsQuery.data} today={today} />
    );
  }
  return (
    <ReportsPage>
      <QueryBoundary query={locationsQuery}>
        {() => (
          <EmptyState
            icon="bar-chart"
            title={t('noLocations')}
            message={t('noLocationsHint')}
            action={<Button label={t('goToLocations')} onPress={() => router.navigate('/')} />}
          />
        )}
      </QueryBoundary>
    </ReportsPage>
  );
}
