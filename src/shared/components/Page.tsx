import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/lib/theme';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';

import { IconButton } from './IconButton';
import { invisibleStyle } from './invisibleStyle';
import { OfflineBanner } from './OfflineBanner';
import { getTabBarClearance } from './PillTabBar';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

export interface PageProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  badges?: ReactNode;
  actions?: ReactNode;
  /** Notices that stay fixed below the header. */
  banners?: ReactNode;
  /** The timestamp that the offline banner shows. */
  updatedAt?: string;
  /** `false` for content that scrolls itself, such as `SplitView` or `ListCard`. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Page({
  title,
  subtitle,
  onBack,
  badges,
  actions,
  banners,
  updatedAt,
  scroll = true,
  children,
}: PageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPhone, isWide, pagePadding, gap } = useLayout();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { selectedId, replaceSelection } = useSelection();

  const goBack = selectedId && !isWide ? () => replaceSelection(null) : onBack;
  const sidePadding = {
    paddingLeft: insets.left + pagePadding,
    paddingRight: insets.right + pagePadding,
  };
  const paddingBottom = hasTabBar ? getTabBarClearance(insets.bottom) : insets.bottom + pagePadding;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: insets.top },
        Platform.OS === 'web' && !isFocused && styles.hidden,
      ]}
    >
      <View style={[sidePadding, { gap, paddingTop: gap + spacing.xs, paddingBottom: gap }]}>
        <View style={styles.header}>
          {goBack && (
            <IconButton
              variant="surface"
              icon="chevron-back"
              label={t('actions.back')}
              onPress={() => guardNavigation(goBack)}
            />
          )}
          <View style={styles.fill}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={isPhone && onBack && styles.compactTitle}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={styles.actions}>
            {badges}
            {actions}
          </View>
        </View>
        {isFocused && isOffline && <OfflineBanner updatedAt={updatedAt} />}
        {isFocused && banners}
      </View>
      {scroll ? (
        <ScrollArea contentStyle={[sidePadding, { paddingBottom }]}>{children}</ScrollArea>
      ) : (
        <View style={[styles.fill, sidePadding, { gap, paddingBottom }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Native navigators detach an inactive tab; in a browser it would still receive keyboard focus.
  hidden: invisibleStyle,
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  compactTitle: { fontSize: 20, lineHeight: 24 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
