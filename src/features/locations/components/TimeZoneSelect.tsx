import timeZones from '@vvo/tzdb/raw-time-zones.json';

import type { FieldProps } from '@/lib/forms/useForm';
import type { CommonFieldProps } from '@/shared/components/Field';
import { Select } from '@/shared/components/Select';

function createOption(timeZone: string, description?: string) {
  return { value: timeZone, label: timeZone.replaceAll('_', ' '), description };
}

const TIME_ZONE_OPTIONS = timeZones.map(({ name, countryName, mainCities }) =>
  createOption(name, `${countryName} · ${mainCities.join(', ')}`),
);

export function TimeZoneSelect(props: CommonFieldProps & FieldProps<string>) {
  const { value } = props;
  // The current zone comes first, and may be an alias such as "UTC" that the list omits.
  const currentOption =
    TIME_ZONE_OPTIONS.find((option) => option.value === value) ?? createOption(value);
  const otherOptions = TIME_ZONE_OPTIONS.filter((option) => option.value !== value);
  return (
    <Select {...props} options={value === '' ? otherOptions : [currentOption, ...otherOptions]} />
  );
}
