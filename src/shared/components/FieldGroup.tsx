import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';

interface FieldGroupProps {
  /** The accessible name. */
  name: string;
  header: ReactNode;
  /** Undefined hides the remove button. */
  onRemove: (() => void) | undefined;
  children: ReactNode;
}

/** The fields of one item in a form's list. */
export function FieldGroup({ name, header, onRemove, children }: FieldGroupProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={name} style={[styles.group, { borderColor: colors.track }]}>
      <Row>
        {header}
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={t('actions.remove', { name })}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, padding: spacing.md, borderWidth: 1, borderRadius: radii.card },
  removeButton: { marginLeft: 'auto' },
});
