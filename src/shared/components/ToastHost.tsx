import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radii, shadows, spacing, useTheme, type Tone } from '@/lib/theme';
import { displayActiveToast, hideToast } from '@/lib/toast';

import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

function ToastCard({ text1 = '', text2, props }: ToastConfigParams<{ tone: Tone }>) {
  const { colors, tones } = useTheme();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text1);
  }, [text1]);
  return (
    <Pressable
      role="alert"
      // On a phone the toast covers the buttons of the page header.
      onPress={hideToast}
      style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.track }]}
    >
      <Icon name={TONE_ICONS[props.tone]} color={tones[props.tone].foreground} />
      <View style={styles.texts}>
        <Text variant="label">{text1}</Text>
        {text2 ? <Text variant="caption">{text2}</Text> : null}
      </View>
    </Pressable>
  );
}

const toastConfig: ToastConfig = {
  notice: (params) => params.isVisible && <ToastCard {...params} />,
};

/** The most recently mounted host displays the toasts. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  // On unmount, the host below takes over the active toast.
  useEffect(() => displayActiveToast, []);
  return <Toast config={toastConfig} topOffset={insets.top + spacing.lg} type="notice" />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: 480,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
  texts: { flexShrink: 1 },
});
