// These limits protect one process from overload and count in its memory. Password guessing is limited
// across processes, in services/members/passwords.ts.
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';

import { ApiError } from '../errors';

/** Each sign-in blocks the event loop for one bcrypt comparison, whichever login it names. */
const FAILED_SIGN_INS_PER_MINUTE = 60;

/** An IPv6 client is identified by its subnet, because it can choose any address within it. */
export function getClientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function limitPerMinute(limit: number, options: Partial<Options>): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `more than ${limit} requests in one minute`)),
    ...options,
  });
}

export function limitFailedSignIns(): RequestHandler {
  return limitPerMinute(FAILED_SIGN_INS_PER_MINUTE, {
    keyGenerator: getClientAddress,
    skipSuccessfulRequests: true,
  });
}

export function limitMemberRequests(limit: number): RequestHandler {
  return limitPerMinute(limit, { keyGenerator: (request) => request.member.uid });
}
