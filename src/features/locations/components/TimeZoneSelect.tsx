import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/lib/forms/useForm';
import { Select } from '@/shared/components/Select';

function createOption(timeZone: string, description?: string) {
  return { value: timeZone, label: timeZone.replaceAll('_', ' '), description };
}

const TIME_ZONE_OPTIONS = timeZones.map(({ name, countryName, mainCities }) =>
  createOption(name, `${countryName} · ${mainCities.join(', ')}`),
);

/** `currentZone` first, then the other zones of its area, such as "Europe", then the rest. */
function listTimeZoneOptions(currentZone: string) {
  if (currentZone === '') return TIME_ZONE_OPTIONS;
  const areaPrefix = `${currentZone.split('/')[0]}/`;
  // `currentZone` may be an alias such as "UTC" that the list omits.
  const currentOption =
    TIME_ZONE_OPTIONS.find(({ value }) => value === currentZone) ?? createOption(currentZone);
  const otherOptions = TIME_ZONE_OPTIONS.filter((option) => option !== currentOption);
  return [
    currentOption,
    ...otherOptions.filter(({ value }) => value.startsWith(areaPrefix)),
    ...otherOptions.filter(({ value }) => !value.startsWith(areaPrefix)),
  ];
}

export function TimeZoneSelect(props: FieldProps<string> & { disabled?: boolean }) {
  const { t } = useTranslation('locations');
  return (
    <Select
      {...props}
      label={t('fields.timeZone')}
      hint={t('fields.timeZoneHint')}
      searchLabel={t('fields.timeZoneSearch')}
      options={listTimeZoneOptions(props.value)}
    />
  );
}
