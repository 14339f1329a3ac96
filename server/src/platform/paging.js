import { limits } from '@inro/rules/limits.js';
import { Problem } from './problem.js';

/** Ask for this many rows: the extra one tells whether another page follows. */
export const PAGE_FETCH = limits.pageSize + 1;

export const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position that a cursor holds, checked against `schema`; undefined for the first page. */
export function decodeCursor(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Problem('invalid_request', { message: 'cursor: Not a cursor of this list' });
  }
}

/** A list answer from up to PAGE_FETCH rows. */
export function toPage(rows, positionOf) {
  const items = rows.slice(0, limits.pageSize);
  return { items, nextCursor: rows.length > items.length ? encodeCursor(positionOf(items.at(-1))) : null };
}
