import { RuleError } from '@toshdaftar/domain';

import { ApiError, UnreachableError } from '../api/errors';
import type { Rejection } from '../database/records';
import { StorageError } from '../database/storageError';

/** Every failure that the interface has to explain. */
export type ErrorCode = Rejection['code'] | 'unreachable' | 'storage_failed' | 'storage_full' | 'unknown';

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof RuleError || error instanceof ApiError) return error.code;
  if (error instanceof UnreachableError) return 'unreachable';
  if (error instanceof StorageError) return error.isDiskFull ? 'storage_full' : 'storage_failed';
  return 'unknown';
}

/** Returns the field that a rule or the server refused. */
export function getErrorField(error: unknown): string | undefined {
  return error instanceof RuleError || error instanceof ApiError ? error.field : undefined;
}
