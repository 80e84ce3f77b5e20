import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { checkPeriod, closePeriod, reopenPeriod } from '../services/periods/periodWrites';
import { getBody } from './requests';

export function createPeriodsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/:id/check', async (request, response) => {
    response.json(await checkPeriod(dependencies, request.member, request.params.id, getBody(request)));
  });

  router.post('/:id/close', async (request, response) => {
    response.json(await closePeriod(dependencies, request.member, request.params.id, getBody(request)));
  });

  router.post('/:id/reopen', async (request, response) => {
    response.json(await reopenPeriod(dependencies, request.member, request.params.id, getBody(request)));
  });

  return router;
}
