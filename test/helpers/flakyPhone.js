import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { createHttp } from '../../mobile/src/api/client.js';
import { ANSWER_MS, QUIET_MS } from '../../mobile/src/chat/client/connection.js';
import { createChatClient } from '../../mobile/src/chat/client/index.js';
import { GIVE_UP_MS } from '../../mobile/src/chat/client/outbox.js';

const LONGEST_LAG_MS = 15;
const LONGEST_PAUSE_MS = 60;
const TIME_LIMITS = [ANSWER_MS, QUIET_MS, GIVE_UP_MS];
const ignore = () => {};

/**
 * The app's own chat client on a bad network. Each socket and request goes to a random one of `servers`, and answers
 * come late. `deafen()` loses all that the server sends until the next `drop()` or `recover()`.
 */
export function startFlakyPhone(person, servers, random) {
  let ws;
  const clients = servers.map(({ url }) =>
    createHttp({ serverUrl: url, readToken: () => person.token, onRefusal: ignore }),
  );

  async function get(...request) {
    const answer = await random.pick(clients).get(...request);
    await sleep(random.below(LONGEST_LAG_MS));
    return answer;
  }

  function openSocket() {
    ws = new WebSocket(`${random.pick(servers).url.replace('http', 'ws')}/chat?token=${person.token}`);
    return ws.on('error', ignore);
  }

  const client = createChatClient({
    userId: person.id,
    http: { get },
    openSocket,
    // Pauses are cut short. Time limits stay, since the machine may be slow.
    timers: {
      setTimeout: (action, ms) =>
        setTimeout(action, TIME_LIMITS.includes(ms) ? ms : Math.min(ms, LONGEST_PAUSE_MS)).unref(),
      clearTimeout,
    },
    now: Date.now,
    random: random.next,
  });
  client.start();

  return {
    person,
    client,
    state: client.store.getState,
    deafen: () => (ws.onmessage = null),
    drop: () => ws.terminate(),
    recover: () => ws.onmessage || ws.terminate(),
  };
}
