import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Row';

interface OnOffButtonsProps {
  targetKind: 'device' | 'group';
  onPress: (action: 'on' | 'off') => void;
  disabled: boolean;
}

/** Replaces the switch where its position would be untrue: for an unknown or mixed state. */
export function OnOffButtons({ targetKind, onPress, disabled }: OnOffButtonsProps) {
  const { t } = useTranslation('commands');
  return (
    <Row>
      {(['on', 'off'] as const).map((action) => (
        <Button
          key={action}
          label={t(`buttons.${targetKind}.${action}`)}
          disabled={disabled}
          onPress={() => onPress(action)}
        />
      ))}
    </Row>
  );
}
