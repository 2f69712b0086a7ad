import type { z } from 'zod';

import { RequestError } from '@/lib/api/requestError';
import type { Formatters } from '@/lib/format/useFormatters';
import { i18n } from '@/lib/i18n/i18n';
import { translateProblem } from '@/lib/i18n/translateError';

/** A translated message for each invalid field, keyed by its dotted path. */
export type FieldErrors = Partial<Record<string, string>>;

const ACCENTED_LETTER = /[À-ž]/;

function translateTooSmall(issue: z.core.$ZodIssueTooSmall, limit: string): string {
  if (issue.origin === 'array')
    return i18n.t('validation.tooFew', { count: Number(issue.minimum) });
  if (issue.origin === 'string') {
    return issue.minimum === 1
      ? i18n.t('validation.required')
      : i18n.t('validation.tooShort', { limit });
  }
  return i18n.t(issue.inclusive ? 'validation.atLeast' : 'validation.above', { limit });
}

function translateTooBig(issue: z.core.$ZodIssueTooBig, limit: string): string {
  if (issue.origin === 'array') return i18n.t('validation.tooMany', { limit });
  if (issue.origin === 'string') return i18n.t('validation.tooLong', { limit });
  return i18n.t(issue.inclusive ? 'validation.atMost' : 'validation.below', { limit });
}

function translateInvalidType(issue: z.core.$ZodIssueInvalidType): string {
  if (issue.input == null) return i18n.t('validation.required');
  if (issue.expected === 'int') return i18n.t('validation.integer');
  return i18n.t(issue.expected === 'number' ? 'validation.number' : 'validation.invalid');
}

function translateInvalidFormat(format: string, input = ''): string {
  if (format === 'email' && ACCENTED_LETTER.test(input)) return i18n.t('validation.emailLetters');
  if (format === 'email' || format === 'date') return i18n.t(`validation.${format}`);
  return i18n.t(format === 'uuid' ? 'validation.choose' : 'validation.invalid');
}

/** `issue` must come from a parse with `reportInput: true`. */
function translateIssue(issue: z.core.$ZodIssue, { formatNumber }: Formatters): string {
  if (Number.isNaN(issue.input)) return i18n.t('validation.number');
  switch (issue.code) {
    case 'too_small':
      return translateTooSmall(issue, formatNumber(Number(issue.minimum)));
    case 'too_big':
      return translateTooBig(issue, formatNumber(Number(issue.maximum)));
    case 'invalid_type':
      return translateInvalidType(issue);
    case 'invalid_format':
      return translateInvalidFormat(issue.format, issue.input);
    case 'invalid_value':
      return i18n.t('validation.choose');
    case 'custom':
      return (
        translateProblem(issue.params?.code, issue.params?.details) ?? i18n.t('validation.invalid')
      );
    default:
      return i18n.t('validation.invalid');
  }
}

/** Replaces a union's issue with those of the member whose outer type matched, if there is one. */
function unwrapUnionIssue(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  if (issue.code !== 'invalid_union') return [issue];
  const memberIssues = issue.errors.find((issues) => issues.every(({ path }) => path.length > 0));
  return (
    memberIssues?.map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] })) ?? [issue]
  );
}

export function translateIssues(issues: z.core.$ZodIssue[], formatters: Formatters): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of issues.flatMap(unwrapUnionIssue))
    errors[issue.path.join('.')] ??= translateIssue(issue, formatters);
  return errors;
}

export function translateServerFields(error: unknown): FieldErrors {
  if (!(error instanceof RequestError)) return {};
  const message = translateProblem(error.code, error.details) ?? i18n.t('validation.invalid');
  return Object.fromEntries(Object.keys(error.fields).map((path) => [path, message]));
}
