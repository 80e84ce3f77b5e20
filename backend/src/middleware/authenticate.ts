import type { Member } from '@toshdaftar/domain';
import type { Request, RequestHandler } from 'express';

import type { Dependencies } from '../dependencies';
import { authenticateToken } from '../services/members/sessions';

declare module 'express-serve-static-core' {
  interface Request {
    /** The caller as stored now. Set on every route behind `requireMember`. */
    member: Member;
  }
}

export function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

export function requireMember(dependencies: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    request.member = await authenticateToken(dependencies, getBearerToken(request));
    next();
  };
}
