import { readFileSync } from 'node:fs';

const { paths, components } = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const operations = Object.keys(paths).flatMap((path) =>
  Object.keys(paths[path]).map((method) => {
    const { operationId, 'x-access': access, parameters, requestBody } = paths[path][method];
    const bodySchema = requestBody?.content['application/json']?.schema;
    return { path, method, id: operationId, access, parameters, bodySchema };
  }),
);

export function resolveSchema(schema) {
  return schema.$ref ? components.schemas[schema.$ref.split('/').at(-1)] : schema;
}
