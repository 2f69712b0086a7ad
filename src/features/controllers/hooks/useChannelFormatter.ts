import { useTranslation } from 'react-i18next';

import type { ControllerDetail } from '@watthall/core/controllers/schemas';

export function useChannelFormatter({ units }: ControllerDetail) {
  const { t } = useTranslation('controllers');
  return function formatChannel(channel: number): string {
    const unit = units.find((candidate) => candidate.channel === channel);
    return unit
      ? t('faults.namedChannel', { name: unit.name, channel })
      : t('faults.channel', { channel });
  };
}
