import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createThread } from './support/fixtures.js';
import { operations, resolveSchema } from './support/openApi.js';
import { startTestServer } from './support/testServer.js';

const { createMember } = await startTestServer({ settings: { WRITES_PER_MINUTE: '100000' } });
const moderator = await createMember({ role: 'moderator' });
const existingIds = [moderator.id, (await createMember()).id, (await createThread(moderator)).id];

const badValue = fc.oneof(
  fc.constantFrom('', ' ', '\0', 'a\ud800', "'", '%', '\\', 'あ'.repeat(600), '0000-00-00'),
  fc.constantFrom(null, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], {}),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Values of the schema's type, so that a request with one bad field gets past the others. */
function createPlausibleValue(reference) {
  const schema = resolveSchema(reference);
  const { type, format, minimum, maximum } = schema;
  if (schema.example) return fc.constant(schema.example);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createValue));
  if (format === 'uuid') return fc.oneof(fc.uuid(), fc.constantFrom(...existingIds));
  if (format === 'email') return fc.uuid().map((name) => `${name}@example.com`);
  if (format === 'date-time')
    return fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
  if (format === 'date') return fc.constantFrom('0000-01-01', '2030-02-28', '9999-12-31');
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return fc.integer({ min: minimum, max: maximum });
  if (type === 'number') return fc.double({ min: minimum, max: maximum, noNaN: true });
  if (type === 'array') return fc.array(createValue(schema.items ?? {}), { maxLength: 2 });
  if (type === 'object') return createRecord(schema.properties ?? {}, schema.required ?? []);
  return fc.string({ unit: 'grapheme', minLength: schema.minLength });
}

function createValue(schema) {
  return fc.oneof({ arbitrary: createPlausibleValue(schema), weight: 5 }, badValue);
}

function createRecord(schemas, requiredKeys) {
  const values = Object.entries(schemas).map(([name, schema]) => [name, createValue(schema)]);
  return fc.record(Object.fromEntries(values), { requiredKeys });
}

function createParameters(operation, location) {
  const parameters = operation.parameters.filter((parameter) => parameter.in === location);
  return createRecord(
    Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    parameters.filter(({ required }) => required).map(({ name }) => name),
  );
}

function encodeValue(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(text.toWellFormed());
}

test.each(operations.filter(({ parameters, bodySchema }) => parameters.length > 0 || bodySchema))(
  '$method $path answers generated input without a server error',
  async (operation) => {
    const input = fc.record({
      params: createParameters(operation, 'path'),
      query: createParameters(operation, 'query'),
      body: operation.bodySchema ? createValue(operation.bodySchema) : fc.constant(undefined),
    });
    const property = fc.asyncProperty(input, async ({ params, query, body }) => {
      const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
        encodeValue(params[name]),
      );
      const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeValue(value)}`);
      const request = moderator.api[operation.method](`${path}?${pairs.join('&')}`);

      expect((await request.type('json').send(JSON.stringify(body))).status).toBeLessThan(500);
    });
    await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
  },
);
