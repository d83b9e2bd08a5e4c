// Writes the limits of each request body in server/openapi.json to src/api/fieldRules.ts, so that
// a form and the server enforce one definition.
import { readFileSync, writeFileSync } from 'node:fs';
import type { FieldRule } from '../../src/lib/fieldValidation';

interface Schema extends Omit<FieldRule, 'isRequired'> {
  $ref?: string;
  type?: string | string[];
  nullable?: boolean;
  anyOf?: Schema[];
  required?: string[];
  properties?: Record<string, Schema>;
}

interface Operation {
  operationId: string;
  requestBody?: { content: { 'application/json'?: { schema: Schema } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
}

const document = JSON.parse(readFileSync('server/openapi.json', 'utf8')) as OpenApiDocument;

function resolveSchema(schema: Schema): Schema {
  const name = schema.$ref?.split('/').at(-1);
  return (name && document.components.schemas[name]) || schema;
}

function createRule(property: Schema, isListedAsRequired: boolean): FieldRule {
  const variants = (property.anyOf ?? [property]).map(resolveSchema);
  const isNullable = variants.some(({ type, nullable }) => nullable || type?.includes('null'));
  const { minLength, maxLength, minimum, maximum, maxItems } = variants[0] ?? {};
  const isRequired = !isNullable && (minLength === undefined ? isListedAsRequired : minLength > 0);
  return { isRequired, minLength, maxLength, minimum, maximum, maxItems };
}

function createOperationRules(body: Schema): Record<string, FieldRule> {
  const { properties = {}, required = [] } = resolveSchema(body);
  return Object.fromEntries(
    Object.entries(properties).map(([name, property]) => [
      name,
      createRule(property, required.includes(name)),
    ]),
  );
}

const lines = Object.values(document.paths)
  .flatMap((operations) => Object.values(operations))
  .flatMap(({ operationId, requestBody }) => {
    const body = requestBody?.content['application/json']?.schema;
    return body ? [`  ${operationId}: ${JSON.stringify(createOperationRules(body))},`] : [];
  });

writeFileSync(
  'src/api/fieldRules.ts',
  [
    '// Generated from server/openapi.json by `npm run api:generate`. Do not edit.',
    'export const fieldRules = {',
    ...lines,
    '};\n',
  ].join('\n'),
);
