import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { Chip } from '@/shared/components/Chip';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import type { Hold } from '@watthall/core/commands/schemas';
import { MINUTE_MS } from '@watthall/core/time/durations';

import { LONG_HOLD_MINUTES, SHORT_HOLD_MINUTES } from '../holds';

const HOLD_OPTIONS = [null, SHORT_HOLD_MINUTES, LONG_HOLD_MINUTES, 'untilReleased'] as const;

interface HoldPickerProps {
  /** Null is a plain command, which lasts until the next change. */
  value: Hold | null;
  onChange: (hold: Hold | null) => void;
  disabled: boolean;
}

export function HoldPicker({ value, onChange, disabled }: HoldPickerProps) {
  const { t } = useTranslation('commands');
  const { formatDuration } = useFormatters();
  return (
    <Row role="radiogroup" aria-label={t('hold.label')}>
      <Text variant="caption">{t('hold.label')}</Text>
      {HOLD_OPTIONS.map((hold) => (
        <Chip
          key={String(hold)}
          role="radio"
          label={
            typeof hold === 'number'
              ? formatDuration(hold * MINUTE_MS)
              : t(`hold.${hold ?? 'none'}`)
          }
          selected={hold === value}
          disabled={disabled}
          onPress={() => hold !== value && onChange(hold)}
        />
      ))}
    </Row>
  );
}
