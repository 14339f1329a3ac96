import { isDeepStrictEqual } from 'node:util';

const isRecord = (value) => value?.constructor === Object;

// PostgreSQL hands keys back in an order of its own.
const withSortedKeys = (_key, value) => (isRecord(value) ? Object.fromEntries(Object.entries(value).sort()) : value);
const fingerprint = (value) => JSON.stringify(value, withSortedKeys);

function without(values, others) {
  const known = new Set(others.map(fingerprint));
  return values.filter((value) => !known.has(fingerprint(value)));
}

/** How two sets of rules differ: `{field, added, removed}` for a list's members, else `{field, from, to}`. */
export function difference(from, to, path = []) {
  if (isDeepStrictEqual(from, to)) return [];
  if (isRecord(from) && isRecord(to)) {
    return Object.keys({ ...to, ...from }).flatMap((key) => difference(from[key], to[key], [...path, key]));
  }
  const field = path.join('.');
  if (Array.isArray(from) && Array.isArray(to)) {
    const [added, removed] = [without(to, from), without(from, to)];
    if (added.length + removed.length > 0) return [{ field, added, removed }];
  }
  return [{ field, from: from ?? null, to: to ?? null }];
}
