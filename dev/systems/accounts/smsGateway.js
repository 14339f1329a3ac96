import { once } from 'node:events';
import express from 'express';

/** An HTTP gateway that keeps each `{to, text}` in `received`, and calls `onMessage` with it. */
export async function startSmsGateway({ port, onMessage }) {
  const received = [];
  const server = express()
    .post('/messages', express.json(), (req, res) => {
      onMessage?.(req.body, req);
      received.push(req.body);
      res.sendStatus(202);
    })
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${port}/messages`, received, stop: () => server.close().closeAllConnections() };
}
