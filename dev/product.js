import express from 'express';
import { startLocalServer } from './localServer.js';
import { startPreviewServer } from './preview/server.js';
import { seedOnce } from './sample/seed.js';
import { systems } from './systems/index.js';

const PORTS_PER_SYSTEM = 10;

/** The server, every stand-in system, the sample companies and the preview, on the hundred ports from `port` up. */
export async function startProduct({ databaseUrl, port, metroUrl, ...overrides }) {
  const controls = express.Router();
  const started = [];
  for (const start of Object.values(systems)) {
    const firstPort = port + PORTS_PER_SYSTEM * (started.length + 1);
    started.push(await start({ firstPort, serverPort: port }));
  }
  const merged = (part) => Object.assign({}, ...started.map((system) => system[part]));

  const environment = { LOG_LEVEL: 'warn', ...merged('environment'), ...overrides.environment };
  const server = await startLocalServer({
    databaseUrl,
    port,
    environment,
    given: { ...merged('given'), ...overrides.given },
  });
  await seedOnce(server.services, started);
  started.forEach((system) => system.addControls?.(controls, server.services));
  const preview = await startPreviewServer({ port: port + 1, serverUrl: server.url, metroUrl, controls });

  return {
    server,
    previewUrl: preview.url,
    async stop() {
      preview.stop();
      await server.stop();
      await Promise.all(started.map((system) => system.stop?.()));
    },
  };
}
