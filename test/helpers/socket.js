import { json } from 'node:stream/consumers';
import { WebSocket } from 'ws';

const GIVE_UP_MS = 30_000;

function takeFrom(list, matches) {
  const index = list.findIndex(matches);
  return index < 0 ? undefined : list.splice(index, 1)[0];
}

/**
 * The chat socket of a server, once it is `ready`. A refused upgrade rejects with `{status, body}`.
 * `next(type, matches?)` takes the oldest event of that type (or those types) not yet taken, `events` holds all,
 * and `closed` gives the closing code.
 */
export async function openSocket({ url }, { token }, query) {
  const ws = new WebSocket(`${url.replace(/^http/, 'ws')}/chat?${new URLSearchParams({ token, ...query })}`);
  const events = [];
  const untaken = [];
  const waiters = [];
  ws.on('message', (data) => {
    const event = JSON.parse(data);
    events.push(event);
    const waiter = takeFrom(waiters, ({ wants }) => wants(event));
    if (!waiter) return untaken.push(event);
    clearTimeout(waiter.timer);
    waiter.resolve(event);
  });
  const closed = new Promise((resolve) => ws.on('close', resolve));
  await new Promise((resolve, reject) => {
    ws.on('open', resolve).on('error', reject);
    ws.on('unexpected-response', async (_req, res) => {
      reject(Object.assign(new Error('Upgrade refused'), { status: res.statusCode, body: await json(res) }));
    });
  });

  function next(type, matches = () => true) {
    const wants = (event) => [type].flat().includes(event.type) && matches(event);
    return new Promise((resolve, reject) => {
      const arrived = takeFrom(untaken, wants);
      if (arrived) return resolve(arrived);
      const giveUp = () =>
        reject(new Error(`No such ${type} event. The last were ${JSON.stringify(events.slice(-3))}`));
      waiters.push({ wants, resolve, timer: setTimeout(giveUp, GIVE_UP_MS) });
    });
  }

  await next('ready');
  return { ws, events, closed, next, send: (event) => ws.send(JSON.stringify(event)), close: () => ws.terminate() };
}
