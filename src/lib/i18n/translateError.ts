import type { ParseKeys } from 'i18next';

import { getErrorKind, RequestError } from '@/lib/api/requestError';
import type { ProblemDetails } from '@watthall/core/api/problems';

import { i18n } from './i18n';
import { namespaces } from './resources';

/** Looks `problems.<code>` up in every namespace; `undefined` when none defines it. */
export function translateProblem(
  code: string | undefined,
  details: ProblemDetails = {},
): string | undefined {
  const key = Object.keys(namespaces)
    .map((namespace) => `${namespace}:problems.${code}`)
    .find((candidate) => i18n.exists(candidate));
  return key && i18n.t(key as ParseKeys, { replace: details });
}

/** The text that a user sees for any thrown `error`. */
export function translateError(error: unknown): string {
  const problem =
    error instanceof RequestError ? translateProblem(error.code, error.details) : undefined;
  return problem ?? i18n.t(`errors.${getErrorKind(error)}`);
}
