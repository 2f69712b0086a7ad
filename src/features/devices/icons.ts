import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';
import type { DeviceType } from '@watthall/core/devices/types';
import type { Usage } from '@watthall/core/units/schemas';

export const DEVICE_ICONS: Record<DeviceType, IconName> = {
  light: 'bulb',
  dimmableLight: 'bulb',
  motor: 'aperture',
  relay: 'power',
  meter: 'speedometer',
};

export const USAGE_ICONS: Record<Usage['kind'], { icon: IconName; tone: Tone }> = {
  group: { icon: 'layers', tone: 'neutral' },
  schedule: { icon: 'calendar', tone: 'success' },
  rule: { icon: 'git-branch', tone: 'info' },
};
