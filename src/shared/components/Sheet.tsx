import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '@/lib/theme';
import { useLayout } from '@/shared/hooks/useLayout';

import { ConfirmationHost, type ConfirmationHandle } from './ConfirmationHost';
import { PrivacyCover } from './PrivacyCover';
import { Row } from './Row';
import { ScrollArea } from './ScrollArea';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetLayer } from './SheetLayer';
import { ToastHost } from './ToastHost';

const MAX_WIDTHS = { small: 400, medium: 560, large: 960 } as const;

export interface SheetProps extends SheetHeaderProps {
  /** On phones, every size but `small` fills the screen. */
  size?: keyof typeof MAX_WIDTHS;
  /** `false` gives the sheet its full height, for content with its own list. */
  scroll?: boolean;
  footer?: ReactNode;
  /** Stays visible above the footer. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A modal dialog, open for as long as it is mounted. A second sheet must be its descendant. */
export function Sheet({
  title,
  subtitle,
  onClose,
  size = 'medium',
  scroll = true,
  footer,
  notice,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const { isPhone, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const confirmationRef = useRef<ConfirmationHandle>(null);
  const isFullScreen = isPhone && size !== 'small';
  const padding = { paddingHorizontal: pagePadding, paddingBottom: spacing.lg };
  const safeArea = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  /** An Android modal receives the back button itself, so `BackHandler` cannot close its dialog. */
  function handleDismiss() {
    if (confirmationRef.current?.isOpen) confirmationRef.current.cancel();
    else onClose();
  }

  return (
    <SheetLayer label={title} onDismiss={handleDismiss}>
      <Portal.Host>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { backgroundColor: isFullScreen ? colors.card : colors.backdrop }]}
        >
          <View
            style={[
              styles.frame,
              safeArea,
              !isFullScreen && { padding: pagePadding },
              size === 'small' && styles.centered,
            ]}
          >
            <View
              style={[
                styles.sheet,
                { backgroundColor: colors.card },
                !isFullScreen && { maxWidth: MAX_WIDTHS[size] },
                (isFullScreen || !scroll) && styles.fill,
              ]}
            >
              <View style={[padding, styles.header]}>
                <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
              </View>
              {scroll ? (
                <ScrollArea contentStyle={[padding, styles.content]}>{children}</ScrollArea>
              ) : (
                <View style={[padding, styles.content, styles.fill]}>{children}</View>
              )}
              {notice ? <View style={[padding, styles.notice]}>{notice}</View> : null}
              {footer ? (
                <Row style={[padding, styles.footer, { borderTopColor: colors.divider }]}>
                  {footer}
                </Row>
              ) : null}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Portal.Host>
      <ConfirmationHost ref={confirmationRef} />
      <ToastHost />
      <PrivacyCover />
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, alignItems: 'center' },
  centered: { justifyContent: 'center' },
  sheet: { width: '100%', flexShrink: 1, borderRadius: radii.card, overflow: 'hidden' },
  header: { paddingTop: spacing.lg },
  content: { rowGap: spacing.lg },
  notice: { paddingTop: spacing.sm },
  footer: { justifyContent: 'flex-end', paddingTop: spacing.lg, borderTopWidth: 1 },
});
