import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { createEntry, deleteEntry, updateEntry } from '../services/entries/entryWrites';
import { getBody, getDeleteRequest, getUpdateRequest, sendCreateResult } from './requests';

export function createEntriesRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    sendCreateResult(response, await createEntry(dependencies, request.member, getBody(request)));
  });

  router.patch('/:id', async (request, response) => {
    response.json(await updateEntry(dependencies, request.member, getUpdateRequest(request)));
  });

  router.delete('/:id', async (request, response) => {
    response.json(await deleteEntry(dependencies, request.member, getDeleteRequest(request)));
  });

  return router;
}
