import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';
import { useLayout } from '@/shared/hooks/useLayout';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A longer title does not fit on one line between the buttons of a phone's header. */
const MAX_SHORT_TITLE_LENGTH = 16;

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  badges?: ReactNode;
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, onBack, badges, actions }: PageHeaderProps) {
  const { t } = useTranslation();
  const { isPhone, hasLargeText } = useLayout();
  const isCompact = isPhone && onBack !== undefined;
  const hasFullWidthSubtitle = isCompact && hasLargeText;
  const compactTitleStyle =
    title.length > MAX_SHORT_TITLE_LENGTH ? styles.longTitle : styles.shortTitle;
  const subtitleText = subtitle ? (
    <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
      {subtitle}
    </Text>
  ) : null;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            variant="surface"
            icon="chevron-back"
            label={t('actions.back')}
            onPress={() => guardNavigation(onBack)}
          />
        )}
        <View style={styles.titles}>
          <Text
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={isCompact && compactTitleStyle}
          >
            {title}
          </Text>
          {!hasFullWidthSubtitle && subtitleText}
        </View>
        <View style={styles.actions}>
          {badges}
          {actions}
        </View>
      </View>
      {hasFullWidthSubtitle && subtitleText}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: { flex: 1 },
  shortTitle: { fontSize: 20, lineHeight: 24 },
  longTitle: { fontSize: 17, lineHeight: 21 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
