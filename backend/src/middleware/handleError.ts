import { FieldValidationError, RuleError, type ValidationReason } from '@toshdaftar/domain';
import type { NextFunction, Request, Response } from 'express';
import { error as openApiErrors } from 'express-openapi-validator';

import { isDatabaseUnavailable } from '../database/errors';
import { ApiError, type ErrorCode } from '../errors';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  validation_failed: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  permission_denied: 403,
  disabled: 403,
  not_found: 404,
  period_closed: 409,
  period_check_failed: 409,
  price_limit: 409,
  record_in_use: 409,
  record_deleted: 409,
  login_taken: 409,
  limit_exceeded: 409,
  telegram_not_configured: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

const CODE_BY_LIBRARY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  405: 'not_found',
  413: 'payload_too_large',
};

interface ErrorBody {
  code: ErrorCode;
  message: string;
  field?: string;
  reason?: ValidationReason;
}

/** Express, its body parser and the OpenAPI validator mark a client's mistake with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function toErrorBody(error: unknown): ErrorBody {
  if (error instanceof FieldValidationError) {
    return { code: error.code, message: error.message, field: error.field, reason: error.issues[0]?.reason };
  }
  if (error instanceof RuleError || error instanceof ApiError) {
    return { code: error.code, message: error.message, field: error.field };
  }
  if (error instanceof openApiErrors.BadRequest) {
    // The path has the form /body/workerIds/0.
    const field = /^\/(?:body|params|query|headers)\/([^/]+)/.exec(error.errors[0]?.path ?? '')?.[1];
    return { code: 'validation_failed', message: error.message, field };
  }
  if (isClientError(error)) {
    return { code: CODE_BY_LIBRARY_STATUS[error.status] ?? 'validation_failed', message: error.message };
  }
  if (isDatabaseUnavailable(error)) return { code: 'unavailable', message: 'PostgreSQL is unavailable' };
  return { code: 'internal_error', message: 'unexpected error; see the server log' };
}

export function handleError(error: Error, _request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);
  const body = toErrorBody(error);
  const status = STATUS_BY_CODE[body.code];
  // pino-http logs `err` with the request.
  if (status >= 500) response.err = error;
  response.status(status).json(body);
}
