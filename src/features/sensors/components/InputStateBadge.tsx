import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/Badge';
import type { ExternalInput } from '@watthall/core/inputs/schemas';

import { useUnitStatus } from '../hooks/useUnitStatus';

export function InputStateBadge({ input }: { input: ExternalInput }) {
  const { t } = useTranslation('sensors');
  const { isLive, notLiveLabel } = useUnitStatus(input);
  const stateLabel = t(`states.${input.state}`);
  if (isLive) return <Badge label={stateLabel} tone={input.state === 'on' ? 'info' : 'neutral'} />;
  return (
    <Badge label={input.state === 'unknown' ? notLiveLabel : `${stateLabel} · ${notLiveLabel}`} />
  );
}
