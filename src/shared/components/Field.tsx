import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';

/** The props that every form field accepts. */
export interface CommonFieldProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a field inside a sentence or toolbar. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Places a label above a control, and its error and hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: CommonFieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="caption" tone="danger" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, maxWidth: '100%' },
});
