import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelSlider } from '@/shared/components/LevelSlider';
import type { Hold } from '@watthall/core/commands/schemas';
import type { Output } from '@watthall/core/devices/control';
import type { Device } from '@watthall/core/devices/schemas';
import { supportsLevel } from '@watthall/core/devices/types';

import { useControlState } from '../hooks/useControlState';
import { sendDeviceCommand } from '../services/sendCommand';
import { CommandBadge } from './CommandBadge';
import { HoldPicker } from './HoldPicker';
import { OnOffButtons } from './OnOffButtons';
import { Readout } from './Readout';

/** A switchable device's readout and, for operators, its slider and hold options. */
export function DeviceControls({ device }: { device: Device }) {
  const { t } = useTranslation('commands');
  const { canOperate, getStatus, acceptsCommands } = useControlState();
  const [previewLevel, setPreviewLevel] = useState<number | null>(null);
  const status = getStatus(device);
  const { displayedOutput: output, hold } = status;
  const disabled = !acceptsCommands(device);
  const readoutLevel = previewLevel ?? (output?.state === 'on' ? output.level : null);

  function holdOutput({ state, level }: Output, newHold: Hold | null) {
    const request = level ? { action: 'setLevel' as const, level } : { action: state };
    sendDeviceCommand(device, { ...request, hold: newHold });
  }

  return (
    <>
      <Readout
        value={readoutLevel ?? t(output ? `outputs.${output.state}` : 'unknown')}
        unit={readoutLevel === null ? undefined : '%'}
        badge={previewLevel === null && <CommandBadge status={status} />}
      />
      {canOperate && !output && (
        <OnOffButtons
          targetKind="device"
          disabled={disabled}
          onPress={(action) => sendDeviceCommand(device, { action })}
        />
      )}
      {canOperate && output && (
        <>
          {supportsLevel(device.type) && (
            <LevelSlider
              label={t('levelLabel', { name: device.name })}
              value={output.level ?? 0}
              disabled={disabled}
              onPreview={setPreviewLevel}
              onCommit={(level) => sendDeviceCommand(device, { action: 'setLevel', level, hold })}
            />
          )}
          <HoldPicker
            value={hold}
            disabled={disabled}
            onChange={(newHold) => holdOutput(output, newHold)}
          />
        </>
      )}
    </>
  );
}
