import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { MIN_TOUCH_SIZE, radii, shadows, spacing, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BAR_HEIGHT = 56;
const ICON_AND_PADDING_WIDTH = 57;
const INLINE_LABEL_WIDTH = 79;
const STACKED_TAB_WIDTH = 100;
/** A larger label does not fit below its icon. */
const MAX_STACKED_FONT_SCALE = 1.2;

/** The label is beside the icon, below it, or left out. */
function getTabLayout(widthPerTab: number, fontScale: number) {
  if (widthPerTab >= ICON_AND_PADDING_WIDTH + INLINE_LABEL_WIDTH * fontScale) return 'inline';
  return widthPerTab >= STACKED_TAB_WIDTH && fontScale <= MAX_STACKED_FONT_SCALE
    ? 'stacked'
    : 'iconOnly';
}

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
  const { colors, tones, isDark } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const routes = state.routes.filter((route) => descriptors[route.key]?.options.tabBarIcon);
  const layout = getTabLayout(width / routes.length, fontScale);

  /** Pressing the open tab drops its selection, which returns from a detail to its list. */
  function pressTab({ name, params = {} }: (typeof routes)[number], focused: boolean) {
    if (focused && !('selected' in params)) return;
    const newParams = { ...(focused ? {} : params), ...sharedParams };
    void guardNavigation(() => navigation.navigate(name, newParams));
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          bottom: getBottomOffset(insets.bottom),
          backgroundColor: colors.card,
          // In dark mode, the shadow does not separate the bar from the cards behind it.
          borderColor: isDark ? colors.track : colors.divider,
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
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            aria-label={badge ? t('tabs.withBadge', { title, badge }) : title}
            onPress={() => pressTab(route, focused)}
            style={[styles.tab, styles[layout], focused && { backgroundColor: colors.selected }]}
          >
            {tabBarIcon?.({ focused, color, size: 19 })}
            {layout !== 'iconOnly' && (
              <Text variant="badge" style={[layout === 'inline' && styles.inlineLabel, { color }]}>
                {title}
              </Text>
            )}
            {badge ? (
              <View
                style={[
                  styles.badge,
                  layout !== 'inline' && styles.cornerBadge,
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
  tab: { alignItems: 'center', borderRadius: radii.pill },
  inline: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  stacked: { minWidth: 84, paddingHorizontal: spacing.lg },
  iconOnly: { width: 48, minWidth: MIN_TOUCH_SIZE, flexShrink: 1 },
  inlineLabel: { fontSize: 13, lineHeight: 19 },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
  cornerBadge: { position: 'absolute', top: 0, right: 0 },
});
