import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Field, type CommonFieldProps } from './Field';
import type { Option, OptionValue } from './option';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

const MAX_LISTED_LABEL_COUNT = 2;

interface MultiSelectProps<Value extends OptionValue> extends CommonFieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  placeholder?: string;
  /** Replaces the default text of the closed field, for example with "3 locations". */
  summary?: string;
}

export function MultiSelect<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  summary,
  ...fieldProps
}: MultiSelectProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const labels = options.filter((option) => value.includes(option.value)).map(({ label }) => label);
  const defaultSummary =
    labels.length > MAX_LISTED_LABEL_COUNT
      ? t('select.selectedCount', { count: labels.length })
      : labels.join(', ');

  function toggleValue(toggled: Value) {
    onChange(
      value.includes(toggled) ? value.filter((item) => item !== toggled) : [...value, toggled],
    );
  }

  return (
    <Field {...fieldProps}>
      <PickerButton
        {...fieldProps}
        valueText={summary ?? (defaultSummary || undefined)}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          multiple
          title={fieldProps.label}
          options={options}
          selectedValues={value}
          onPressOption={toggleValue}
          onClose={() => setIsOpen(false)}
          renderFooter={(matchingValues) => (
            <>
              <Button variant="text" label={t('select.clear')} onPress={() => onChange([])} />
              <Button
                variant="text"
                label={t('select.selectAll')}
                onPress={() => onChange([...new Set([...value, ...matchingValues])])}
              />
              <Button
                variant="primary"
                label={t('actions.done')}
                onPress={() => setIsOpen(false)}
              />
            </>
          )}
        />
      )}
    </Field>
  );
}
