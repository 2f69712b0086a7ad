import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Form } from '@/lib/forms/useForm';
import { spacing } from '@/lib/theme';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import type { RuleDraft } from '@watthall/core/rules/draft';

const LABEL_WIDTH = 52;

export interface RuleFieldsProps {
  form: Form<RuleDraft>;
  disabled: boolean;
}

/** One line of the rule's sentence: "When", "Then" or "For", followed by its fields. */
export function Clause({ label, children }: { label: string; children: ReactNode }) {
  const { isPhone, fontScale } = useLayout();
  return (
    <View role="group" aria-label={label} style={[styles.clause, !isPhone && styles.inline]}>
      <Text
        variant="strong"
        style={!isPhone && [styles.inlineLabel, { width: LABEL_WIDTH * fontScale }]}
      >
        {label}
      </Text>
      <Row style={[styles.fields, !isPhone && styles.inlineFields]}>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  clause: { gap: spacing.sm },
  inline: { flexDirection: 'row' },
  inlineLabel: { paddingTop: spacing.md },
  fields: { alignItems: 'flex-start' },
  inlineFields: { flex: 1 },
});
