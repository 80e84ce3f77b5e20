import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    // Headers and bodies are left out: they carry tokens and passwords.
    serializers: {
      req: ({ id, method, url }: Request) => ({ id, method, url }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, _response, fields: object) => ({ ...fields, uid: request.member?.uid }),
    customErrorObject: (request, _response, _error, fields: object) => ({
      ...fields,
      uid: request.member?.uid,
    }),
    customSuccessMessage: () => 'request.completed',
    customErrorMessage: () => 'request.failed',
  });
}
