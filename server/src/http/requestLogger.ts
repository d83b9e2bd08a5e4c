import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs no header, query string or body: they hold tokens, signatures and users' text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
    },
  });
}
