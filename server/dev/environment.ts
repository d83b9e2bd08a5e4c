import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { loadConfig, type Config } from '../src/config.js';

/** Settings in rising precedence: `.env.example`, the environment, `overrides`. */
export function loadDevConfig(overrides: Record<string, string> = {}): Config {
  const defaults = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));
  return loadConfig({ ...defaults, ...process.env, ...overrides });
}
