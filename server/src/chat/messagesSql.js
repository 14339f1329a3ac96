import { EXCERPT_WIDTH } from '@inro/rules/chat.js';
import { prepared } from '../platform/database.js';
import { PAGE_FETCH } from '../platform/paging.js';

/** The columns of `chat_messages message`. A quote is read afresh, so it follows edits and deletes. */
export const MESSAGE = `message.room_id AS "roomId", message.position, message.created_seq AS "createdSeq", message.seq,
  message.sender_id AS "senderId", message.sender_name AS "senderName", message.client_id AS "clientId",
  message.kind, message.body, message.file, message.reply_to AS "replyTo", message.reactions,
  message.created_at AS "createdAt", message.edited_at AS "editedAt", message.deleted,
  (SELECT json_build_object('position', position, 'senderId', sender_id, 'senderName', sender_name, 'kind', kind,
      'body', left(body, ${EXCERPT_WIDTH + 1}), 'deleted', deleted, 'seq', seq)
    FROM chat_messages WHERE room_id = message.room_id AND position = message.reply_to) AS quote`;

const IN_ROOM = `SELECT ${MESSAGE} FROM chat_messages message WHERE room_id = $1`;
const BETWEEN = prepared(`${IN_ROOM} AND position BETWEEN $2 AND $3 ORDER BY position`);

export const selectBetween = (db, roomId, first, last) => db.rows(BETWEEN, [roomId, first, last]);

export const selectMessage = (db, roomId, position) => db.row(BETWEEN, [roomId, position, position]);

export const selectChanges = (db, roomId, since) =>
  db.rows(`${IN_ROOM} AND seq > $2::bigint ORDER BY seq LIMIT ${PAGE_FETCH}`, [roomId, since]);

export const selectRepeated = (db, { roomId, senderId, clientId }) =>
  db.row(
    `SELECT ${MESSAGE} FROM chat_messages message
     WHERE client_id IS NOT NULL AND room_id || sender_id || client_id = $1::text || $2::text || $3::text
       AND EXISTS (SELECT FROM chat_members WHERE room_id = $1 AND user_id = $2)`,
    [roomId, senderId, clientId],
  );

/** Saves a changed message under its room's next seq. */
export const updateMessage = (db, row, searchText) =>
  db.query(
    `WITH room AS (UPDATE chat_rooms SET seq = seq + 1 WHERE id = $1 RETURNING seq)
     UPDATE chat_messages SET seq = room.seq, body = $3, search_text = $4, file = $5, reply_to = $6, reactions = $7,
       edited_at = $8, deleted = $9
     FROM room WHERE room_id = $1 AND position = $2`,
    [row.roomId, row.position, row.body, searchText, row.file, row.replyTo, row.reactions, row.editedAt, row.deleted],
  );

const NEWS = prepared(
  `SELECT room.id, room.seq, room.revision,
     CASE WHEN room.revision <> known.revision THEN array(SELECT user_id FROM chat_members WHERE room_id = room.id)
       END AS "memberIds",
     (SELECT coalesce(json_agg(changed), '[]') FROM (
       SELECT ${MESSAGE} FROM chat_messages message WHERE room_id = room.id AND seq > known.seq AND seq <= room.seq
     ) changed) AS changes
   FROM json_to_recordset($1) AS known (id text, seq integer, revision integer),
     LATERAL (SELECT * FROM chat_rooms WHERE id = known.id LIMIT 1) room`,
);

/** For each `{id, seq, revision}`, from one snapshot: the messages changed since, and the members if they changed. */
export const selectNews = (db, rooms) => db.rows(NEWS, [JSON.stringify(rooms, ['id', 'seq', 'revision'])]);

export const isAttachedFor = (db, userId, fileId) =>
  db.row(
    `SELECT FROM chat_messages JOIN chat_members USING (room_id)
     WHERE file IS NOT NULL AND file ->> 'id' = $2 AND user_id = $1`,
    [userId, fileId],
  );
