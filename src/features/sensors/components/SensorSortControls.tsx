import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Row';
import { Select } from '@/shared/components/Select';

import { isMetricSortKey, SENSOR_SORT_KEYS, type SensorSort } from '../sensorValues';

export function SensorSortControls({
  sort,
  onChange,
}: {
  sort: SensorSort;
  onChange: (sort: SensorSort) => void;
}) {
  const { t } = useTranslation(['sensors', 'measurements']);
  const isAscending = sort.direction === 'ascending';
  const options = SENSOR_SORT_KEYS.map((key) => ({
    value: key,
    label: isMetricSortKey(key) ? t(`measurements:metrics.${key}`) : t(`sort.${key}`),
  }));

  return (
    <Row>
      <Select
        hideLabel
        label={t('sort.label')}
        options={options}
        value={sort.key}
        onChange={(key) => onChange({ ...sort, key })}
      />
      <IconButton
        icon={isAscending ? 'arrow-up' : 'arrow-down'}
        label={t(`sort.${sort.direction}`)}
        onPress={() => onChange({ ...sort, direction: isAscending ? 'descending' : 'ascending' })}
      />
    </Row>
  );
}
