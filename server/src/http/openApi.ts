import { z } from 'zod';
import type { Access } from './access.js';
import { errorSchema } from './errors.js';
import { getSuccessStatus, type Route } from './route.js';

/** The schemas named with `.meta({ id })`, collected while the routes are described. */
type Components = Record<string, unknown>;

const SECURITY: Record<Access, object[]> = {
  public: [],
  optionalViewer: [{}, { bearerAuth: [] }],
  signedIn: [{ bearerAuth: [] }],
  member: [{ bearerAuth: [] }],
  moderator: [{ bearerAuth: [] }],
};

/** Returns the JSON Schema of each property, and adds the named schemas to `components`. */
function convertProperties(schema: z.ZodObject, components: Components) {
  const jsonSchema = z.toJSONSchema(z.object(schema.shape), {
    io: 'input',
    unrepresentable: 'any',
    override({ jsonSchema }) {
      // A format says the same as its pattern, in far fewer characters.
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
  for (const [id, definition] of Object.entries(jsonSchema.$defs ?? {})) {
    if (id in components && JSON.stringify(components[id]) !== JSON.stringify(definition)) {
      throw new Error(`Two different schemas have the id ${id}`);
    }
    components[id] = definition;
  }
  return { properties: jsonSchema.properties ?? {}, required: jsonSchema.required ?? [] };
}

function describeParameters(route: Route, components: Components) {
  const schemas = { path: route.params, query: route.query, header: route.headers };
  return Object.entries(schemas).flatMap(([location, objectSchema]) => {
    if (!objectSchema) return [];
    const { properties, required } = convertProperties(objectSchema, components);
    return Object.entries(properties).map(([name, schema]) => ({
      name,
      in: location,
      required: required.includes(name),
      schema,
    }));
  });
}

function describeOperation(route: Route, components: Components) {
  const { operationId, summary, access, body, response } = route;
  const describeContent = (schema: z.ZodType, contentType = 'application/json') => ({
    [contentType]: convertProperties(z.object({ schema }), components).properties,
  });
  return {
    operationId,
    summary,
    'x-access': access,
    security: SECURITY[access],
    parameters: describeParameters(route, components),
    requestBody: body && {
      required: true,
      content: describeContent(body, route.bodyParser?.contentType),
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: response && describeContent(response, route.responseType),
      },
      default: { description: 'Error', content: describeContent(errorSchema) },
    },
  };
}

/** Returns the text of `openapi.json`. */
export function buildOpenApiJson(routes: Route[]): string {
  const schemas: Components = {};
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route, schemas) };
  }
  const document = {
    openapi: '3.1.0',
    info: { title: 'Hasu API', version: '1.2.0' },
    paths,
    components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } }, schemas },
  };
  return `${JSON.stringify(document, null, 2).replaceAll('"#/$defs/', '"#/components/schemas/')}\n`;
}
