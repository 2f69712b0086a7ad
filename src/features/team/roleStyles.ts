import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';
import type { Role } from '@watthall/core/accounts/roles';

export const ROLE_STYLES: Record<Role, { icon: IconName; tone: Tone }> = {
  viewer: { icon: 'eye', tone: 'neutral' },
  operator: { icon: 'options', tone: 'info' },
  admin: { icon: 'shield-checkmark', tone: 'success' },
};
