import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { MIN_TOUCH_SIZE, radii, useTheme } from '@/lib/theme';

import { Field, type CommonFieldProps } from './Field';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'maxLength'
  | 'multiline'
  | 'numberOfLines'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'testID'
>;

export interface TextFieldProps extends CommonFieldProps, InputProps {
  value: string;
  onChange: (value: string) => void;
  unit?: string;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  style,
  onChange,
  unit,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <TextInput
        {...inputProps}
        dense
        mode="outlined"
        accessibilityLabel={label}
        aria-invalid={Boolean(error)}
        aria-disabled={disabled}
        editable={!disabled}
        error={Boolean(error)}
        onChangeText={onChange}
        outlineColor={colors.control}
        textColor={disabled ? colors.textMuted : colors.text}
        placeholderTextColor={colors.textMuted}
        right={unit ? <TextInput.Affix text={unit} accessibilityLabel="" /> : undefined}
        outlineStyle={styles.outline}
        contentStyle={styles.content}
        style={[!inputProps.multiline && styles.singleLine, { backgroundColor: colors.control }]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  content: { minWidth: 0 },
  singleLine: { height: MIN_TOUCH_SIZE },
});
