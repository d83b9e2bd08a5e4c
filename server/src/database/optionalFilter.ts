/**
 * `condition` if `value` is set; otherwise an always-true condition that gives the placeholder its
 * type. Unlike `$2 IS NULL OR …`, each combination of filters is its own statement, so it can be
 * prepared.
 */
export function buildOptionalFilterSql(
  value: unknown,
  placeholder: string,
  condition: string,
): string {
  return value === undefined || value === null ? `${placeholder} IS NULL` : condition;
}
