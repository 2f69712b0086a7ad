import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { showToast } from '@/lib/toast';

import { useForm, type Form, type FormState } from './useForm';

interface VersionedFormOptions<Values, Schema extends z.ZodType, Result> {
  schema: Schema;
  /** The latest server data. `version` is undefined for a record that is not saved yet. */
  latest: { values: Values; version: number | undefined };
  toInput?: (values: Values) => unknown;
  /** Keeps the base version while a sheet edits a part of the values. */
  isSheetOpen?: boolean;
  /** `version` is the one on which the edits are based. */
  saveRecord: (change: { input: z.output<Schema>; version: number | undefined }) => Promise<Result>;
  onSuccess?: (result: Result) => void;
}

export interface VersionedFormState extends FormState {
  isNew: boolean;
  /** True when the server has a newer version than the one on which the edits are based. */
  isOutdated: boolean;
}

/** A form that follows a polled record while clean, and keeps its base version while dirty. */
export function useVersionedForm<Values extends object, Schema extends z.ZodType, Result>({
  schema,
  latest,
  toInput,
  isSheetOpen,
  saveRecord,
  onSuccess,
}: VersionedFormOptions<Values, Schema, Result>): Form<Values> & VersionedFormState {
  const { t } = useTranslation();
  const [base, setBase] = useState(latest);
  const form = useForm({
    schema,
    initialValues: base.values,
    toInput,
    onSubmit: (input) => saveRecord({ input, version: base.version }),
    onSuccess: (result) => {
      showToast(t('states.saved'));
      onSuccess?.(result);
    },
  });

  const hasNewerVersion = latest.version !== base.version;
  const canUpdateBase = hasNewerVersion && !isSheetOpen;
  if (canUpdateBase && !form.isDirty) {
    setBase(latest);
    form.reset();
  } else if (canUpdateBase && isEqual(latest.values, base.values)) {
    // Only a field outside the form changed, such as a rule's `enabled`, so there is no conflict.
    setBase(latest);
  }

  return {
    ...form,
    isNew: base.version === undefined,
    isOutdated: hasNewerVersion && !form.isSubmitting,
  };
}
