import { SECOND } from '@inro/rules/limits.js';

const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 5 * SECOND;
export const QUIET_MS = 25 * SECOND;
export const ANSWER_MS = 10 * SECOND;

/** Doubles with each failure. The jitter keeps phones that lost one server from all returning at once. */
export const retryDelay = (failures, random) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS) * (0.5 + random() / 2);

/** Keeps one socket open from `start` to `stop`. `onDown(wasReady)` follows each loss and each failed attempt. */
export function createConnection({ openSocket, timers, random, onEvent, onDown }) {
  let socket = null;
  let isReady = false;
  let failures = 0;
  let timer;

  function after(ms, action) {
    timers.clearTimeout(timer);
    timer = timers.setTimeout(action, ms);
  }

  function send(event) {
    if (isReady) socket.send(JSON.stringify(event));
    return isReady;
  }

  // A network that vanishes closes nothing, and a phone's WebSocket cannot send the protocol's own ping.
  function probe() {
    send({ type: 'ping' });
    after(ANSWER_MS, reconnect);
  }

  function receive({ data }) {
    const event = JSON.parse(data);
    if (event.type === 'ready') isReady = true;
    after(QUIET_MS, probe);
    onEvent(event);
  }

  function start() {
    if (socket) return;
    socket = Object.assign(openSocket(), { onmessage: receive, onclose: reconnect });
    after(ANSWER_MS, reconnect);
  }

  function stop() {
    timers.clearTimeout(timer);
    if (socket) Object.assign(socket, { onmessage: null, onclose: null }).close();
    socket = null;
    isReady = false;
  }

  function reconnect() {
    if (!socket) return;
    const wasReady = isReady;
    stop();
    after(retryDelay(failures, random), start);
    failures += 1;
    onDown(wasReady);
  }

  /** Opening is not enough to forget the failures, or a server that fails each catch-up would get no rest. */
  function confirm() {
    if (isReady) failures = 0;
  }

  return { start, stop, reconnect, confirm, send };
}
