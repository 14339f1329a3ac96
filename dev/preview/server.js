import { once } from 'node:events';
import { Agent } from 'node:http';
import express from 'express';
import httpProxy from 'http-proxy';
import { projectPath } from '../expo.js';

export const BUILT_PREVIEW = projectPath('build/preview');

// The same site as the gateway's hosts, or Chromium would keep cookies from the frames that play web views.
const PREVIEW_HOST = 'app.inro.localhost';

/** One origin for the preview: the app (from Metro, or as last built), the server under /api and controls under /panel. */
export async function startPreviewServer({ port, serverUrl, metroUrl, controls = express.Router() }) {
  const url = `http://${PREVIEW_HOST}:${port}`;
  const proxy = httpProxy.createProxyServer({ agent: new Agent() }).on('error', (_error, _req, res) => res.destroy());
  const app = express();
  app.use('/api', (req, res) => proxy.web(req, res, { target: serverUrl }));
  app.use((req, res, next) => (req.hostname === PREVIEW_HOST ? next() : res.redirect(url + req.url)));
  app.use('/panel', express.json(), controls, (error, _req, res, _next) =>
    res.status(400).json({ message: error.message }),
  );
  app.get('/auth-return', (_req, res) => res.sendFile('authReturn.html', { root: projectPath('dev/preview') }));
  if (metroUrl) app.use((req, res) => proxy.web(req, res, { target: metroUrl }));
  else app.use(express.static(BUILT_PREVIEW), (_req, res) => res.sendFile('index.html', { root: BUILT_PREVIEW }));

  const server = app.listen(port, '127.0.0.1');
  server.on('upgrade', (req, socket, head) => {
    const target = req.url.startsWith('/api/') ? serverUrl : metroUrl;
    req.url = req.url.replace(/^\/api\//, '/');
    socket.on('error', () => socket.destroy());
    proxy.ws(req, socket, head, { target });
  });
  await once(server, 'listening');
  return { url, stop: () => server.close().closeAllConnections() };
}
