import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import type { ExternalInput } from '@watthall/core/inputs/schemas';

import { useUnitStatus } from '../hooks/useUnitStatus';

interface InputProps {
  input: ExternalInput;
}

export function InputStateBadge({ input }: InputProps) {
  const { t } = useTranslation('sensors');
  const { isLive, notLiveLabel } = useUnitStatus(input);
  const stateLabel = t(`states.${input.state}`);
  if (isLive) return <Badge label={stateLabel} tone={input.state === 'on' ? 'info' : 'neutral'} />;
  return (
    <Badge label={input.state === 'unknown' ? notLiveLabel : `${stateLabel} · ${notLiveLabel}`} />
  );
}

export function InputRow({
  input,
  selected,
  onPress,
}: InputProps & { selected: boolean; onPress: () => void }) {
  const { t } = useTranslation('sensors');
  const { isLive, lastSeenText } = useUnitStatus(input);
  return (
    <ListRow
      testID="input-row"
      icon="pulse"
      tone={isLive && input.state === 'on' ? 'info' : 'neutral'}
      title={input.name}
      subtitle={`${t('input')} · ${lastSeenText}`}
      trailing={<InputStateBadge input={input} />}
      selected={selected}
      onPress={onPress}
    />
  );
}
