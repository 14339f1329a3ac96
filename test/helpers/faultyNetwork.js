import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** A relay to a test's own server that can delay or lose answers. `requests` lists what went through it. */
export async function startFaultyNetwork(serverUrl) {
  const network = { requests: [], down: false };
  const traps = new Map();

  const relay = createServer(async (req, res) => {
    if (network.down) return res.destroy();
    const name = `${req.method} ${req.url}`;
    const trap = traps.get(name);
    traps.delete(name);
    try {
      const body = await buffer(req);
      network.requests.push({ name, body: String(body) });
      const headers = Object.entries(req.headers).filter(([key]) => ['authorization', 'content-type'].includes(key));
      const answer = await fetch(serverUrl + req.url, { method: req.method, headers, body: body.length ? body : null });
      const content = await answer.text();
      const deliver = () => res.writeHead(answer.status, { 'Content-Type': 'application/json' }).end(content);
      if (trap) trap({ deliver, lose: () => res.destroy() });
      else deliver();
    } catch {
      res.destroy();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(network, {
    url: `http://127.0.0.1:${relay.address().port}`,
    /** Gives `{deliver, lose}` once the server has answered the next such request. */
    holdAnswer: (name) => new Promise((resolve) => traps.set(name, resolve)),
    count: (name) => network.requests.filter((request) => request.name === name).length,
    stop: () => relay.close().closeAllConnections(),
  });
}
