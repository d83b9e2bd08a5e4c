import type { components, operations } from './schema';

export type Schemas = components['schemas'];

/** The JSON body of the operation with this `operationId`. */
export type RequestBody<Id extends keyof operations> =
  NonNullable<operations[Id]['requestBody']> extends { content: { 'application/json': infer Body } }
    ? Body
    : never;

/** The query parameters of the operation with this `operationId`, without the paging ones. */
export type QueryParams<Id extends keyof operations> = Omit<
  NonNullable<operations[Id]['parameters']['query']>,
  'cursor' | 'limit'
>;
