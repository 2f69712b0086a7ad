import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { TONE_ICONS } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';
import type { ControllerDetail, ControllerWithKey } from '@watthall/core/controllers/schemas';

import { useDeleteController } from '../hooks/useControllerMutations';
import { useControllerStatus } from '../hooks/useControllerStatus';
import { OperationButtons } from './OperationButtons';
import { OperationNotice } from './OperationNotice';
import { RenameControllerSheet } from './RenameControllerSheet';
import { ReplaceControllerSheet } from './ReplaceControllerSheet';

const SYNC_TONES = { synced: 'neutral', pending: 'warning', error: 'danger' } as const;

type SheetName = 'rename' | 'replace';

function DeleteControllerButton({ controller }: { controller: ControllerDetail }) {
  const { t } = useTranslation(['controllers', 'devices', 'common']);
  const { isOffline } = usePermissions();
  const { replaceSelection } = useSelection();
  const { name, units } = controller;
  const deletion = useDeleteController(controller.id, () => {
    showToast(t('devices:deletion.done', { name }));
    replaceSelection(null);
  });

  async function confirmDeletion() {
    if (units.length > 0)
      return showToast(t('problems.controllerInUse', { unitCount: units.length }), 'warning');
    const isConfirmed = await requestConfirmation({
      title: t('devices:deletion.title', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('delete')}
      disabled={isOffline}
      loading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

interface ControllerSummaryCardProps {
  controller: ControllerDetail;
  onKeyIssued: (controller: ControllerWithKey) => void;
}

export function ControllerSummaryCard({ controller, onKeyIssued }: ControllerSummaryCardProps) {
  const { t } = useTranslation(['controllers', 'sensors']);
  const { canAdminister, canOperate, isOffline } = usePermissions();
  const { replaceSelection } = useSelection();
  const { isPhone } = useLayout();
  const { tone, label, lastSeenText } = useControllerStatus(controller);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { serial, firmware, online, lastSeen, syncStatus, operation } = controller;
  const firmwareText = firmware
    ? t('sensors:firmware', { version: firmware })
    : t('sensors:firmwareUnknown');

  function closeSheet() {
    // Keeps this controller in view when a new name reorders the list.
    replaceSelection(controller.id);
    setSheetName(null);
  }

  const actions = canAdminister && (
    <>
      <IconButton
        icon="pencil"
        label={t('rename')}
        disabled={isOffline}
        onPress={() => setSheetName('rename')}
      />
      <DeleteControllerButton controller={controller} />
    </>
  );

  return (
    <Card
      title={controller.name}
      subtitle={[`${serial} · ${firmwareText}`, lastSeenText].join(isPhone ? '\n' : ' · ')}
      actions={actions}
    >
      <Row>
        <Badge tone={tone} icon={TONE_ICONS[tone]} label={label} />
        {lastSeen !== null && (
          <Badge tone={SYNC_TONES[syncStatus]} icon="sync" label={t(`syncStatus.${syncStatus}`)} />
        )}
      </Row>
      {!online && (
        <Text muted>{t(lastSeen === null ? 'hints.neverConnected' : 'hints.offline')}</Text>
      )}
      {canOperate && (
        <Row>
          <OperationButtons controller={controller} />
          {canAdminister && (
            <Button
              icon="swap-horizontal"
              label={t('replace.title')}
              disabled={isOffline}
              onPress={() => setSheetName('replace')}
            />
          )}
        </Row>
      )}
      {operation && <OperationNotice operation={operation} />}
      {sheetName === 'rename' && (
        <RenameControllerSheet controller={controller} onClose={closeSheet} />
      )}
      {sheetName === 'replace' && (
        <ReplaceControllerSheet
          controller={controller}
          onKeyIssued={onKeyIssued}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
