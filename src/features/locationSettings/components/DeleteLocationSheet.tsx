import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { closeLocation } from '@/features/locations/services/locationRoutes';
import { translateError } from '@/lib/i18n/translateError';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

import { useDeleteLocation } from '../hooks/useLocationSettings';

export function DeleteLocationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['locationSettings', 'common']);
  const isOffline = useIsOffline();
  const { id, name } = useCurrentLocation();
  const [typedName, setTypedName] = useState('');
  const deletion = useDeleteLocation(id, () => {
    onClose();
    closeLocation();
    showToast(t('deletion.done', { name }));
  });

  function openPartnerPack() {
    onClose();
    router.navigate({ pathname: '/locations/[id]/reports', params: { id, export: 'pack' } });
  }

  return (
    <Sheet
      title={t('deletion.title')}
      subtitle={name}
      onClose={onClose}
      notice={deletion.error && <Notice tone="danger">{translateError(deletion.error)}</Notice>}
      footer={
        <>
          <Button label={t('common:actions.cancel')} onPress={onClose} />
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            loading={deletion.isPending}
            disabled={isOffline || typedName.trim().normalize() !== name.normalize()}
            onPress={() => deletion.mutate(typedName)}
          />
        </>
      }
    >
      <Notice tone="warning">{t('deletion.consequences')}</Notice>
      <Text>{t('deletion.packHint')}</Text>
      <Row>
        <Button icon="share-outline" label={t('deletion.exportPack')} onPress={openPartnerPack} />
      </Row>
      <TextField
        label={t('deletion.typeName', { name })}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedName}
        onChange={setTypedName}
      />
    </Sheet>
  );
}
