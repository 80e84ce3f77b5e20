import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getLogPage } from '../services/changeLog';

export function createLogItemsRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await getLogPage(database, request.member, request.query));
  });

  return router;
}
