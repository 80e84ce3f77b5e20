import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { ApiError } from './errors';
import { requireMember } from './middleware/authenticate';
import { handleError } from './middleware/handleError';
import { logRequests } from './middleware/logRequests';
import { limitFailedSignIns, limitMemberRequests } from './middleware/rateLimits';
import { validateRequests } from './middleware/validateRequests';
import { createAccountsRouter } from './routes/accounts';
import { createAuthRouter, createSignInRouter } from './routes/auth';
import { createBusinessRouter } from './routes/business';
import { createCustomersRouter } from './routes/customers';
import { createEntriesRouter } from './routes/entries';
import { createHealthRouter } from './routes/health';
import { createLoansRouter } from './routes/loans';
import { createLogItemsRouter } from './routes/logItems';
import { createPeriodsRouter } from './routes/periods';
import { createProductsRouter } from './routes/products';
import { createReportsRouter } from './routes/reports';
import { createStaffRouter } from './routes/staff';
import { createSyncRouter } from './routes/sync';
import { createTelegramRouter } from './routes/telegram';
import { createWorkersRouter } from './routes/workers';

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `route ${request.method} ${request.path} does not exist`);
};

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const requestValidators = validateRequests();

  const app = express();
  app.set('trust proxy', config.trustProxyHops);
  app.set('etag', false);
  app.use(logRequests(logger), helmet(), cors({ origin: config.corsOrigins }), compression(), disableCaching);

  app.use('/health', createHealthRouter(dependencies));
  app.use('/auth/login', limitFailedSignIns(), requestValidators, createSignInRouter(dependencies));

  // Every route below needs a token.
  app.use(requireMember(dependencies), limitMemberRequests(config.rateLimitPerMinute), requestValidators);
  app.use('/auth', createAuthRouter(dependencies));
  app.use('/business', createBusinessRouter(dependencies));
  app.use('/staff', createStaffRouter(dependencies));
  app.use('/customers', createCustomersRouter(dependencies));
  app.use('/workers', createWorkersRouter(dependencies));
  app.use('/products', createProductsRouter(dependencies));
  app.use('/accounts', createAccountsRouter(dependencies));
  app.use('/loans', createLoansRouter(dependencies));
  app.use('/entries', createEntriesRouter(dependencies));
  app.use('/sync', createSyncRouter(dependencies));
  app.use('/periods', createPeriodsRouter(dependencies));
  app.use('/log-items', createLogItemsRouter(dependencies));
  app.use('/reports', createReportsRouter(dependencies));
  app.use('/telegram', createTelegramRouter(dependencies));

  app.use(rejectUnknownRoute, handleError);
  return app;
}
