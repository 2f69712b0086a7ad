import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { EmptyState } from '@/shared/components/EmptyState';

export function NoUnitsState({ kind, action }: { kind: 'sensor' | 'input'; action: ReactNode }) {
  const { t } = useTranslation('sensors');
  const { canAdminister } = usePermissions();
  const message = t(`empty.${kind}.message`);
  return (
    <EmptyState
      icon={kind === 'sensor' ? 'leaf' : 'pulse'}
      title={t(`empty.${kind}.title`)}
      message={canAdminister ? message : `${message} ${t('empty.askAdmin')}`}
      action={action}
    />
  );
}
