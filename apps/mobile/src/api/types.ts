import type { components, operations } from './schema';

export type ApiSchemas = components['schemas'];
export type ApiErrorCode = ApiSchemas['ErrorCode'];
export type SyncPage = ApiSchemas['SyncPage'];
export type LogQuery = NonNullable<operations['listLogItems']['parameters']['query']>;
