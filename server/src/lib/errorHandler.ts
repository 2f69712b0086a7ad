import type { ErrorResponse } from '@watthall/core/api/problems';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from './database';
import { ApiError } from './errors';

/** Express and its body parsers throw errors that carry a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number; limit?: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'databaseUnavailable', 'The database is unavailable', {
      cause: error,
    });
  }
  if (!isClientError(error))
    return new ApiError(500, 'internal', 'Internal server error', { cause: error });
  if (error.limit !== undefined) {
    return new ApiError(
      413,
      'tooLarge',
      `The request body exceeds the limit of ${error.limit} bytes`,
      {
        details: { limitBytes: error.limit },
      },
    );
  }
  return new ApiError(error.status, 'malformed', `Malformed request: ${error.message}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, fields, details, cause } = convertToApiError(error);
    const clientDisconnected = request.socket.destroyed && !response.errored;
    if (status >= 500 && !clientDisconnected) {
      logger.error({ error: cause, method: request.method, route: request.route?.path }, message);
    }
    if (response.headersSent) {
      // An aborted transfer tells the client that the download is incomplete.
      response.destroy();
      return;
    }
    response.removeHeader('Content-Disposition');
    const body: ErrorResponse = { error: { code, message, fields, details } };
    response.status(status).type('json').json(body);
  };
}
