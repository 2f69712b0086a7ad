import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { fonts, MIN_TOUCH_SIZE, radii, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The limit that Paper applies to the text of a `TextField`. */
const MAX_INPUT_FONT_SCALE = 1.5;

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChange, style }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.control }, style]}>
      <View style={styles.icon}>
        <Icon name="search" size={18} color={colors.textMuted} />
      </View>
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 40,
    borderRadius: radii.control,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
