import { promisify } from 'node:util';
import express from 'express';
import type { BodyParser } from './route.js';

const DEFAULT_MAX_BYTES = 256 * 1024;

export function createJsonParser(maxBytes = DEFAULT_MAX_BYTES): BodyParser {
  // Any Content-Type is parsed, so that a body in another format is refused and not ignored.
  const readJson = promisify(express.json({ limit: maxBytes, type: () => true }));
  return {
    contentType: 'application/json',
    async parseBody(request, response) {
      await readJson(request, response);
      return request.body ?? {};
    },
  };
}
