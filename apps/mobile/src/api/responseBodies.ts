// A proxy or a captive portal can answer with any status, so a body counts only if it has this API's shape.
import type { ApiErrorCode, ApiSchemas } from './types';

export type ResponseCheck = (body: unknown, status: number) => boolean;

const API_ERROR_CODES: Record<ApiErrorCode, true> = {
  validation_failed: true,
  invalid_credentials: true,
  invalid_token: true,
  permission_denied: true,
  disabled: true,
  not_found: true,
  period_closed: true,
  period_check_failed: true,
  price_limit: true,
  record_in_use: true,
  record_deleted: true,
  login_taken: true,
  limit_exceeded: true,
  telegram_not_configured: true,
  payload_too_large: true,
  rate_limited: true,
  internal_error: true,
  unavailable: true,
};

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isErrorBody(body: unknown): body is ApiSchemas['Error'] {
  return (
    isObject(body) && typeof body.message === 'string' && Object.hasOwn(API_ERROR_CODES, String(body.code))
  );
}

export const isList: ResponseCheck = (body) => Array.isArray(body);

export const isNoContent: ResponseCheck = (_body, status) => status === 204;

export function hasFields(...fieldNames: string[]): ResponseCheck {
  return (body) => isObject(body) && fieldNames.every((fieldName) => fieldName in body);
}

export function isRecordWithId(id: string): ResponseCheck {
  return (body) => isObject(body) && body.id === id && typeof body.version === 'number';
}
