import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMAND_BADGES } from '@/features/commands/components/CommandBadge';
import { HoldPicker } from '@/features/commands/components/HoldPicker';
import { OnOffButtons } from '@/features/commands/components/OnOffButtons';
import { Readout } from '@/features/commands/components/Readout';
import { sendDeviceCommand, sendGroupCommand } from '@/features/commands/services/sendCommand';
import { useFormatters } from '@/lib/format/useFormatters';
import { Badge } from '@/shared/components/Badge';
import { LevelSlider } from '@/shared/components/LevelSlider';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import type { Hold } from '@watthall/core/commands/schemas';
import { supportsLevel } from '@watthall/core/devices/types';
import type { Group } from '@watthall/core/groups/schemas';

import { useGroupStatus, type GroupProgress } from '../hooks/useGroupStatus';

function ProgressBadge({ progress }: { progress: GroupProgress }) {
  const { t } = useTranslation(['groups', 'commands']);
  const { status, confirmedCount, total } = progress;
  const label = t(status === 'pending' ? 'waiting' : 'commands:confirmedCount', {
    confirmedCount,
    total,
  });
  return <Badge {...COMMAND_BADGES[status]} label={label} />;
}

/** A group's readout and command result and, for operators, its buttons, slider and hold options. */
export function GroupControls({ group }: { group: Group }) {
  const { t } = useTranslation(['groups', 'commands']);
  const {
    canOperate,
    members,
    heldMembers,
    onCount,
    unknownCount,
    highestLevel,
    progress,
    disabled,
  } = useGroupStatus(group);
  const { formatPercent } = useFormatters();
  const [hold, setHold] = useState<Hold | null>(null);
  const [previewLevel, setPreviewLevel] = useState<number | null>(null);

  function releaseHolds() {
    setHold(null);
    for (const member of heldMembers) sendDeviceCommand(member, { action: 'release' });
  }

  const releaseAction = { label: t('commands:hold.release'), onPress: releaseHolds };
  return (
    <>
      <Readout
        value={t('onCount', { onCount, total: members.length })}
        badge={
          <>
            {progress && <ProgressBadge progress={progress} />}
            {unknownCount > 0 && <Badge label={t('unknownCount', { unknownCount })} />}
          </>
        }
      />
      {canOperate && (
        <>
          <Row>
            <OnOffButtons
              targetKind="group"
              disabled={disabled}
              onPress={(action) => sendGroupCommand(group, members, { action, hold })}
            />
            {previewLevel !== null && <Text variant="title">{formatPercent(previewLevel)}</Text>}
          </Row>
          {members.some(({ type }) => supportsLevel(type)) && (
            <LevelSlider
              label={t('commands:levelLabel', { name: group.name })}
              value={highestLevel}
              disabled={disabled}
              onPreview={setPreviewLevel}
              onCommit={(level) =>
                sendGroupCommand(group, members, { action: 'setLevel', level, hold })
              }
            />
          )}
          <HoldPicker value={hold} disabled={disabled} onChange={setHold} />
          {hold !== null && <Text variant="caption">{t('holdHint')}</Text>}
        </>
      )}
      {progress && progress.failedNames.length > 0 && (
        <Notice tone="danger">
          {t('commands:noResponseFrom', { names: progress.failedNames.join(', ') })}
        </Notice>
      )}
      {heldMembers.length > 0 && (
        <Notice
          tone="warning"
          icon="hand-left"
          action={canOperate && !disabled ? releaseAction : undefined}
        >
          {t('held', { count: heldMembers.length })}
        </Notice>
      )}
    </>
  );
}
