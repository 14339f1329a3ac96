import { changeRoomSettings, fetchRoom, fetchUnreadRooms, listRooms } from '../../api/chat.js';
import { fetchPages } from './loader.js';
import { pickKeys, withChange, withoutRoom, withRooms } from './state.js';

function nullIfNotFound(error) {
  if (error.code === 'not_found') return null;
  throw error;
}

const withUnread = (state, counts) => ({
  ...state,
  unread: Object.fromEntries(counts.map(({ roomId, ...unread }) => [roomId, unread])),
});

const countOf = ({ id, unread, muted }) => ({ roomId: id, count: unread, muted });

/** Keeps the rooms and their unread counts. */
export function createRooms({ store, http, load }) {
  const refreshing = new Set();

  /** Gives the room, or null if one is not in it. */
  const loadRoom = (roomId) =>
    load(
      () => fetchRoom(http, roomId).catch(nullIfNotFound),
      (state, room) => (room ? withRooms(state, [room]) : withoutRoom(state, roomId)),
    );

  /** Fetches a room that an event says has changed, or that is not held yet. */
  async function followUp(event) {
    if (event.type === 'room') return loadRoom(event.roomId);
    const roomId = event.type === 'message' && event.message.roomId;
    if (!roomId || store.getState().rooms[roomId] || refreshing.has(roomId)) return;
    refreshing.add(roomId);
    await loadRoom(roomId).finally(() => refreshing.delete(roomId));
  }

  const loadRooms = (query) =>
    load(
      () => listRooms(http, query),
      (state, { items }) => withRooms(state, items),
    );

  const reloadRooms = () =>
    load(
      () => fetchPages((cursor) => listRooms(http, { cursor }), Object.keys(store.getState().rooms).length),
      (state, { items, isComplete }) => {
        const rooms = pickKeys(state.rooms, (roomId) => state.openRoomIds.includes(roomId));
        const listed = withRooms({ ...state, rooms }, items);
        return isComplete ? withUnread(listed, items.map(countOf)) : listed;
      },
    );

  /** After a fault every phone does this at once, so the counts are fetched only if the list did not give them all. */
  async function reload() {
    const list = await reloadRooms();
    if (!list.isComplete) await load(() => fetchUnreadRooms(http), withUnread);
    return list;
  }

  async function changeSettings(roomId, settings) {
    await changeRoomSettings(http, { roomId, ...settings });
    store.setState((state) => withChange(state, 'rooms', roomId, () => settings));
  }

  return { loadRoom, loadRooms, followUp, changeSettings, reload };
}
