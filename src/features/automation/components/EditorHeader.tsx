import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';

interface EditorHeaderProps {
  title: string;
  badges?: ReactNode;
  actions?: ReactNode;
}

export function EditorHeader({ title, badges, actions }: EditorHeaderProps) {
  return (
    <Row>
      <Row style={styles.titles}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {badges}
      </Row>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  title: { flexShrink: 1 },
});
