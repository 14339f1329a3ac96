import { createStore } from 'zustand/vanilla';
import { ApiError } from '../../api/errors.js';
import { createConnection } from './connection.js';
import { createLoader } from './loader.js';
import { createOutbox } from './outbox.js';
import { createReceipts } from './receipts.js';
import { createRooms } from './rooms.js';
import { applyEvent, initialState, pickKeys } from './state.js';
import { createTimelines } from './timelines.js';
import { createTyping } from './typing.js';

/**
 * One person's chat on one phone. The socket, time and randomness are inputs, and nothing here needs React.
 * `subscribe` hears every server event, and also `synced` once a connection has caught up and `down` when one fails.
 */
export function createChatClient({ userId, http, openSocket, timers, now, random }) {
  const store = createStore(() => initialState);
  const listeners = new Set();
  const emit = (event) => listeners.forEach((listener) => listener(event));
  const connection = createConnection({ openSocket, timers, random, onEvent, onDown });
  const { load, record } = createLoader(store, followUp);
  const rooms = createRooms({ store, http, load });
  const { catchUp, ...timelines } = createTimelines({ store, http, load });
  const outbox = createOutbox({ userId, store, connection, timers, now, random });
  const typing = createTyping({ store, connection, timers, now });
  let isEnabled = true;
  let isClosed = false;

  // Whatever could not be fetched, the next connection fetches. That may be here already.
  function reconnectIfFails(fetching) {
    const { epoch } = store.getState();
    fetching.catch(() => epoch === store.getState().epoch && connection.reconnect());
  }

  function followUp(event) {
    reconnectIfFails(rooms.followUp(event));
  }

  async function sync() {
    const { items, isComplete } = await rooms.reload();
    const isMemberOf = (roomId) => items.some(({ id }) => id === roomId) || rooms.loadRoom(roomId);
    const catchUpOn = async (roomId) => (await isMemberOf(roomId)) && catchUp(roomId);
    await Promise.all([...new Set(store.getState().openRoomIds)].map(catchUpOn));
    connection.confirm();
    emit({ type: 'synced', holdsAllRooms: isComplete });
  }

  const reactions = {
    ready() {
      store.setState(({ epoch, timelines: held, openRoomIds }) => ({
        connected: true,
        epoch: epoch + 1,
        timelines: pickKeys(held, (roomId) => openRoomIds.includes(roomId)),
      }));
      outbox.repeatAll();
      if (isEnabled) reconnectIfFails(sync());
      else connection.confirm();
    },
    message({ message }) {
      if (message.senderId === userId) outbox.acknowledge(message.clientId);
      typing.end(message.roomId, message.senderId);
    },
    done: ({ clientId }) => outbox.settle(clientId),
    error: ({ clientId, code }) => outbox.settle(clientId, code),
    typing: typing.begin,
  };

  function onEvent(event) {
    record(event);
    store.setState((state) => applyEvent(state, event));
    reactions[event.type]?.(event);
    followUp(event);
    emit(event);
  }

  function onDown(wasReady) {
    store.setState({ connected: false });
    emit({ type: 'down', wasReady });
  }

  /** Connects afresh. With chat switched off, the socket is there for the policy's sake, and no chat is held. */
  function start({ enabled = true } = {}) {
    if (isClosed) return;
    isEnabled = enabled;
    connection.stop();
    store.setState(({ epoch }) => ({ ...(!enabled && initialState), epoch, connected: false }));
    connection.start();
  }

  /** A lost network often kills a socket without closing it. One that has opened since then is sound, and is kept. */
  function setOnline(online) {
    if (!online) connection.reconnect();
    else if (!isClosed) connection.start();
  }

  /** Loads a room and its messages: around `position`, or else the first unread one. Gives the room as it was found. */
  async function enterRoom(roomId, position) {
    const room = await rooms.loadRoom(roomId);
    if (!room) throw new ApiError({ code: 'not_found' });
    await timelines.show(roomId, position ?? (room.unread > 0 ? room.readPosition + 1 : undefined));
    return room;
  }

  /** Keeps a room's timeline whole and caught up, until the function that it gives is called. */
  function keepOpen(roomId) {
    store.setState(({ openRoomIds }) => ({ openRoomIds: [...openRoomIds, roomId] }));
    return () =>
      store.setState(({ openRoomIds: ids }) => ({ openRoomIds: ids.filter((_, at) => at !== ids.indexOf(roomId)) }));
  }

  return {
    store,
    start,
    setOnline,
    close() {
      isClosed = true;
      connection.stop();
      outbox.cancelAll();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    loadRooms: rooms.loadRooms,
    changeSettings: rooms.changeSettings,
    enterRoom,
    keepOpen,
    ...timelines,
    send: outbox.send,
    retry: outbox.retry,
    discard: outbox.discard,
    edit: (messageId, body) => outbox.ask({ type: 'edit', messageId, body }),
    delete: (messageId) => outbox.ask({ type: 'delete', messageId }),
    react: (messageId, reaction, on) => outbox.ask({ type: 'react', messageId, reaction, on }),
    markRead: createReceipts({ connection, timers }),
    announceTyping: typing.announce,
  };
}
