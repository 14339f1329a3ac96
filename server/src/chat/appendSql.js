import { SECOND } from '@inro/rules/limits.js';
import { prepared } from '../platform/database.js';

// Every send of this process waits behind these, so a connection that has died silently must not hold them for long.
const timeLimited = (text) => ({ ...prepared(text), query_timeout: 20 * SECOND });

const APPEND_BATCH = timeLimited('SELECT * FROM append_chat_messages($1, $2, $3, $4, $5)');

// Its checks may come before the room's lock: while `seq` and `revision` stand still, nothing that they read changes.
const APPEND_IF_NEXT = timeLimited(
  `WITH room AS (
     UPDATE chat_rooms SET last_position = last_position + 1, seq = seq + 1, last_message_at = greatest(last_message_at, $12)
     WHERE id = $1 AND seq = $2 AND revision = $3 AND coalesce($11, 0) <= last_position
       AND EXISTS (SELECT FROM chat_members WHERE room_id = $1 AND user_id = $4)
       AND NOT EXISTS (
         SELECT FROM chat_messages WHERE client_id IS NOT NULL AND room_id || sender_id || client_id = $1 || $4 || $6
       )
     RETURNING last_position, seq
   ), sender AS (
     UPDATE chat_members SET read_position = last_position FROM room WHERE room_id = $1 AND user_id = $4
   )
   INSERT INTO chat_messages (room_id, position, created_seq, seq, sender_id, sender_name, client_id, kind, body,
     search_text, file, reply_to, created_at)
   SELECT $1, last_position, seq, seq, $4, $5, $6, $7, $8, $9, $10, $11, $12 FROM room
   RETURNING 0 AS place, position, seq, $3 AS revision, pg_notify($13, $14)`,
);

function appendIfNext(db, draft, { id, seq, revision }, ending) {
  const { senderId, senderName, clientId, kind, body, searchText, file, replyTo } = draft;
  const message = [senderId, senderName, clientId, kind, body, searchText, file, replyTo];
  return db.row(APPEND_IF_NEXT, [id, seq, revision, ...message, ...ending]);
}

/**
 * Stores what it can of `drafts`, and gives the `{place, position, seq, revision}` of those. On a calm server nearly
 * every message comes alone, to a room that is as `knownRooms` has it. That takes a cheaper statement.
 */
export async function appendMessages(db, drafts, { knownRooms, sentAt, notice: { channel, origin, topic } }) {
  const roomIds = [...new Set(drafts.map(({ roomId }) => roomId))];
  const ending = [sentAt, channel, JSON.stringify({ origin, topic, payload: roomIds })];
  const known = drafts.length === 1 && knownRooms?.get(roomIds[0]);
  const alone = known && (await appendIfNext(db, drafts[0], known, ending));
  return alone ? [alone] : db.rows(APPEND_BATCH, [roomIds, JSON.stringify(drafts), ...ending]);
}
