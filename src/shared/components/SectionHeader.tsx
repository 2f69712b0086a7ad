import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function SectionHeader({ title, subtitle, actions }: SectionHeaderProps) {
  return (
    <Row>
      <View style={styles.titles}>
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
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
