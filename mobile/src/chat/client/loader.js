import { applyEvent } from './state.js';

/**
 * Joins HTTP answers to the socket's events. An answer may be older than events that came while it was on its way, so
 * those are applied again on top of it. If the socket reconnected meanwhile, some may be missing: it is asked again.
 */
export function createLoader(store, onReplayed) {
  const recordings = new Set();

  async function load(fetch, apply) {
    const { epoch } = store.getState();
    const events = [];
    recordings.add(events);
    try {
      const answer = await fetch();
      if (epoch !== store.getState().epoch) return load(fetch, apply);
      store.setState((state) => events.reduce(applyEvent, apply(state, answer)));
      events.forEach(onReplayed);
      return answer;
    } finally {
      recordings.delete(events);
    }
  }

  return { load, record: (event) => recordings.forEach((events) => events.push(event)) };
}

/** Follows a list's cursors until it ends or `enough` items have come. */
export async function fetchPages(fetchPage, enough) {
  const items = [];
  let cursor;
  while (cursor !== null && items.length < enough) {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return { items, isComplete: cursor === null };
}
