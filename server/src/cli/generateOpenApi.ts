import { writeFile } from 'node:fs/promises';
import { features } from '../features/index.js';
import { buildOpenApiJson } from '../http/openApi.js';

const routes = features.flatMap((feature) => feature.routes);
await writeFile(new URL('../../openapi.json', import.meta.url), buildOpenApiJson(routes));
