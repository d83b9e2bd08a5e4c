import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header, query string or body: they hold tokens, signatures and users' text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const outcome = response.writableEnded ? 'Request completed' : 'Request aborted';
      logger.info({ method, path, status: response.statusCode, durationMs }, outcome);
    });
    next();
  };
}
