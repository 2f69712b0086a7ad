import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { MIN_TOUCH_SIZE, radii, typography, useTheme } from '@/lib/theme';

import { Field, type CommonFieldProps } from './Field';
import { Text } from './Text';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'maxLength'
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
  /** `label` matches the text of a `Select` beside the field. */
  textVariant?: keyof typeof typography;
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
  textVariant,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [unitWidth, setUnitWidth] = useState(0);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View style={styles.container}>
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
          outlineStyle={styles.outline}
          contentStyle={[
            styles.content,
            textVariant && typography[textVariant],
            unit ? { paddingRight: unitWidth } : null,
          ]}
          style={[styles.input, { backgroundColor: colors.control }]}
        />
        {/* Paper's own affix is hidden while the field is empty. */}
        {unit ? (
          <Text
            muted
            style={styles.unit}
            onLayout={({ nativeEvent }) => setUnitWidth(nativeEvent.layout.width)}
          >
            {unit}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  unit: { position: 'absolute', right: 0, paddingLeft: 4, paddingRight: 12, pointerEvents: 'none' },
  outline: { borderRadius: radii.control },
  content: { minWidth: 0 },
  input: { height: MIN_TOUCH_SIZE },
});
