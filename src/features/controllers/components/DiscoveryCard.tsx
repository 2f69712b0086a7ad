import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { CommissioningSheet } from '@/features/units/components/CommissioningSheet';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import type { Controller } from '@watthall/core/controllers/schemas';

import { useDiscoveredUnits } from '../hooks/useControllers';

const PREVIEW_NAME_COUNT = 3;

/** Announces discovered hardware, and opens the commissioning form. */
export function DiscoveryCard({ controller }: { controller: Controller }) {
  const { t } = useTranslation(['controllers', 'common']);
  const { canAdminister, isOffline } = usePermissions();
  const { data: discoveredUnits = [], isLoadingError, refetch } = useDiscoveredUnits(controller.id);
  const [isCommissioning, setIsCommissioning] = useState(false);
  const previewNames = discoveredUnits
    .slice(0, PREVIEW_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');

  const reviewButton = canAdminister && (
    <Button
      variant="primary"
      label={t('discovery.review')}
      disabled={isOffline}
      onPress={() => setIsCommissioning(true)}
    />
  );
  return (
    <>
      {isLoadingError && !isOffline && (
        <Notice tone="warning" action={{ label: t('common:actions.retry'), onPress: refetch }}>
          {t('discovery.loadFailed')}
        </Notice>
      )}
      {discoveredUnits.length > 0 && (
        <Card
          title={t('discovery.title', { count: discoveredUnits.length })}
          subtitle={
            discoveredUnits.length > PREVIEW_NAME_COUNT ? `${previewNames} …` : previewNames
          }
          actions={reviewButton}
        />
      )}
      {isCommissioning && (
        <CommissioningSheet
          controller={controller}
          discoveredUnits={discoveredUnits}
          onClose={() => setIsCommissioning(false)}
        />
      )}
    </>
  );
}
