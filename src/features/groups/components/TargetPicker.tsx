import { useTranslation } from 'react-i18next';

import type { CommonFieldProps } from '@/shared/components/Field';
import { MultiSelect } from '@/shared/components/MultiSelect';

import { useTargets } from '../hooks/useTargets';

interface TargetPickerProps extends CommonFieldProps {
  value: string[];
  onChange: (targetIds: string[]) => void;
}

/** Selects groups and switchable devices of the current location. */
export function TargetPicker(props: TargetPickerProps) {
  const { t } = useTranslation('groups');
  const { targetOptions, describeTargets } = useTargets();
  return (
    <MultiSelect
      {...props}
      options={targetOptions}
      placeholder={t('chooseTargets')}
      hint={targetOptions.length === 0 ? t('noDevices') : undefined}
      summary={describeTargets(props.value) || undefined}
    />
  );
}
