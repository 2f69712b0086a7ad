import { SaveNotice } from '@/shared/components/SaveNotice';
import { useLayout } from '@/shared/hooks/useLayout';

import { SaveButton, type SaveButtonProps } from './SaveButton';

/** Repeats the save button on a phone, where the header scrolls out of view. */
export function EditorFooter(props: SaveButtonProps) {
  const { isPhone } = useLayout();
  if (!isPhone || !props.form.isDirty) return null;
  return (
    <>
      <SaveNotice form={props.form} />
      <SaveButton {...props} />
    </>
  );
}
