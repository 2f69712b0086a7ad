import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, spacing, useTheme } from '@/lib/theme';
import { useLayout } from '@/shared/hooks/useLayout';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export type CardProps = ViewProps & Partial<SectionHeaderProps>;

export function Card({ title, subtitle, actions, children, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const { cardPadding } = useLayout();
  return (
    <View
      {...props}
      style={StyleSheet.flatten([
        styles.card,
        { backgroundColor: colors.card, padding: cardPadding },
        style,
      ])}
    >
      {title !== undefined && <SectionHeader title={title} subtitle={subtitle} actions={actions} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, gap: spacing.md, boxShadow: shadows.card },
});
