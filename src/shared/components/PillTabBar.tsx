import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { MIN_TOUCH_SIZE, radii, shadows, spacing, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BAR_HEIGHT = 56;
const LABELED_TAB_WIDTH = 136;

function getBottomOffset(bottomInset: number): number {
  return Math.max(bottomInset + spacing.xs, 18);
}

/** The height at the bottom of the screen that content must leave free for the tab bar. */
export function getTabBarClearance(bottomInset: number): number {
  return getBottomOffset(bottomInset) + BAR_HEIGHT + 14;
}

/** The options of a tab with a button. A route without them has no button. */
export function createTabOptions(
  title: string,
  selectedIcon: IconName,
  icon: IconName,
): Pick<BottomTabNavigationOptions, 'title' | 'tabBarIcon'> {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? selectedIcon : icon} color={color} size={size} />
    ),
  };
}

interface PillTabBarProps extends BottomTabBarProps {
  /** Route parameters that every tab needs, such as the location's id. */
  sharedParams?: Record<string, string>;
}

export function PillTabBar({
  state,
  descriptors,
  navigation,
  insets,
  sharedParams,
}: PillTabBarProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const routes = state.routes.filter((route) => descriptors[route.key]?.options.tabBarIcon);
  const showsLabels = width >= routes.length * LABELED_TAB_WIDTH * fontScale;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          bottom: getBottomOffset(insets.bottom),
          backgroundColor: colors.card,
          borderColor: colors.divider,
        },
      ]}
    >
      {routes.map((route) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge: badge,
        } = descriptors[route.key]?.options ?? {};
        const focused = route.key === state.routes[state.index]?.key;
        const color = focused ? colors.onSelected : tones.neutral.foreground;
        const openTab = () => navigation.navigate(route.name, { ...route.params, ...sharedParams });
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            aria-label={badge ? t('tabs.withBadge', { title, badge }) : title}
            onPress={() => focused || guardNavigation(openTab)}
            style={[
              styles.tab,
              showsLabels ? styles.labeledTab : styles.iconTab,
              focused && { backgroundColor: colors.selected },
            ]}
          >
            {tabBarIcon?.({ focused, color, size: 19 })}
            {showsLabels && (
              <Text variant="label" style={[styles.label, { color }]}>
                {title}
              </Text>
            )}
            {badge ? (
              <View
                style={[
                  styles.badge,
                  !showsLabels && styles.cornerBadge,
                  { backgroundColor: tones.danger.foreground },
                ]}
              >
                <Text variant="badge" maxFontSizeMultiplier={1.2} style={{ color: colors.card }}>
                  {badge}
                </Text>
              </View>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: '100%',
    height: BAR_HEIGHT,
    padding: 5,
    borderWidth: 1,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  tab: { flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: radii.pill },
  labeledTab: { paddingHorizontal: spacing.lg },
  iconTab: { width: 48, minWidth: MIN_TOUCH_SIZE, flexShrink: 1 },
  label: { fontSize: 13 },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
  cornerBadge: { position: 'absolute', top: 0, right: 0 },
});
