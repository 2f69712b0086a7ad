import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import {
  IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@watthall/core/bills/schemas';

import { useDownloadImportTemplate } from '../hooks/useBillImport';

export function ImportInstructions() {
  const { t } = useTranslation('bills');
  const { locale, formatNumber } = useFormatters();
  const isOffline = useIsOffline();
  const download = useDownloadImportTemplate();

  return (
    <>
      <Text>{t('import.introduction')}</Text>
      <Row>
        <Button
          icon="download-outline"
          label={t('import.template')}
          loading={download.isPending}
          disabled={isOffline}
          onPress={() => download.mutate(locale)}
        />
      </Row>
      <View>
        {IMPORT_COLUMNS.map((column) => (
          <ListRow
            key={column}
            title={t(`import.headers.${column}`)}
            subtitle={t(`import.columns.${column}`)}
          />
        ))}
      </View>
      <Text variant="caption">
        {t('import.limits', {
          rows: formatNumber(MAX_IMPORT_ROWS),
          megabytes: MAX_IMPORT_MEGABYTES,
        })}
      </Text>
    </>
  );
}
