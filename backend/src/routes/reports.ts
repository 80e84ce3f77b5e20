import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getMonthlyReport } from '../services/reports/monthlyReport';
import { sendMonthlyReport } from '../services/reports/telegramMessages';
import { getBody } from './requests';

export function createReportsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/:month', async (request, response) => {
    response.json(await getMonthlyReport(dependencies.database, request.member, request.params.month));
  });

  router.post('/:month/telegram', async (request, response) => {
    const { month } = request.params;
    response.json(await sendMonthlyReport(dependencies, request.member, month, getBody(request)));
  });

  return router;
}
