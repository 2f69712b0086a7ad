import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/lib/theme';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';

const logo = require('../../../../assets/logo.png');

interface WelcomePageProps {
  title: string;
  subtitle?: string;
  maxWidth?: number;
  children: ReactNode;
}

/** The centered layout of the screens that precede the main navigation. */
export function WelcomePage({ title, subtitle, maxWidth = 420, children }: WelcomePageProps) {
  const { colors } = useTheme();
  const { pagePadding } = useLayout();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colors.page }]}>
      <ScrollArea contentStyle={[styles.content, { padding: pagePadding }]}>
        <View style={[styles.column, { maxWidth }]}>
          <View style={styles.header}>
            <Image aria-hidden source={logo} style={styles.logo} />
            <Text
              variant="display"
              role="heading"
              maxFontSizeMultiplier={1.3}
              style={styles.centered}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text muted style={[styles.centered, styles.subtitle]}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
      </ScrollArea>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', gap: spacing.lg },
  header: { alignItems: 'center', gap: spacing.sm, marginVertical: spacing.sm },
  logo: { width: 72, height: 72, marginBottom: spacing.sm },
  centered: { maxWidth: '100%', textAlign: 'center' },
  subtitle: { fontSize: 16, lineHeight: 23 },
});
