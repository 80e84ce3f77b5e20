import { authRoutes } from './authRoutes';
import { businessRoutes } from './businessRoutes';
import { entryRoutes } from './entryRoutes';
import { logRoutes } from './logRoutes';
import { masterRecordRoutes } from './masterRecordRoutes';
import { periodRoutes } from './periodRoutes';
import { staffRoutes } from './staffRoutes';
import { syncRoutes } from './syncRoutes';
import { telegramRoutes } from './telegramRoutes';

/**
 * Handlers by `METHOD /path/:parameter`. Each takes `{ state, member, params, query, body }` and returns the
 * response body, or nothing for a 204. To add a resource, write a file like these and spread it here.
 */
const ROUTES = {
  ...authRoutes,
  ...businessRoutes,
  ...masterRecordRoutes,
  ...entryRoutes,
  ...syncRoutes,
  ...staffRoutes,
  ...periodRoutes,
  ...logRoutes,
  ...telegramRoutes,
};

/** @param requestLine For example `PATCH /entries/7c…`. */
export function callRoute(requestLine, request) {
  for (const [route, handleRequest] of Object.entries(ROUTES)) {
    const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) return handleRequest({ query: {}, body: {}, ...request, params: match.groups });
  }
  throw new Error(`the fake API has no route for ${requestLine}`);
}
