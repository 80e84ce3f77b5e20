import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getSyncPage, reportSyncStatus } from '../services/sync';
import { getBody } from './requests';

export function createSyncRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await getSyncPage(dependencies, request.member, Number(request.query.since ?? 0)));
  });

  router.put('/status', async (request, response) => {
    await reportSyncStatus(dependencies, request.member, getBody(request));
    response.status(204).end();
  });

  return router;
}
