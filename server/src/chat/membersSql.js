import { prepared } from '../platform/database.js';
import { MEMBERSHIPS, UNREAD } from './roomsSql.js';

/** Newcomers can read the history, but it does not count as unread. */
export const insertMembers = (db, roomId, userIds) =>
  db.query(
    `INSERT INTO chat_members (room_id, user_id, read_position)
     SELECT id, unnest($2::text[]), last_position FROM chat_rooms WHERE id = $1 ON CONFLICT DO NOTHING`,
    [roomId, userIds],
  );

export const deleteMember = (db, roomId, userId) =>
  db.row('DELETE FROM chat_members WHERE room_id = $1 AND user_id = $2 RETURNING user_id', [roomId, userId]);

/** The members who have read as far as `position`. At 0, all of them. */
export async function selectMemberIds(db, roomId, position) {
  const text = 'SELECT array(SELECT user_id FROM chat_members WHERE room_id = $1 AND read_position >= $2) AS ids';
  return (await db.row(text, [roomId, position])).ids;
}

export const updateSettings = (db, roomId, userId, { muted, pinned, draft }) =>
  db.row(
    `UPDATE chat_members SET muted = coalesce($3, muted), pinned = coalesce($4, pinned), draft = coalesce($5, draft)
     WHERE room_id = $1 AND user_id = $2 RETURNING user_id`,
    [roomId, userId, muted, pinned, draft],
  );

const MARK_READ = prepared(
  `UPDATE chat_members SET read_position = greatest(read_position, least($3::bigint, last_position))
   FROM chat_rooms WHERE id = room_id AND room_id = $1 AND user_id = $2
   RETURNING read_position AS position,
     (SELECT sender_id = user_id FROM chat_messages WHERE room_id = id AND position = read_position) AS "isOwn"`,
);

/** Moves the read position forward to `position`, or to the end. `isOwn` tells who wrote the message there. */
export const updateReadPosition = (db, roomId, userId, position) => db.row(MARK_READ, [roomId, userId, position]);

const UNREAD_IN_ROOM = prepared(
  `SELECT user_id AS "userId", ${UNREAD} AS count, muted FROM ${MEMBERSHIPS} WHERE room.id = $1 AND user_id = ANY ($2)`,
);

export const selectUnreadInRoom = (db, roomId, userIds) => db.rows(UNREAD_IN_ROOM, [roomId, userIds]);

export const selectUnreadRooms = (db, userId) =>
  db.rows(
    `SELECT * FROM (
       SELECT id AS "roomId", ${UNREAD} AS count, muted FROM ${MEMBERSHIPS}
       WHERE user_id = $1 AND read_position < last_position
     ) counted WHERE count > 0`,
    [userId],
  );
