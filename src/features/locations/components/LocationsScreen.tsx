import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/features/accounts/hooks/useAccount';
import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { QueryBoundary } from '@/shared/components/QueryBoundary';

import { useLocations } from '../hooks/useLocations';
import { openLocation } from '../services/locationRoutes';
import { AddLocationSheet } from './AddLocationSheet';

export function LocationsScreen() {
  const { t } = useTranslation(['locations', 'common']);
  const { canAdminister, isOffline } = usePermissions();
  const organization = useAccount().data?.organization;
  const locationsQuery = useLocations();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Page
      scroll={false}
      title={t('common:tabs.locations')}
      subtitle={organization?.name}
      actions={
        canAdminister && (
          <HeaderAction
            icon="add"
            label={t('list.add')}
            disabled={isOffline}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <QueryBoundary query={locationsQuery}>
        {(locations) => (
          <ListCard
            data={locations}
            keyExtractor={(location) => location.id}
            renderItem={({ item, index }) => (
              <ListRow
                icon="business"
                tone="success"
                title={item.name}
                subtitle={item.address}
                divider={index > 0}
                onPress={() => openLocation(item.id)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="business"
                title={t('list.empty')}
                message={t(canAdminister ? 'list.emptyHint' : 'list.emptyAskAdmin')}
              />
            }
          />
        )}
      </QueryBoundary>
      {isAdding && canAdminister && <AddLocationSheet onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
