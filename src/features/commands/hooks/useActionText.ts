import { useTranslation } from 'react-i18next';

import type { Action, Output } from '@watthall/core/devices/control';

import { getOutputKey } from '../outputKey';

interface ActionValues {
  action: Action;
  level?: number | null;
  onlyLower?: boolean;
}

function getActionKey({ action, level, onlyLower }: ActionValues) {
  if (action !== 'setLevel') return action;
  if (onlyLower) return 'limited';
  return level === 0 ? 'off' : 'level';
}

export function useActionText() {
  const { t } = useTranslation('commands');
  return {
    /** A label: "On", "Off" or "Level 60". */
    formatOutput: (output: Output): string =>
      t(`outputs.${getOutputKey(output)}`, { level: output.level ?? 0 }),
    /** A label: "On", "Off", "Level 60" or "Limited to 30". */
    formatAction: (values: ActionValues): string =>
      t(`outputs.${getActionKey(values)}`, { level: values.level ?? 0 }),
    /** Part of a sentence: "switch on", "switch off", "set to 60" or "limit to 30". */
    describeAction: (values: ActionValues): string =>
      t(`actions.${getActionKey(values)}`, { level: values.level ?? 0 }),
  };
}
