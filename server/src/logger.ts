import { destination, pino, type Logger } from 'pino';
import type { Config } from './config.js';

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino(
    {
      level,
      // These properties of PostgreSQL, body parser and SMTP errors quote users' data.
      redact: {
        paths: ['client', 'detail', 'where', 'body', 'rejected', 'rejectedErrors'].map(
          (property) => `err.${property}`,
        ),
        remove: true,
      },
    },
    destination({ sync: false }),
  );
}
