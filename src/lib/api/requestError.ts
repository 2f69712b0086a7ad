import { AxiosError } from 'axios';

import {
  errorResponseSchema,
  type ErrorResponse,
  type ProblemDetails,
} from '@watthall/core/api/problems';

const KINDS_BY_STATUS = {
  400: 'invalid',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  413: 'tooLarge',
  429: 'rateLimited',
} as const;

const GATEWAY_STATUSES = [502, 503, 504];

export type ErrorKind =
  (typeof KINDS_BY_STATUS)[keyof typeof KINDS_BY_STATUS] | 'unreachable' | 'timeout' | 'unexpected';

function parseErrorBody(data: unknown): ErrorResponse['error'] | undefined {
  try {
    // A request with responseType "arraybuffer" or "text" receives its error body undecoded.
    const body = data instanceof ArrayBuffer ? new TextDecoder().decode(data) : data;
    return errorResponseSchema.parse(typeof body === 'string' ? JSON.parse(body) : body).error;
  } catch {
    return undefined;
  }
}

function classifyError({ response, code }: AxiosError, hasErrorBody: boolean): ErrorKind {
  if (!response) return code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  if (!hasErrorBody && GATEWAY_STATUSES.includes(response.status)) return 'unreachable';
  const kinds: Partial<Record<number, ErrorKind>> = KINDS_BY_STATUS;
  return kinds[response.status] ?? 'unexpected';
}

/** A failed API call. It omits the axios error, whose config contains the session token. */
export class RequestError extends Error {
  readonly kind: ErrorKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly fields: Record<string, string>;
  readonly details: ProblemDetails;

  constructor(axiosError: AxiosError) {
    const body = parseErrorBody(axiosError.response?.data);
    super(body?.message ?? axiosError.message);
    this.name = 'RequestError';
    this.kind = classifyError(axiosError, body !== undefined);
    this.status = axiosError.response?.status;
    this.code = body?.code;
    this.fields = body?.fields ?? {};
    this.details = body?.details ?? {};
  }
}

export function getErrorKind(error: unknown): ErrorKind {
  return error instanceof RequestError ? error.kind : 'unexpected';
}
