import express from 'express';
import { createLifetime } from '../server/src/platform/process.js';
import { startLocalServer } from './localServer.js';
import { startPreviewServer } from './preview/server.js';
import { seedOnce } from './sample/seed.js';
import { systems } from './systems/index.js';

const PORTS_PER_SYSTEM = 10;

async function startParts({ databaseUrl, port, metroUrl, ...overrides }, onStop) {
  const controls = express.Router();
  const started = [];
  for (const start of Object.values(systems)) {
    const firstPort = port + PORTS_PER_SYSTEM * (started.length + 1);
    const system = await start({ firstPort, serverPort: port });
    if (system.stop) onStop(system.stop);
    started.push(system);
  }
  const merged = (part) => Object.assign({}, ...started.map((system) => system[part]));

  const environment = { LOG_LEVEL: 'warn', ...merged('environment'), ...overrides.environment };
  const server = await startLocalServer({
    databaseUrl,
    port,
    environment,
    given: { ...merged('given'), ...overrides.given },
  });
  onStop(server.stop);
  await seedOnce(server.services, started);
  started.forEach((system) => system.addControls?.(controls, server.services));
  const preview = await startPreviewServer({ port: port + 1, serverUrl: server.url, metroUrl, controls });
  onStop(preview.stop);
  return { server, previewUrl: preview.url };
}

/** The server, every stand-in system, the sample companies and the preview, on the hundred ports from `port` up. */
export async function startProduct(options) {
  const { onStop, stop } = createLifetime(console);
  try {
    return { ...(await startParts(options, onStop)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
