import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useFormatters } from '@/lib/format/useFormatters';
import { translateError } from '@/lib/i18n/translateError';

import { translateIssues, translateServerFields, type FieldErrors } from './fieldErrors';
import { useUnsavedChangesGuard } from './unsavedChanges';

interface FormOptions<Values, Schema extends z.ZodType, Result> {
  schema: Schema;
  /** Shown until the first edit and again after a save, so it may follow server data. */
  initialValues: Values;
  /** Maps the values to the input of `schema` where their shapes differ. */
  toInput?: (values: Values) => unknown;
  onSubmit: (data: z.output<Schema>) => Promise<Result>;
  /** Runs once the form is clean, so it can close or navigate without a discard prompt. */
  onSuccess?: (result: Result) => void;
}

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface FormState {
  /** Keyed by the dotted path in the schema's input. Empty until the first submit. */
  errors: FieldErrors;
  /** Why the last submit failed. */
  formError: string | undefined;
  isDirty: boolean;
  isValid: boolean;
  isSubmitting: boolean;
  submit: () => Promise<void>;
  reset: () => void;
}

export interface Form<Values> extends FormState {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  /** `errorPath` defaults to `name`. */
  getFieldProps: <Name extends keyof Values & string>(
    name: Name,
    errorPath?: string,
  ) => FieldProps<Values[Name]>;
}

export function useForm<Values extends object, Schema extends z.ZodType, Result>({
  schema,
  initialValues,
  toInput,
  onSubmit,
  onSuccess,
}: FormOptions<Values, Schema, Result>): Form<Values> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [draft, setDraft] = useState<Values | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<unknown>(null);

  const values = draft ?? initialValues;
  const isDirty = !isEqual(values, initialValues);
  const parsed = schema.safeParse(toInput ? toInput(values) : values, { reportInput: true });
  const issues = wasSubmitted && !parsed.success ? parsed.error.issues : [];
  const errors = { ...translateServerFields(submitError), ...translateIssues(issues, formatters) };

  function reset() {
    setDraft(null);
    setWasSubmitted(false);
    setSubmitError(null);
  }

  const releaseGuard = useUnsavedChangesGuard(isDirty, reset);

  function setValues(changes: Partial<Values>) {
    setDraft((current) => ({ ...(current ?? initialValues), ...changes }));
    setSubmitError(null);
  }

  function handleSuccess(result: Result) {
    releaseGuard();
    reset();
    onSuccess?.(result);
  }

  async function submit() {
    setWasSubmitted(true);
    if (!parsed.success || isSubmitting) return;
    setIsSubmitting(true);
    setSubmitError(null);
    await onSubmit(parsed.data).then(handleSuccess, setSubmitError);
    setIsSubmitting(false);
  }

  function getFormError() {
    if (submitError) return translateError(submitError);
    return issues.length > 0 ? (errors[''] ?? t('validation.checkFields')) : undefined;
  }

  return {
    values,
    errors,
    formError: getFormError(),
    isDirty,
    isValid: parsed.success,
    isSubmitting,
    setValues,
    getFieldProps: (name, errorPath) => ({
      value: values[name],
      onChange: (value) => {
        const changes: Partial<Values> = {};
        changes[name] = value;
        setValues(changes);
      },
      error: errors[errorPath ?? name],
    }),
    submit,
    reset,
  };
}
