import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { closeLocation } from '@/features/locations/services/locationRoutes';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { DeletionSheet } from '@/shared/components/DeletionSheet';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';

import { useDeleteLocation } from '../hooks/useLocationSettings';

export function DeleteLocationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('locationSettings');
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
    <DeletionSheet
      title={t('deletion.title')}
      subtitle={name}
      deletion={deletion}
      confirmLabel={t('deletion.confirm')}
      confirmDisabled={typedName.trim().normalize() !== name.normalize()}
      onConfirm={() => deletion.mutate(typedName)}
      onClose={onClose}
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
    </DeletionSheet>
  );
}
