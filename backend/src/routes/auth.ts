import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getBearerToken } from '../middleware/authenticate';
import { getClientAddress } from '../middleware/rateLimits';
import { changePassword, refreshSession, signIn } from '../services/members/sessions';
import { getBody } from './requests';

export function createSignInRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const { login, password } = getBody<{ login: string; password: string }>(request);
    response.json(await signIn(dependencies, { login, password, clientAddress: getClientAddress(request) }));
  });

  return router;
}

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/refresh', (request, response) => {
    response.json(refreshSession(dependencies, request.member, getBearerToken(request)));
  });

  router.post('/change-password', async (request, response) => {
    const clientAddress = getClientAddress(request);
    response.json(await changePassword(dependencies, request.member, getBody(request), clientAddress));
  });

  return router;
}
