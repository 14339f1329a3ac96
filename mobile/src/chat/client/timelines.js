import { limits } from '@inro/rules/limits.js';
import { listChanges, listMessages } from '../../api/chat.js';
import { fetchPages } from './loader.js';
import { mergeIntoRun, updateQuotes } from './messages.js';
import { withChange, withEntry } from './state.js';

const MOST_CHANGES_CAUGHT_UP = 5 * limits.pageSize;
const MESSAGES_BEFORE_ANCHOR = 10;

/** Keeps a run of each open room's messages. */
export function createTimelines({ store, http, load }) {
  const timelineOf = (roomId) => store.getState().timelines[roomId];
  let runs = 0;

  /** Starts a new run around the message at position `anchor`, or at the latest. */
  const show = (roomId, anchor) =>
    load(
      () => listMessages(http, { roomId, before: anchor && anchor + limits.pageSize - MESSAGES_BEFORE_ANCHOR }),
      (state, { items, seq }) => {
        runs += 1;
        const timeline = { run: runs, anchor, messages: [...items].reverse(), seq, epoch: state.epoch };
        return withEntry(state, 'timelines', roomId, timeline);
      },
    );

  const extend = (roomId, place) =>
    load(
      () => listMessages(http, { roomId, ...place }),
      (state, { items }) =>
        withChange(state, 'timelines', roomId, ({ messages }) => ({ messages: mergeIntoRun(messages, items) })),
    );

  function withChanges(timeline, items, epoch) {
    const events = items.map((message) => ({ message }));
    const messages = events.reduce(updateQuotes, mergeIntoRun(timeline.messages, items));
    return { messages, epoch, seq: Math.max(timeline.seq, items.at(-1)?.seq ?? 0) };
  }

  /** Fetches what was sent, edited or deleted while the socket was down. Far behind, it starts again at the latest. */
  async function catchUp(roomId) {
    if (!timelineOf(roomId)) return;
    const since = timelineOf(roomId).seq;
    const { isComplete } = await load(
      () => fetchPages((cursor) => listChanges(http, { roomId, since, cursor }), MOST_CHANGES_CAUGHT_UP),
      (state, changes) =>
        withChange(
          state,
          'timelines',
          roomId,
          (held) => changes.isComplete && withChanges(held, changes.items, state.epoch),
        ),
    );
    if (!isComplete) await show(roomId);
  }

  return {
    show,
    catchUp,
    loadOlder: (roomId) => extend(roomId, { before: timelineOf(roomId).messages[0].position }),
    loadNewer: (roomId) => extend(roomId, { after: timelineOf(roomId).messages.at(-1)?.id }),
  };
}
