import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getBusiness, updateBusiness } from '../services/business';
import { getBody } from './requests';

export function createBusinessRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await getBusiness(dependencies.database, request.member));
  });

  router.patch('/', async (request, response) => {
    response.json(await updateBusiness(dependencies, request.member, getBody(request)));
  });

  return router;
}
