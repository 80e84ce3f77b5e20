import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { createStaff, listStaff, updateStaff } from '../services/members/staff';
import { getBody } from './requests';

export function createStaffRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await listStaff(dependencies.database, request.member));
  });

  router.post('/', async (request, response) => {
    response.status(201).json(await createStaff(dependencies, request.member, getBody(request)));
  });

  router.patch('/:uid', async (request, response) => {
    response.json(await updateStaff(dependencies, request.member, request.params.uid, getBody(request)));
  });

  return router;
}
