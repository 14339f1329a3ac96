import { SECOND } from '@inro/rules/limits.js';
import { ApiError } from '../../api/errors.js';

export const GIVE_UP_MS = 30 * SECOND;

/**
 * What has been asked of the server and not answered. Each request has a `clientId` and is safe to repeat, so all go
 * out again on a new connection. Messages also stand in `state.outbox`, with a `failure` code once they have failed.
 */
export function createOutbox({ userId, store, connection, timers, now, random }) {
  const requests = new Map();
  const randomPart = () => Math.floor(random() * 36 ** 6).toString(36);
  const newClientId = () => randomPart() + randomPart();
  const update = (change) => store.setState(({ outbox }) => ({ outbox: change(outbox) }));
  const discard = (clientId) => update((outbox) => outbox.filter((entry) => entry.clientId !== clientId));

  function settle(clientId, code) {
    const request = requests.get(clientId);
    if (!request) return;
    requests.delete(clientId);
    timers.clearTimeout(request.timer);
    if (code) request.reject(new ApiError({ code }));
    else request.resolve();
  }

  const ask = ({ clientId = newClientId(), ...fields }) =>
    new Promise((resolve, reject) => {
      const event = { ...fields, clientId };
      const timer = timers.setTimeout(() => settle(clientId, 'unreachable'), GIVE_UP_MS);
      requests.set(clientId, { event, resolve, reject, timer });
      connection.send(event);
    });

  function transmit({ clientId, roomId, body, kind, file, replyTo }) {
    const mark = (failure) =>
      update((outbox) => outbox.map((entry) => (entry.clientId === clientId ? { ...entry, failure } : entry)));
    mark(null);
    ask({ type: 'send', clientId, roomId, body, kind, fileRef: file?.id, replyTo }).catch(({ code }) => mark(code));
  }

  /** `message` is `{roomId, body, kind?, file?, replyTo?, quote?}`. */
  function send(message) {
    const entry = { ...message, senderId: userId, clientId: newClientId(), createdAt: new Date(now()).toISOString() };
    update((outbox) => [...outbox, entry]);
    transmit(entry);
  }

  function acknowledge(clientId) {
    settle(clientId);
    discard(clientId);
  }

  return {
    send,
    retry: transmit,
    discard,
    ask,
    settle,
    acknowledge,
    repeatAll: () => requests.forEach(({ event }) => connection.send(event)),
    cancelAll: () => [...requests.keys()].forEach((clientId) => settle(clientId, 'unreachable')),
  };
}
