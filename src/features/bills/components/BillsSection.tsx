import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import type { Bill } from '@watthall/core/bills/schemas';

import { useBills } from '../hooks/useBills';
import { BillImportSheet } from './BillImportSheet';
import { BillList } from './BillList';
import { BillSheet } from './BillSheet';

export function BillsSection() {
  const { t } = useTranslation('bills');
  const { canOperate, isOffline } = usePermissions();
  const billsQuery = useBills(useCurrentLocation().id);
  const [editor, setEditor] = useState<{ bill?: Bill } | null>(null);
  const [isImporting, setIsImporting] = useState(false);

  const actions = canOperate && (
    <>
      <Button
        icon="document-text-outline"
        label={t('import.open')}
        disabled={isOffline}
        onPress={() => setIsImporting(true)}
      />
      <Button
        variant="primary"
        icon="add"
        label={t('add')}
        disabled={isOffline}
        onPress={() => setEditor({})}
      />
    </>
  );

  return (
    <Card title={t('title')} subtitle={t('subtitle')} actions={actions}>
      <QueryBoundary query={billsQuery}>
        {(bills) =>
          bills.length === 0 ? (
            <EmptyState
              icon="receipt"
              title={t('empty')}
              message={t(canOperate ? 'emptyHint' : 'emptyViewerHint')}
            />
          ) : (
            <BillList
              bills={bills}
              onEdit={canOperate && !isOffline ? (bill) => setEditor({ bill }) : undefined}
            />
          )
        }
      </QueryBoundary>
      {editor && (
        <BillSheet
          bill={editor.bill}
          storedBills={billsQuery.data ?? []}
          onClose={() => setEditor(null)}
        />
      )}
      {isImporting && <BillImportSheet onClose={() => setIsImporting(false)} />}
    </Card>
  );
}
