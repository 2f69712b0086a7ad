import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { AddUnitSheet } from '@/features/units/components/AddUnitSheet';
import { useAddUnitAction } from '@/features/units/hooks/useAddUnitAction';
import { Notice } from '@/shared/components/Notice';
import type { SourceEvent } from '@watthall/core/rules/source';

import { useRuleSources } from '../hooks/useRuleSources';

interface MissingSourceNoticeProps {
  kind: SourceEvent['kind'];
  onCreated: (sourceId: string) => void;
}

/** Lets an admin register the first source of `kind` without leaving the builder. */
export function MissingSourceNotice({ kind, onCreated }: MissingSourceNoticeProps) {
  const { t } = useTranslation('rules');
  const { canAdminister, isOffline } = usePermissions();
  const { buttonProps, sheetProps } = useAddUnitAction(kind === 'meter' ? 'device' : kind);
  const isMissing = useRuleSources().listSources(kind).length === 0;
  const addAction = { label: t(`kinds.${kind}.add`), onPress: buttonProps.onPress };
  return (
    <>
      {isMissing && (
        <Notice tone="warning" action={canAdminister && !isOffline ? addAction : undefined}>
          {t(`kinds.${kind}.missing`)}
          {!canAdminister && ` ${t('askAdmin')}`}
        </Notice>
      )}
      {sheetProps && (
        <AddUnitSheet {...sheetProps} defaultType={kind} onCreated={({ id }) => onCreated(id)} />
      )}
    </>
  );
}
