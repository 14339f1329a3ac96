import { prepared } from '../platform/database.js';
import { PAGE_FETCH } from '../platform/paging.js';
import { MESSAGE } from './messagesSql.js';

export const MEMBERSHIPS = 'chat_members member JOIN chat_rooms room ON room.id = member.room_id';

// Sending marks a room as read, so every message past the read position is someone else's.
export const UNREAD = `(room.last_position - member.read_position - (
  SELECT count(*)::integer FROM chat_messages WHERE deleted AND room_id = room.id AND position > member.read_position))`;

const ROOMS_PAGE = prepared(
  `SELECT room.id, tenant_id AS "tenantId", title, pair, member_count AS "memberCount", muted, pinned, draft,
       last_position AS "lastPosition", read_position AS "readPosition", last_message_at AS "lastMessageAt",
       ${UNREAD} AS unread,
       coalesce((SELECT read_position FROM chat_members WHERE room_id = room.id ORDER BY 1 DESC OFFSET 1 LIMIT 1), 0)
         AS "seenPosition",
       CASE WHEN $7 THEN array(SELECT user_id FROM chat_members WHERE room_id = room.id) END AS "memberIds",
       (SELECT to_json(latest) FROM (
         SELECT ${MESSAGE} FROM chat_messages message WHERE room_id = room.id AND position = last_position
       ) latest) AS "lastMessage"
     FROM ${MEMBERSHIPS} WHERE user_id = $1 AND room.id = ANY (array(
       SELECT room.id FROM ${MEMBERSHIPS}
       WHERE user_id = $1 AND ($2::text[] IS NULL OR room.id = ANY ($2))
         AND CASE $3 WHEN 'unread' THEN ${UNREAD} > 0 WHEN 'all' THEN true ELSE (pair IS NULL) = ($3 = 'group') END
         AND ($4::boolean IS NULL OR (pinned, last_message_at, room.id) < ($4, $5, $6))
       ORDER BY pinned DESC, last_message_at DESC, room.id DESC LIMIT ${PAGE_FETCH}
     ))
     ORDER BY pinned DESC, last_message_at DESC, room.id DESC`,
);

/** A page of a person's rooms: pinned first, then the most recent. `ids` narrows it unless null. */
export const selectRooms = (db, userId, { ids, filter = 'all', after = [], withMembers }) =>
  db.rows(ROOMS_PAGE, [userId, ids, filter, after[0], after[1], after[2], withMembers]);

export const selectRoomNames = (db, userId, ids = null) =>
  db.rows(`SELECT id, title, pair FROM ${MEMBERSHIPS} WHERE user_id = $1 AND ($2::text[] IS NULL OR id = ANY ($2))`, [
    userId,
    ids,
  ]);

const OWN_ROOMS = `SELECT id, pair, seq, revision, last_position AS "lastPosition" FROM ${MEMBERSHIPS} WHERE user_id = $1`;
const ALL_OWN_ROOMS = prepared(OWN_ROOMS);
const OWN_ROOM = prepared(`${OWN_ROOMS} AND id = $2`);

export const selectOwnRooms = (db, userId) => db.rows(ALL_OWN_ROOMS, [userId]);

export const selectOwnRoom = (db, userId, roomId) => db.row(OWN_ROOM, [userId, roomId]);

/** Changes to one room take turns. Membership is read after the wait, so it is current. */
export async function lockOwnRoom(tx, userId, roomId) {
  await tx.query('SELECT FROM chat_rooms WHERE id = $1 FOR NO KEY UPDATE', [roomId]);
  return selectOwnRoom(tx, userId, roomId);
}

/** Gives the id of the new room, or of the one that this pair already has. */
export const insertRoom = (db, { id, tenantId, title, pair, createdAt }) =>
  db.row(
    `INSERT INTO chat_rooms (id, tenant_id, title, pair, last_message_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (pair) DO UPDATE SET title = NULL RETURNING id`,
    [id, tenantId, title, pair, createdAt],
  );

export const updateTitle = (db, roomId, title) =>
  db.query('UPDATE chat_rooms SET title = $2 WHERE id = $1', [roomId, title]);

export const advanceRevision = (db, roomId) =>
  db.row(
    `UPDATE chat_rooms SET revision = revision + 1, member_count = (SELECT count(*) FROM chat_members WHERE room_id = $1)
     WHERE id = $1 RETURNING seq, member_count AS "memberCount"`,
    [roomId],
  );
