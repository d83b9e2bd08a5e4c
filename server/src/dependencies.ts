import { systemClock } from './clock.js';
import type { Config } from './config.js';
import type { Dependencies } from './context.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';

export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: createPool(config.DATABASE_URL, logger),
    clock: systemClock,
    mailer: createSmtpMailer(config),
  };
}
