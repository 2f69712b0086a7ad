import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { hasRole } from '@watthall/core/accounts/roles';

import { useAccount } from './useAccount';

/** Hide a control that the role may not use, and disable it while `isOffline`. */
export function usePermissions() {
  const role = useAccount().data?.role ?? 'viewer';
  const isOffline = useIsOffline();
  return {
    role,
    canOperate: hasRole(role, 'operator'),
    canAdminister: hasRole(role, 'admin'),
    isOffline,
  };
}
