import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { registerConfirmationHandler, type ConfirmationRequest } from '@/lib/confirmation';
import { spacing, useTheme } from '@/lib/theme';

import { Button } from './Button';
import { Card } from './Card';
import { DialogLayer } from './DialogLayer';
import { Row } from './Row';
import { Text } from './Text';

interface PendingConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

export interface ConfirmationHandle {
  isOpen: boolean;
  cancel: () => void;
}

/** Renders the dialog of `requestConfirmation`. */
export function ConfirmationHost({ ref }: { ref?: Ref<ConfirmationHandle> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  useEffect(
    () =>
      registerConfirmationHandler(
        (request) => new Promise((resolve) => setPending({ ...request, resolve })),
      ),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  useImperativeHandle(ref, () => ({
    isOpen: pending !== null,
    cancel: () => resolveConfirmation(false),
  }));

  if (!pending) return null;
  return (
    <DialogLayer label={pending.title} onDismiss={() => resolveConfirmation(false)}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Card title={pending.title} style={styles.dialog}>
          <ScrollView>
            <Text muted>{pending.message}</Text>
          </ScrollView>
          <Row style={styles.actions}>
            <Button
              label={pending.cancelLabel ?? t('actions.cancel')}
              onPress={() => resolveConfirmation(false)}
            />
            <Button
              variant={pending.destructive ? 'danger' : 'primary'}
              label={pending.confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </Row>
        </Card>
      </View>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: { width: '100%', maxWidth: 420, maxHeight: '80%', padding: spacing.xxl },
  actions: { justifyContent: 'flex-end', marginTop: spacing.sm },
});
