import { QueryBoundary } from '@/shared/components/QueryBoundary';
import type { ControllerWithKey } from '@watthall/core/controllers/schemas';

import { useController } from '../hooks/useControllers';
import { ControllerSummaryCard } from './ControllerSummaryCard';
import { DiscoveryCard } from './DiscoveryCard';
import { FaultsCard } from './FaultsCard';
import { HealthTiles } from './HealthTiles';
import { RejectionsCard } from './RejectionsCard';
import { ServedLocationsCard } from './ServedLocationsCard';
import { UnitSettingsCard } from './UnitSettingsCard';

interface ControllerCardsProps {
  controllerId: string;
  onKeyIssued: (controller: ControllerWithKey) => void;
}

export function ControllerCards({ controllerId, onKeyIssued }: ControllerCardsProps) {
  const controllerQuery = useController(controllerId);
  return (
    <QueryBoundary query={controllerQuery}>
      {(controller) => (
        <>
          <ControllerSummaryCard controller={controller} onKeyIssued={onKeyIssued} />
          <DiscoveryCard controller={controller} />
          <HealthTiles controller={controller} />
          <FaultsCard controller={controller} />
          <RejectionsCard controller={controller} />
          <ServedLocationsCard controller={controller} />
          <UnitSettingsCard controller={controller} />
        </>
      )}
    </QueryBoundary>
  );
}
