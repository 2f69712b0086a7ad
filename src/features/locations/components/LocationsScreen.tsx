import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/features/accounts/hooks/useAccount';
import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { Page } from '@/shared/components/Page';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Segments } from '@/shared/components/Segments';
import { useLayout } from '@/shared/hooks/useLayout';
import type { Location } from '@watthall/core/locations/schemas';

import { useLocations } from '../hooks/useLocations';
import { isMapAvailable } from '../map/isMapAvailable';
import { AddLocationSheet } from './AddLocationSheet';
import { LocationMap } from './LocationMap';
import { LocationTable } from './LocationTable';

export function LocationsScreen() {
  const { t } = useTranslation(['locations', 'common']);
  const { canAdminister, isOffline } = usePermissions();
  const { isPhone } = useLayout();
  const organization = useAccount().data?.organization;
  const locationsQuery = useLocations();
  const [isAdding, setIsAdding] = useState(false);
  const [view, setView] = useState<'map' | 'table'>(isMapAvailable() ? 'map' : 'table');
  const hasLocations = Boolean(locationsQuery.data?.length);

  const addButtonProps = {
    variant: 'primary',
    icon: 'add',
    label: t('list.add'),
    disabled: isOffline,
    onPress: () => setIsAdding(true),
  } as const;

  const viewToggle = isMapAvailable() && hasLocations && (
    <Segments
      label={t('views.label')}
      options={[
        { value: 'map', label: t('views.map'), icon: 'map-outline' },
        { value: 'table', label: t('views.table'), icon: 'list' },
      ]}
      value={view}
      onChange={setView}
    />
  );

  function renderLocations(locations: Location[]) {
    if (locations.length === 0) {
      return (
        <EmptyState
          icon="business"
          title={t('list.empty')}
          message={t(canAdminister ? 'list.emptyHint' : 'list.emptyAskAdmin')}
          action={canAdminister && <Button {...addButtonProps} />}
        />
      );
    }
    if (view === 'map') return <LocationMap locations={locations} />;
    return <LocationTable locations={locations} />;
  }

  return (
    <Page
      scroll={false}
      title={t('common:tabs.locations')}
      subtitle={organization?.name}
      actions={
        <>
          {!isPhone && viewToggle}
          {canAdminister && hasLocations && <HeaderAction {...addButtonProps} />}
        </>
      }
    >
      {isPhone && viewToggle}
      <QueryBoundary query={locationsQuery}>{renderLocations}</QueryBoundary>
      {isAdding && canAdminister && <AddLocationSheet onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
