import { limits } from '@inro/rules/limits.js';
import { z } from 'zod';
import { decodeCursor, encodeCursor, toPage } from '../platform/paging.js';
import { found } from '../platform/problem.js';
import { selectBetween, selectChanges } from './messagesSql.js';
import { selectOwnRoom } from './roomsSql.js';
import { positionIn, toMessage } from './shapes.js';

const { pageSize } = limits;
const counter = z.int().min(0).max(1e9);
const placeSchema = z.union([z.strictObject({ before: counter }), z.strictObject({ after: counter })]);

function placeOf(room, { cursor, after, before = Infinity }) {
  if (cursor) return decodeCursor(cursor, placeSchema);
  return after ? { after: positionIn(room.id, after) } : { before: Math.min(before, room.lastPosition + 1) };
}

/**
 * A page of history: newest first, or oldest first from `after`. Positions have no gaps, so a page is a range.
 * The page holds at least the changes up to its `seq`.
 */
export async function listMessages({ db }, { user }, roomId, query) {
  const room = found(await selectOwnRoom(db, user.id, roomId));
  const { before, after } = placeOf(room, query);
  const isForward = after !== undefined;
  const [first, last] = isForward ? [after + 1, after + pageSize] : [before - pageSize, before - 1];
  const items = (await selectBetween(db, roomId, first, last)).map(toMessage);
  const next = isForward ? last < room.lastPosition && { after: last } : first > 1 && { before: first };
  return { items: isForward ? items : items.reverse(), nextCursor: next ? encodeCursor(next) : null, seq: room.seq };
}

export async function listChanges({ db }, { user }, roomId, { since, cursor }) {
  found(await selectOwnRoom(db, user.id, roomId));
  const rows = await selectChanges(db, roomId, decodeCursor(cursor, counter) ?? since);
  return toPage(rows.map(toMessage), (message) => message.seq);
}
