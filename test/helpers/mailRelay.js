import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between Inro and one of the test's mail servers, and can make it seem `down` or `silent`. */
export async function startRelay(targetUrl) {
  const { protocol, port } = new URL(targetUrl);
  const sockets = new Set();
  let mode = 'up';
  let accepted = 0;

  const server = createServer((socket) => {
    accepted += 1;
    sockets.add(socket.on('error', () => {}).on('close', () => sockets.delete(socket)));
    if (mode === 'down') socket.destroy();
    if (mode !== 'up') return;
    const upstream = connect(port, '127.0.0.1').on('error', () => socket.destroy());
    socket
      .on('close', () => upstream.destroy())
      .pipe(upstream)
      .pipe(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `${protocol}//127.0.0.1:${server.address().port}`,
    cut,
    /** Leaves the open connections up, but passes nothing more on. */
    freeze: () => sockets.forEach((socket) => socket.unpipe()),
    openCount: () => sockets.size,
    acceptedCount: () => accepted,
    setMode(next) {
      mode = next;
      cut();
    },
    stop() {
      server.close();
      cut();
    },
  };
}
