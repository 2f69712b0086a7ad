import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { findMixOnDate } from '@watthall/core/energyMix/mixes';
import type { EnergyMix } from '@watthall/core/energyMix/schemas';

import { useEnergyMixes } from '../hooks/useEnergyMixes';
import { MixCard } from './MixCard';
import { MixSheet } from './MixSheet';

export function EnergyMixSection() {
  const { t } = useTranslation('energyMix');
  const { canOperate, isOffline } = usePermissions();
  const today = useLive().localTime.slice(0, 10);
  const mixesQuery = useEnergyMixes(useCurrentLocation().id);
  const [editor, setEditor] = useState<{ mix?: EnergyMix } | null>(null);
  const mixes = mixesQuery.data ?? [];
  const currentMix = findMixOnDate(mixes, today);

  const action = canOperate && mixesQuery.data && (
    <Button
      variant="primary"
      label={t(currentMix ? 'change' : 'add')}
      disabled={isOffline}
      onPress={() => setEditor({ mix: currentMix })}
    />
  );

  return (
    <>
      <Card title={t('title')} subtitle={t('subtitle')} actions={currentMix && action}>
        <QueryBoundary query={mixesQuery}>
          {() =>
            !currentMix && (
              <EmptyState
                icon="flash"
                title={t('empty')}
                message={t(canOperate ? 'emptyHint' : 'emptyViewerHint')}
                action={action}
              />
            )
          }
        </QueryBoundary>
      </Card>
      {mixes
        .map((mix, index) => (
          <MixCard
            key={mix.validFrom}
            mix={mix}
            nextMix={mixes[index + 1]}
            isFirst={index === 0}
            isCurrent={mix === currentMix}
            onEdit={() => setEditor({ mix })}
          />
        ))
        .reverse()}
      {editor && (
        <MixSheet
          mix={editor.mix}
          storedMixes={mixes}
          today={today}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
