// validateRequests has checked each request against openapi.yaml before these functions give it a type.
import type { Request, Response } from 'express';

import type { CreateResult, DeleteRequest, UpdateRequest } from '../services/writes/retries';

/** An omitted optional body reads as an empty object. */
export function getBody<Body extends object>(request: Request): Body {
  return (request.body ?? {}) as Body;
}

export function getDeleteRequest(request: Request<{ id: string }>): DeleteRequest {
  return { id: request.params.id, idempotencyKey: request.get('Idempotency-Key') };
}

export function getUpdateRequest<Changes extends object>(
  request: Request<{ id: string }>,
): UpdateRequest<Changes> {
  return { ...getDeleteRequest(request), changes: getBody(request) };
}

export function sendCreateResult(response: Response, { record, isNew }: CreateResult<object>): void {
  response.status(isNew ? 201 : 200).json(record);
}
