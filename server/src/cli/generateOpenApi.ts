import { writeFile } from 'node:fs/promises';
import { features } from '../features/index.js';
import { buildOpenApiDocument } from '../http/openApi.js';

const document = buildOpenApiDocument(features.flatMap((feature) => feature.routes));
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
