import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/lib/theme';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';

import { invisibleStyle } from './invisibleStyle';
import { OfflineBanner } from './OfflineBanner';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { getTabBarClearance } from './PillTabBar';
import { ScrollArea } from './ScrollArea';

export interface PageProps extends PageHeaderProps {
  /** Notices that stay fixed below the header. */
  banners?: ReactNode;
  /** The timestamp that the offline banner shows. */
  updatedAt?: string;
  /** `false` for content that scrolls itself, such as `SplitView` or `ListCard`. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Page({
  onBack,
  banners,
  updatedAt,
  scroll = true,
  children,
  ...headerProps
}: PageProps) {
  const { colors } = useTheme();
  const { isWide, pagePadding, gap } = useLayout();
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
        <PageHeader {...headerProps} onBack={goBack} />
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
});
