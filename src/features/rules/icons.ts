import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';
import type { EventKind } from '@watthall/core/rules/draft';

export const EVENT_ICONS: Record<EventKind, { icon: IconName; tone: Tone }> = {
  sensor: { icon: 'leaf', tone: 'success' },
  meter: { icon: 'flash', tone: 'warning' },
  input: { icon: 'walk', tone: 'info' },
  timer: { icon: 'alarm', tone: 'info' },
};
