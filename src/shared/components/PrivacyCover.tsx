import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/lib/theme';

/** Hides the screen in the background, so that no data shows before the timeout is checked. */
export function PrivacyCover() {
  const { colors } = useTheme();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  if (isInForeground) return null;
  return (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
    />
  );
}
