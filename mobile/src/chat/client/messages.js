import { excerptOf } from '@inro/rules/chat.js';

/** What is left of a message, or of its excerpt, after a `deleted` event. */
function tombstoneOf({ file, replyTo, quote, reactions, ...message }, { seq }) {
  return { ...message, seq, deleted: true, body: '', fileRef: null, editedAt: null };
}

/** A message or an excerpt as it is after an event, or null if the event is not about it or is old news. */
export function afterEvent(held, event) {
  const { position, seq } = event.message ?? event;
  if (held?.position !== position || held.seq >= seq) return null;
  return event.message ?? tombstoneOf(held, event);
}

/**
 * Adds to a run of messages whose positions have no gaps. Of two copies, the higher `seq` wins, so the order of
 * arrival does not matter. What would leave a gap is dropped, to be fetched when the reader gets there.
 */
export function mergeIntoRun(run, incoming) {
  const byPosition = new Map(run.map((message) => [message.position, message]));
  for (const message of incoming) {
    if (message.seq > (byPosition.get(message.position)?.seq ?? 0)) byPosition.set(message.position, message);
  }
  let position = run[0]?.position ?? 1;
  while (byPosition.has(position - 1)) position -= 1;
  const merged = [];
  for (; byPosition.has(position); position += 1) merged.push(byPosition.get(position));
  return merged;
}

export function updateQuotes(run, event) {
  return run.map((message) => {
    const quoted = afterEvent(message.quote, event);
    return quoted ? { ...message, quote: excerptOf(quoted) } : message;
  });
}

/** A run after a `message`, `edited` or `deleted` event. */
export function applyToRun(run, event) {
  const changed = event.message
    ? mergeIntoRun(run, [event.message])
    : run.map((held) => afterEvent(held, event) ?? held);
  return updateQuotes(changed, event);
}
