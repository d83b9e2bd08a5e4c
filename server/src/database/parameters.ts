/** Appends `value` to a statement's `values` and returns its placeholder. */
export function addParameter(values: unknown[], value: unknown): string {
  return `$${values.push(value)}`;
}

/** Joins the SQL `conditions` that are defined with AND. */
export function joinConditions(...conditions: (string | undefined)[]): string {
  return conditions.filter((condition) => condition !== undefined).join(' AND ') || 'true';
}

/**
 * The SQL condition for a list's optional filters, such as `{ 't.topic =': topic }`. It leaves out
 * each filter whose value is undefined, and appends the other values to `values`. A statement is
 * planned without its values, so `$2 IS NULL OR topic = $2` could not use an index.
 */
export function buildFiltersSql(values: unknown[], filters: Record<string, unknown>): string {
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([comparisonSql, value]) => `${comparisonSql} ${addParameter(values, value)}`);
  return joinConditions(...conditions);
}
