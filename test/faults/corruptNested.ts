/** Replaces the values that lie `depth` levels inside `value`, and keeps the ids and the token. */
function replaceNested(value, depth, replacement) {
  if (depth === 0) return replacement;
  if (Array.isArray(value)) return value.map((item) => replaceNested(item, depth - 1, replacement));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, item]) => [
      name,
      ['id', 'token'].includes(name) ? item : replaceNested(item, depth - 1, replacement),
    ]),
  );
}

export const corruptNested = (depth, replacement) => (text) =>
  /^[[{]/.test(text) ? JSON.stringify(replaceNested(JSON.parse(text), depth, replacement)) : text;
