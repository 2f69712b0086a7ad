import type { TFunction } from 'i18next';

import { getOutputKey } from '@/features/commands/outputKey';
import type { Formatters } from '@/lib/format/useFormatters';
import type { Cause } from '@watthall/core/devices/control';
import type { Device } from '@watthall/core/devices/schemas';
import type { AutomationEntry } from '@watthall/core/live/nowAndNext';

type Translate = TFunction<'overview'>;

function isLight({ type }: Device): boolean {
  return type === 'light' || type === 'dimmableLight';
}

function describeSubject(devices: AutomationEntry['devices'], t: Translate): string {
  const total = devices.length;
  if (total === 1) return devices[0].name;
  if (devices.every(isLight)) return t('now.lights', { total });
  return devices.every(({ type }) => type === 'motor')
    ? t('now.motors', { total })
    : t('now.devices', { total });
}

export function getEntryTitle(
  { kind, cause, output, devices }: AutomationEntry,
  t: Translate,
): string {
  const outputKey = getOutputKey(output);
  const level = output.level ?? 0;
  const values = { subject: describeSubject(devices, t), level, count: devices.length };
  switch (kind) {
    case 'hold':
      return t(`now.hold.${outputKey}`, values);
    case 'ruleRun':
      return t(
        `now.ruleRun.${outputKey === 'level' && cause.limited ? 'limited' : outputKey}`,
        values,
      );
    case 'upcoming': {
      const isDimming = devices.every(
        (device) => isLight(device) && device.state === 'on' && (device.level ?? 0) > level,
      );
      return t(`now.upcoming.${outputKey === 'level' && isDimming ? 'dim' : outputKey}`, values);
    }
  }
}

function describeCause({ kind, name = '' }: Cause, t: Translate): string | null {
  const isManual =
    kind === 'command' || kind === 'hold' || kind === 'atDevice' || kind === 'initial';
  return isManual ? null : t(`now.causes.${kind}`, { name });
}

export function getEntrySubtitle(
  entry: AutomationEntry,
  now: string,
  { formatNearbyTime, formatTimePhrase }: Formatters,
  t: Translate,
): string {
  const values = { time: formatNearbyTime(entry.time, now) };
  if (entry.kind === 'hold')
    return entry.time ? t('now.heldUntil', values) : t('now.heldUntilReleased');
  const timing =
    entry.kind === 'ruleRun' ? t('now.until', values) : formatTimePhrase(entry.time, now);
  return [describeCause(entry.cause, t), timing].filter(Boolean).join(' · ');
}
