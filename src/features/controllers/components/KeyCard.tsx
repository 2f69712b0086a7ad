import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { httpClient } from '@/lib/api/client';
import { requestConfirmation } from '@/lib/confirmation';
import { useUnsavedChangesGuard } from '@/lib/forms/unsavedChanges';
import { i18n } from '@/lib/i18n/i18n';
import { radii, spacing, useTheme } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import type { ControllerWithKey } from '@watthall/core/controllers/schemas';

import { ENVIRONMENT_FILE_PATH, formatEnvironmentFile } from '../services/environmentFile';

interface KeyCardProps {
  controller: ControllerWithKey;
  onDismiss: () => void;
}

function confirmKeySaved(): Promise<boolean> {
  const t = i18n.getFixedT(null, 'controllers');
  return requestConfirmation({
    title: t('key.savedQuestion'),
    message: t('key.savedHint'),
    confirmLabel: t('key.saved'),
    cancelLabel: t('key.notSaved'),
  });
}

/** Shows a newly issued key within the controller's environment file. */
export function KeyCard({ controller, onDismiss }: KeyCardProps) {
  const { t } = useTranslation('controllers');
  const { colors } = useTheme();
  const settings = formatEnvironmentFile(httpClient.getUri(), controller.serial, controller.key);
  useUnsavedChangesGuard(true, onDismiss, confirmKeySaved);

  async function copyText(text: string) {
    if (await setStringAsync(text)) showToast(t('key.copied'));
    else showToast(t('key.copyFailed'), 'danger');
  }

  async function confirmDismissal() {
    if (await confirmKeySaved()) onDismiss();
  }

  return (
    <Card title={t('key.title')} subtitle={t('key.instructions', { path: ENVIRONMENT_FILE_PATH })}>
      <View style={[styles.settings, { backgroundColor: colors.control }]}>
        <Text selectable testID="controller-settings" style={styles.code}>
          {settings}
        </Text>
      </View>
      <Notice tone="warning" icon="key">
        {t('key.shownOnce')}
      </Notice>
      <Row>
        <Button
          variant="primary"
          icon="copy-outline"
          label={t('key.copySettings')}
          onPress={() => copyText(settings)}
        />
        <Button label={t('key.copyKey')} onPress={() => copyText(controller.key)} />
        <Button label={t('key.hide')} onPress={confirmDismissal} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  settings: { padding: spacing.lg, borderRadius: radii.control },
  // Inter draws I and l alike, and a key may have to be typed by hand.
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
