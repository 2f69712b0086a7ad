import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/shared/hooks/useLayout';

import { Row } from './Row';
import { Text } from './Text';

const MIN_TITLE_WIDTH = 140;
const HEADING_CHARACTER_WIDTH = 9;

export interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** `actions` wrap below the title rather than breaking its longest word. */
export function SectionHeader({ title, subtitle, actions }: SectionHeaderProps) {
  const { fontScale } = useLayout();
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const minTitleWidth = Math.max(
    MIN_TITLE_WIDTH,
    longestWordLength * HEADING_CHARACTER_WIDTH * fontScale,
  );
  return (
    <Row>
      <View style={[styles.titles, { flexBasis: minTitleWidth }]}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1 },
});
