import { id } from '@inro/rules/fields.js';
import { limits } from '@inro/rules/limits.js';
import { searchTerms } from '@inro/rules/search.js';
import { recordAudit } from '../audit/index.js';
import { findUsers } from '../auth/index.js';
import { newId } from '../platform/ids.js';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';
import { found, Problem } from '../platform/problem.js';
import { ROOM_CHANGED } from './feeds.js';
import { deleteMember, insertMembers, selectMemberIds } from './membersSql.js';
import { selectMessage } from './messagesSql.js';
import { describeRoom, holdsAll } from './rooms.js';
import { advanceRevision, insertRoom, lockOwnRoom, selectOwnRoom, updateTitle } from './roomsSql.js';
import { positionIn } from './shapes.js';

async function checkColleagues(db, tenant, userIds) {
  const users = await findUsers(db, tenant.id, userIds);
  found(users.filter((user) => !user.disabled).length === new Set(userIds).size);
}

async function announceRevision({ bus }, tx, roomId) {
  const { seq, memberCount } = await advanceRevision(tx, roomId);
  if (memberCount > limits.roomMembers) {
    throw new Problem('limit_reached', { message: `A room has at most ${limits.roomMembers} members.` });
  }
  await bus.publish(tx, ROOM_CHANGED, { id: roomId, seq });
}

/** With a title, a new group. Without one, the direct room with one colleague, which may exist already. */
export async function createRoom(services, actor, { title, memberIds }) {
  const { db, clock } = services;
  const everyone = [...new Set([actor.user.id, ...memberIds])].sort();
  if (!title && everyone.length !== 2) throw new Problem('invalid_request', { message: 'title: A group needs one' });
  await checkColleagues(db, actor.tenant, everyone);
  const room = { id: newId(), tenantId: actor.tenant.id, createdAt: new Date(clock.now()) };
  const roomId = await db.transaction(async (tx) => {
    const stored = await insertRoom(tx, { ...room, ...(title ? { title } : { pair: everyone }) });
    if (stored.id !== room.id) return stored.id;
    await insertMembers(tx, room.id, everyone);
    await announceRevision(services, tx, room.id);
    return room.id;
  });
  return describeRoom(services, actor, roomId);
}

const changeGroup = (services, actor, roomId, change) =>
  services.db.transaction(async (tx) => {
    const { pair } = found(await lockOwnRoom(tx, actor.user.id, roomId));
    if (pair) throw new Problem('invalid_request', { message: 'A direct room keeps its name and its two people.' });
    await change(tx);
    await announceRevision(services, tx, roomId);
  });

export const renameRoom = (services, actor, roomId, { title }) =>
  changeGroup(services, actor, roomId, (tx) => updateTitle(tx, roomId, title));

export const addMembers = (services, actor, roomId, { memberIds }) =>
  changeGroup(services, actor, roomId, async (tx) => {
    await checkColleagues(tx, actor.tenant, memberIds);
    await insertMembers(tx, roomId, memberIds);
    await recordAudit(tx, actor, 'chat.members_added', { roomId, memberIds });
  });

export const removeMember = (services, actor, roomId, userId) =>
  changeGroup(services, actor, roomId, async (tx) => {
    found(await deleteMember(tx, roomId, userId));
    await recordAudit(tx, actor, 'chat.member_removed', { roomId, userId });
  });

/** A page of members by name, with their `total`. `readOf` keeps those who have read that message, its sender aside. */
export async function listMembers({ db }, { user, tenant }, roomId, { q, readOf, cursor }) {
  found(await selectOwnRoom(db, user.id, roomId));
  const message = readOf && found(await selectMessage(db, roomId, positionIn(roomId, readOf)));
  const users = await findUsers(db, tenant.id, await selectMemberIds(db, roomId, message?.position ?? 0));
  const terms = searchTerms(q);
  const keyOf = (member) => `${member.displayName}\n${member.id}`;
  const members = users
    .filter((member) => member.id !== message?.senderId && holdsAll(terms, member.displayName))
    .map((member) => ({ id: member.id, displayName: member.displayName, email: member.email }))
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  const after = decodeCursor(cursor, id) ?? '';
  const rest = members.filter((member) => keyOf(member) > after);
  return { ...toPage(rest.slice(0, PAGE_FETCH), keyOf), total: members.length };
}
