import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';
import type { EnergySourceKind } from '@watthall/core/energyMix/sources';

export const SOURCE_APPEARANCE: Record<EnergySourceKind, { icon: IconName; tone: Tone }> = {
  grid: { icon: 'flash', tone: 'info' },
  solar: { icon: 'sunny', tone: 'success' },
  gas: { icon: 'flame', tone: 'warning' },
  diesel: { icon: 'water', tone: 'warning' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};
