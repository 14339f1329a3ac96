import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { WebSocket } from 'ws';

const GIVE_UP_MS = 30_000;

/**
 * The chat socket of a server, once it is `ready`. A refused upgrade rejects with `{status, body}`.
 * `next(type, matches?)` takes the oldest such event not yet taken, `events` holds all, and `closed` gives the code.
 */
export async function openSocket({ url }, { token }) {
  const ws = new WebSocket(`${url.replace(/^http/, 'ws')}/chat?token=${token}`);
  const events = [];
  const taken = new Set();
  ws.setMaxListeners(0).on('message', (data) => events.push(JSON.parse(data)));
  const closed = new Promise((resolve) => ws.on('close', resolve));
  await new Promise((resolve, reject) => {
    ws.on('open', resolve).on('error', reject);
    ws.on('unexpected-response', async (_req, res) => {
      reject(Object.assign(new Error('Upgrade refused'), { status: res.statusCode, body: await json(res) }));
    });
  });

  async function next(type, matches = () => true) {
    const signal = AbortSignal.timeout(GIVE_UP_MS);
    for (;;) {
      const event = events.find((candidate) => candidate.type === type && !taken.has(candidate) && matches(candidate));
      if (event) {
        taken.add(event);
        return event;
      }
      await once(ws, 'message', { signal }).catch(() => {
        throw new Error(`No such ${type} event. The last were ${JSON.stringify(events.slice(-3))}`);
      });
    }
  }

  await next('ready');
  return { ws, events, closed, next, send: (event) => ws.send(JSON.stringify(event)), close: () => ws.terminate() };
}
