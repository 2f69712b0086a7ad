import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface TableScrollViewProps {
  minContentWidth: number;
  fill?: boolean;
  children: ReactNode;
}

/** Scrolls a table horizontally. It says so, since a table cut off between columns looks complete. */
export function TableScrollView({ minContentWidth, fill, children }: TableScrollViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  // Each cell has this much padding, so a smaller overflow hides no text.
  const hasHiddenColumns = minContentWidth - visibleWidth > spacing.xs;
  return (
    <View style={fill && styles.fill}>
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
        style={[styles.scrollView, fill ? styles.fill : styles.fitContent]}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasHiddenColumns && (
        <View style={[styles.hint, fill && styles.bottomHint]}>
          <Icon name="swap-horizontal" size={16} color={colors.textMuted} />
          <Text variant="caption" style={styles.hintText}>
            {t('table.scrollHint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.xs },
  fill: { flex: 1 },
  fitContent: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  bottomHint: { paddingBottom: spacing.lg },
  hintText: { flexShrink: 1 },
});
