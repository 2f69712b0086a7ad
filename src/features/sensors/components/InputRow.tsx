import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components/ListRow';
import type { ExternalInput } from '@watthall/core/inputs/schemas';

import { useUnitStatus } from '../hooks/useUnitStatus';
import { InputStateBadge } from './InputStateBadge';

interface InputRowProps {
  input: ExternalInput;
  selected: boolean;
  onPress: () => void;
}

export function InputRow({ input, selected, onPress }: InputRowProps) {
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
