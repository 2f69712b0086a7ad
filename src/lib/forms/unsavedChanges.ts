import { useEffect, useId, useRef } from 'react';
import { create } from 'zustand';

import { requestConfirmation } from '@/lib/confirmation';
import { i18n } from '@/lib/i18n/i18n';

import { useUnloadWarning } from './useUnloadWarning';

interface DirtyForm {
  id: string;
  confirm: () => Promise<boolean>;
  discard: () => void;
}

const useDirtyForms = create<{ forms: DirtyForm[] }>(() => ({ forms: [] }));

function unregisterForm(id: string): void {
  useDirtyForms.setState(({ forms }) => ({ forms: forms.filter((form) => form.id !== id) }));
}

function registerForm(form: DirtyForm): void {
  useDirtyForms.setState(({ forms }) => ({ forms: [...forms, form] }));
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.discard'),
    cancelLabel: i18n.t('unsaved.keepEditing'),
    destructive: true,
  });
}

/** Resets every dirty form without asking, for example after its record was deleted. */
export function discardUnsavedChanges(): void {
  const { forms } = useDirtyForms.getState();
  useDirtyForms.setState({ forms: [] });
  forms.forEach((form) => form.discard());
}

/** Calls `navigate`, first asking the user to discard any unsaved changes. */
export async function guardNavigation(navigate: () => void): Promise<void> {
  const { forms } = useDirtyForms.getState();
  for (const confirm of new Set(forms.map((form) => form.confirm))) {
    if (!(await confirm())) return;
  }
  discardUnsavedChanges();
  navigate();
}

export function useHasUnsavedChanges(): boolean {
  return useDirtyForms(({ forms }) => forms.length > 0);
}

/**
 * Makes `guardNavigation` and closing the browser tab ask first while `isDirty`. `useForm` calls it.
 * `confirm` asks the question, and must keep its identity between renders.
 * Returns a function that releases the guard before the next render.
 */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  onDiscard: () => void,
  confirm = confirmDiscard,
): () => void {
  const id = useId();
  const onDiscardRef = useRef(onDiscard);
  useEffect(() => {
    onDiscardRef.current = onDiscard;
  });
  useEffect(() => {
    if (!isDirty) return;
    registerForm({ id, confirm, discard: () => onDiscardRef.current() });
    return () => unregisterForm(id);
  }, [id, isDirty, confirm]);
  useUnloadWarning(isDirty);
  return () => unregisterForm(id);
}
