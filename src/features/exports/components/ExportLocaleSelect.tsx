import { useTranslation } from 'react-i18next';

import { Select } from '@/shared/components/Select';
import { listLocaleOptions } from '@/shared/localeOptions';
import { getCsvFormat } from '@watthall/core/exports/csvFormat';

interface ExportLocaleSelectProps {
  value: string;
  onChange: (locale: string) => void;
  disabled: boolean;
}

export function ExportLocaleSelect(props: ExportLocaleSelectProps) {
  const { t } = useTranslation('exports');
  const { decimalMark } = getCsvFormat(props.value);
  return (
    <Select
      {...props}
      label={t('locale.label')}
      hint={t(decimalMark === ',' ? 'locale.commaHint' : 'locale.pointHint')}
      options={listLocaleOptions(props.value)}
    />
  );
}
