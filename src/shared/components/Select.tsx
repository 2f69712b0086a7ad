import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { radii, spacing, useTheme } from '@/lib/theme';

import { Field, type CommonFieldProps } from './Field';
import type { Option, OptionValue } from './option';
import { OptionRow } from './OptionRow';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

const MAX_MENU_OPTION_COUNT = 8;

interface SelectProps<Value extends OptionValue> extends CommonFieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  searchLabel?: string;
}

/** Opens a menu, or a searchable sheet for more than `MAX_MENU_OPTION_COUNT` options. */
export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  searchLabel,
  ...fieldProps
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const usesMenu = options.length > 0 && options.length <= MAX_MENU_OPTION_COUNT;
  const closeOptions = () => setIsOpen(false);

  function selectValue(newValue: Value) {
    closeOptions();
    if (newValue !== value) onChange(newValue);
  }

  return (
    <Field {...fieldProps}>
      <View>
        <PickerButton
          {...fieldProps}
          valueText={options.find((option) => option.value === value)?.label}
          placeholder={placeholder}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && usesMenu && (
          <View style={styles.anchorPosition}>
            <Menu
              visible
              anchor={<View style={styles.anchor} />}
              onDismiss={closeOptions}
              overlayAccessibilityLabel={t('actions.close')}
              contentStyle={[styles.menu, { borderColor: colors.track }]}
            >
              <View role="menu">
                {options.map((option) => (
                  <OptionRow
                    key={option.value}
                    role="menuitem"
                    option={option}
                    selected={option.value === value}
                    onPress={() => selectValue(option.value)}
                  />
                ))}
              </View>
            </Menu>
          </View>
        )}
        {isOpen && !usesMenu && (
          <OptionSheet
            title={fieldProps.label}
            searchLabel={searchLabel}
            options={options}
            selectedValues={value == null ? [] : [value]}
            onPressOption={selectValue}
            onClose={closeOptions}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  anchorPosition: { position: 'absolute', left: 0, right: 0, bottom: -spacing.xs },
  anchor: { height: 1 },
  menu: {
    minWidth: 200,
    borderWidth: 1,
    maxWidth: 304,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
