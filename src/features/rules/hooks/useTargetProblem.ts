import { useTranslation } from 'react-i18next';

import { useTargets } from '@/features/groups/hooks/useTargets';
import { supportsLevel } from '@watthall/core/devices/types';
import { findControllerMismatch } from '@watthall/core/rules/controllers';
import { hasLevel, type RuleDraft } from '@watthall/core/rules/draft';

import { useRuleSources } from './useRuleSources';

/** The translated reason why the server would reject the targets of `draft`, if any. */
export function useTargetProblem(draft: RuleDraft): string | undefined {
  const { t } = useTranslation(['rules', 'automation']);
  const source = useRuleSources().findSource(draft.kind, draft.sourceId);
  const devices = useTargets().listTargetDevices(draft.targetIds);

  const mismatch = findControllerMismatch(source ? [source, ...devices] : devices);
  if (mismatch)
    return t('controllerMismatch', {
      name: mismatch.unit.name,
      otherName: mismatch.otherUnit.name,
    });
  const lacksLevels = devices.length > 0 && !devices.some(({ type }) => supportsLevel(type));
  return hasLevel(draft) && lacksLevels ? t('automation:noLevels') : undefined;
}
