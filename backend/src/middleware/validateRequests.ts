import express, { type RequestHandler } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';

import { OPENAPI_PATH } from '../paths';

const MAX_BODY_SIZE = '100kb';

/** Parses the body and checks the route, parameters and body against openapi.yaml. */
export function validateRequests(): RequestHandler[] {
  return [
    express.json({ limit: MAX_BODY_SIZE }),
    ...createOpenApiValidator({
      apiSpec: OPENAPI_PATH,
      validateSecurity: false,
      fileUploader: false,
      // The default mode accepts 2026-02-31.
      ajvFormats: { mode: 'full' },
    }),
  ];
}
