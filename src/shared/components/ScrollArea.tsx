import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useLayout } from '@/shared/hooks/useLayout';

/** Keeps the focused field's error message and a sheet's footer above the keyboard. */
export const KEYBOARD_OFFSET = 120;

interface ScrollAreaProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A vertical stack of cards or fields that scrolls the focused field above the keyboard. */
export function ScrollArea({ contentStyle, children }: ScrollAreaProps) {
  const { gap } = useLayout();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.content, { rowGap: gap }, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
