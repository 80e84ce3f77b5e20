import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { sendTestMessage } from '../services/reports/telegramMessages';
import { getBody } from './requests';

export function createTelegramRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/test', async (request, response) => {
    response.json(await sendTestMessage(dependencies, request.member, getBody(request)));
  });

  return router;
}
