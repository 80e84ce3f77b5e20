import { Router } from 'express';

import { pingDatabase } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';

export function createHealthRouter({ database, logger }: Dependencies): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    await pingDatabase(database).catch((err: unknown) => {
      logger.error({ err }, 'health_check.failed');
      throw new ApiError('unavailable', 'PostgreSQL is unavailable');
    });
    response.json({ status: 'ok' });
  });

  return router;
}
