import { useTranslation } from 'react-i18next';

import { useAccount } from '@/features/accounts/hooks/useAccount';
import { useControlState } from '@/features/commands/hooks/useControlState';
import { getOutputKey } from '@/features/commands/outputKey';
import { sendDeviceCommand } from '@/features/commands/services/sendCommand';
import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import type { Tone } from '@/lib/theme';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import type { Cause, ControlStatus, Output } from '@watthall/core/devices/control';
import type { Device } from '@watthall/core/devices/schemas';

const CAUSE_TONES: Partial<Record<Cause['kind'], Tone>> = {
  schedule: 'success',
  rule: 'info',
  hold: 'warning',
};
const UNNAMED_CAUSE_KINDS: Cause['kind'][] = ['holdEnd', 'atDevice', 'initial'];

/** Says why a device has its confirmed output and what comes next, and offers to release a hold. */
export function ReasonNotice({ device }: { device: Device }) {
  const { t } = useTranslation(['devices', 'commands']);
  const { formatNearbyTime, formatTimePhrase } = useFormatters();
  const { localTime } = useLive();
  const userEmail = useAccount().data?.user.email;
  const { canOperate, getStatus, acceptsCommands } = useControlState();
  const { confirmedOutput, causeKind, control } = getStatus(device);

  function describeOutput(output: Output): string {
    const values = { level: output.level ?? 0 };
    const outputKey = getOutputKey(output);
    if (causeKind === 'hold') return t(`reason.heldStates.${outputKey}`, values);
    const isLimited = outputKey === 'level' && control?.cause.limited;
    return t(`reason.states.${isLimited ? 'limited' : outputKey}`, values);
  }

  function describeNext({ next }: ControlStatus): string {
    if (!next) return t('reason.nothingPlanned');
    const time = formatTimePhrase(next.at, localTime);
    return t(`reason.next.${getOutputKey(next)}`, { level: next.level ?? 0, time });
  }

  /** Ends the sentence that names the cause, and adds the next change. */
  function describeOutlook(): string {
    if (!control) return '.';
    if (control.until) {
      const time = formatNearbyTime(control.until, localTime);
      return `, ${t('reason.until', { time })}. ${describeNext(control)}`;
    }
    return causeKind === 'hold' ? `, ${t('reason.untilReleased')}.` : `. ${describeNext(control)}`;
  }

  const releaseAction =
    causeKind === 'hold' && canOperate && acceptsCommands(device)
      ? {
          label: t('commands:hold.release'),
          onPress: () => sendDeviceCommand(device, { action: 'release' }),
        }
      : undefined;

  // While a write is failing, `control` explains the intended output rather than the actual one.
  if (device.writeFailedAt)
    return (
      <Notice tone="danger" action={releaseAction}>
        {t('writeFailed', { time: formatNearbyTime(device.writeFailedAt, localTime) })}
      </Notice>
    );
  if (!confirmedOutput || !causeKind) return null;

  const tone = CAUSE_TONES[causeKind] ?? 'neutral';
  // A cause without `control` is this user's own command.
  const causeName = (control ? control.cause.name : userEmail) ?? t('reason.unknownPerson');
  return (
    <Notice tone={tone} icon="information-circle" action={releaseAction}>
      {`${describeOutput(confirmedOutput)} ${t(`reason.causes.${causeKind}`)}`}
      {!UNNAMED_CAUSE_KINDS.includes(causeKind) && (
        <Text variant="strong" tone={tone}>{` ${causeName}`}</Text>
      )}
      {describeOutlook()}
    </Notice>
  );
}
