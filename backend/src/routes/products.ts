import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { listProducts } from '../services/masterRecords/recordLists';
import { createRecord, deleteRecord, updateRecord } from '../services/masterRecords/recordWrites';
import { getBody, getDeleteRequest, getUpdateRequest, sendCreateResult } from './requests';

export function createProductsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await listProducts(dependencies.database, request.member));
  });

  router.post('/', async (request, response) => {
    const result = await createRecord(dependencies, request.member, 'product', getBody(request));
    sendCreateResult(response, result);
  });

  router.patch('/:id', async (request, response) => {
    response.json(await updateRecord(dependencies, request.member, 'product', getUpdateRequest(request)));
  });

  router.delete('/:id', async (request, response) => {
    response.json(await deleteRecord(dependencies, request.member, 'product', getDeleteRequest(request)));
  });

  return router;
}
