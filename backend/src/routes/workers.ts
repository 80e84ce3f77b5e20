import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { listWorkers } from '../services/masterRecords/recordLists';
import { createRecord, deleteRecord, updateRecord } from '../services/masterRecords/recordWrites';
import { getBody, getDeleteRequest, getUpdateRequest, sendCreateResult } from './requests';

export function createWorkersRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await listWorkers(dependencies.database, request.member));
  });

  router.post('/', async (request, response) => {
    const result = await createRecord(dependencies, request.member, 'worker', getBody(request));
    sendCreateResult(response, result);
  });

  router.patch('/:id', async (request, response) => {
    response.json(await updateRecord(dependencies, request.member, 'worker', getUpdateRequest(request)));
  });

  router.delete('/:id', async (request, response) => {
    response.json(await deleteRecord(dependencies, request.member, 'worker', getDeleteRequest(request)));
  });

  return router;
}
