import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { BillImportSheet } from '@/features/bills/components/BillImportSheet';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';

import { FigureList } from './FigureList';
import { LocationTable, type LocationTableProps } from './LocationTable';

interface EnergyOriginCardProps<Figures> extends Omit<LocationTableProps<Figures>, 'label'> {
  style?: StyleProp<ViewStyle>;
  /** Footnotes and notices. */
  children?: ReactNode;
}

/** Shows measured, estimated and billed energy apart, and offers the bill import. */
export function EnergyOriginCard<Figures>({
  columns,
  rows,
  total,
  style,
  children,
}: EnergyOriginCardProps<Figures>) {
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
      style={style}
    >
      {rows.length === 1 ? (
        <FigureList columns={columns} figures={total} />
      ) : (
        <LocationTable label={t('origins.title')} columns={columns} rows={rows} total={total} />
      )}
      {children}
      {isImporting && <BillImportSheet onClose={() => setIsImporting(false)} />}
    </Card>
  );
}
