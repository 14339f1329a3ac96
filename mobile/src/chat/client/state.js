import { excerptOf } from '@inro/rules/chat.js';
import { limits } from '@inro/rules/limits.js';
import { afterEvent, applyToRun } from './messages.js';

/**
 * `rooms`, `unread`, `typing` and `timelines` are keyed by room id. A timeline is a run of `messages` that has every
 * change up to its `seq`. `epoch` counts connections: a timeline from an earlier one may have missed changes.
 */
export const initialState = {
  connected: false,
  epoch: 0,
  rooms: {},
  unread: {},
  timelines: {},
  typing: {},
  openRoomIds: [],
  outbox: [],
};

export const withEntry = (state, part, key, value) => ({ ...state, [part]: { ...state[part], [key]: value } });

export const withChange = (state, part, key, change) =>
  state[part][key] ? withEntry(state, part, key, { ...state[part][key], ...change(state[part][key]) }) : state;

export const pickKeys = (entries, keeps) => Object.fromEntries(Object.entries(entries).filter(([key]) => keeps(key)));

export const withRooms = (state, rooms) => ({
  ...state,
  rooms: { ...state.rooms, ...Object.fromEntries(rooms.map((room) => [room.id, room])) },
});

export function withoutRoom(state, roomId) {
  const others = (entries) => pickKeys(entries, (id) => id !== roomId);
  const outbox = state.outbox.filter((entry) => entry.roomId !== roomId);
  return {
    ...state,
    rooms: others(state.rooms),
    unread: others(state.unread),
    timelines: others(state.timelines),
    outbox,
  };
}

function previewAfter(room, event) {
  const { message } = event;
  if (message?.position > room.lastPosition) {
    const lastMessageAt = message.createdAt > room.lastMessageAt ? message.createdAt : room.lastMessageAt;
    return { lastPosition: message.position, lastMessageAt, lastMessage: excerptOf(message) };
  }
  const changed = afterEvent(room.lastMessage, event);
  return changed && { lastMessage: excerptOf(changed) };
}

function applyChange(state, event) {
  const { roomId } = event.message ?? event;
  const previewed = withChange(state, 'rooms', roomId, (room) => previewAfter(room, event));
  return withChange(previewed, 'timelines', roomId, (timeline) => {
    const messages = applyToRun(timeline.messages, event);
    // A repeated acknowledgement comes outside the room's order.
    const isInStep = timeline.epoch === state.epoch && !event.repeated;
    return {
      messages: state.openRoomIds.includes(roomId) ? messages : messages.slice(-limits.pageSize),
      seq: isInStep ? Math.max(timeline.seq, event.seq) : timeline.seq,
    };
  });
}

const REDUCERS = {
  message: applyChange,
  edited: applyChange,
  deleted: applyChange,
  unread: (state, { roomId, count, muted = false }) => withEntry(state, 'unread', roomId, { count, muted }),
  seen: (state, { roomId, position }) =>
    withChange(state, 'rooms', roomId, (room) => ({ seenPosition: Math.max(room.seenPosition, position) })),
};

/** The state after a server event. Applying a series of events a second time changes nothing. */
export const applyEvent = (state, event) => REDUCERS[event.type]?.(state, event) ?? state;

export const totalUnread = ({ unread }) =>
  Object.values(unread).reduce((sum, { count, muted }) => sum + (muted ? 0 : count), 0);

const sortKeyOf = (room) => `${Number(room.pinned)} ${room.lastMessageAt} ${room.id}`;

/** The server's order: pinned rooms first, then the most recent. */
export const inListOrder = (rooms) => [...rooms].sort((a, b) => (sortKeyOf(a) < sortKeyOf(b) ? 1 : -1));
