import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { IconButton } from '@/shared/components/IconButton';

import type { WeekActions } from './weekProps';

export function CopyDayButton({ weekday, actions }: { weekday: number; actions: WeekActions }) {
  const { t } = useTranslation('schedules');
  const { formatWeekday } = useFormatters();
  return (
    <IconButton
      icon="copy-outline"
      label={t('copyDay', { weekday: formatWeekday(weekday) })}
      disabled={actions.disabled}
      onPress={() => actions.onCopyDay(weekday)}
    />
  );
}
