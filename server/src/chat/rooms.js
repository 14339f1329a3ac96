import { excerptOf } from '@inro/rules/chat.js';
import { id, instant } from '@inro/rules/fields.js';
import { foldForSearch, searchTerms } from '@inro/rules/search.js';
import { z } from 'zod';
import { findUsers } from '../auth/index.js';
import { decodeCursor, toPage } from '../platform/paging.js';
import { found } from '../platform/problem.js';
import { updateSettings } from './membersSql.js';
import { selectRoomNames, selectRooms } from './roomsSql.js';
import { toMessage } from './shapes.js';
import { announceSettings } from './signals.js';

export const holdsAll = (terms, name) => terms.every((term) => foldForSearch(name).includes(term));

/** To each of its two people, a direct room has the other's name. */
export async function withTitles(db, { user, tenant }, rooms) {
  const otherOf = ({ pair }) => pair?.find((userId) => userId !== user.id);
  const others = await findUsers(db, tenant.id, rooms.map(otherOf).filter(Boolean));
  const names = new Map(others.map((other) => [other.id, other.displayName]));
  return rooms.map((room) => ({ ...room, title: room.title ?? names.get(otherOf(room)) }));
}

/** A ChatRoom. The `brief` form is all that a list needs: no member ids, and only an excerpt of the last message. */
function toRoom({ pair, tenantId, memberIds, lastMessage, ...room }, brief) {
  return {
    ...room,
    ...(!brief && { tenantId, memberIds }),
    kind: pair ? 'direct' : 'group',
    lastMessage: lastMessage && (brief ? excerptOf : toMessage)(lastMessage),
  };
}

async function findRooms(db, actor, { brief, ...criteria }) {
  const rows = await selectRooms(db, actor.user.id, { ...criteria, withMembers: !brief });
  return (await withTitles(db, actor, rows)).map((row) => toRoom(row, brief));
}

async function idsOfRoomsNamed(db, actor, terms) {
  const rooms = await withTitles(db, actor, await selectRoomNames(db, actor.user.id));
  return rooms.filter(({ title }) => holdsAll(terms, title)).map((room) => room.id);
}

export async function listRooms({ db }, actor, { q, filter, cursor, brief }) {
  const terms = searchTerms(q);
  const after = decodeCursor(cursor, z.tuple([z.boolean(), instant, id]));
  const ids = terms.length > 0 ? await idsOfRoomsNamed(db, actor, terms) : null;
  const rooms = await findRooms(db, actor, { ids, filter, after, brief });
  return toPage(rooms, (room) => [room.pinned, room.lastMessageAt, room.id]);
}

export const describeRoom = async ({ db }, actor, roomId, { brief } = {}) =>
  found((await findRooms(db, actor, { ids: [roomId], brief }))[0]);

export async function changeSettings(services, { user }, roomId, settings) {
  found(await updateSettings(services.db, roomId, user.id, settings));
  // A draft changes with every few keystrokes, and is read when its room opens.
  if ('muted' in settings || 'pinned' in settings) await announceSettings(services, user.id, roomId);
}
