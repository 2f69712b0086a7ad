import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { BillImportSheet } from '@/features/bills/components/BillImportSheet';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';

/** Explains measured, estimated and billed energy above its table, and offers the bill import. */
export function EnergyOriginCard({ children }: { children: ReactNode }) {
  const { t } = useTranslation('reports');
  const { canOperate, isOffline } = usePermissions();
  const [isImporting, setIsImporting] = useState(false);
  return (
    <Card
      title={t('origins.title')}
      subtitle={t('origins.explanation')}
      actions={
        canOperate && (
          <Button
            icon="receipt-outline"
            label={t('origins.importBills')}
            disabled={isOffline}
            onPress={() => setIsImporting(true)}
          />
        )
      }
    >
      {children}
      {isImporting && <BillImportSheet onClose={() => setIsImporting(false)} />}
    </Card>
  );
}
