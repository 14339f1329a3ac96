import { id, instant } from '@inro/rules/fields.js';
import { DAY } from '@inro/rules/limits.js';
import { searchTerms } from '@inro/rules/search.js';
import { z } from 'zod';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';
import { found } from '../platform/problem.js';
import { gramsOfTerm } from './grams.js';
import { withTitles } from './rooms.js';
import { selectOwnRoom, selectRoomNames } from './roomsSql.js';
import { openMatches, selectNewestOf } from './searchSql.js';
import { toMessage } from './shapes.js';

const MOST_GRAMS = 24;
const RECENT_MS = 30 * DAY;
const FROM_THE_NEWEST = ['infinity', '', 0];

/**
 * Blocks of different rooms overlap in time, so it reads on until no further block can hold a newer match. The `recent`
 * ones go first, or a common word would have the whole archive sorted.
 */
async function findNewest(tx, criteria, recent) {
  let newest = [];
  const floor = () => newest[PAGE_FETCH - 1]?.createdAt ?? -Infinity;

  async function readPeriod(period) {
    const readOn = await openMatches(tx, criteria, period);
    for (;;) {
      const more = await readOn();
      newest = [...newest, ...more].sort((a, b) => b.createdAt - a.createdAt);
      newest = newest.filter(({ createdAt }) => createdAt >= floor());
      if (more.length < PAGE_FETCH || more.at(-1).blockNewestAt < floor()) return;
    }
  }

  await readPeriod([recent, 'infinity']);
  if (floor() < recent) await readPeriod(['-infinity', recent]);
  return selectNewestOf(tx, newest);
}

/** Messages that hold every word of `q`, newest first, each with its `roomTitle`. */
export async function searchMessages({ db, clock }, actor, { q, roomId, cursor }) {
  const userId = actor.user.id;
  if (roomId) found(await selectOwnRoom(db, userId, roomId));
  const terms = searchTerms(q);
  const grams = terms.flatMap(gramsOfTerm).slice(0, MOST_GRAMS);
  const before = decodeCursor(cursor, z.tuple([instant, id, z.int32()])) ?? FROM_THE_NEWEST;
  const criteria = { userId, roomId, terms, grams, before };
  const recent = new Date(clock.now() - RECENT_MS);
  const rows = terms.length > 0 ? await db.transaction((tx) => findNewest(tx, criteria, recent)) : [];

  const roomIds = rows.map((row) => row.roomId);
  const rooms = await withTitles(db, actor, await selectRoomNames(db, userId, roomIds));
  const titles = new Map(rooms.map((room) => [room.id, room.title]));
  const hits = rows.map((row) => ({ ...toMessage(row), roomTitle: titles.get(row.roomId) }));
  return toPage(hits, (hit) => [hit.createdAt, hit.roomId, hit.position]);
}
