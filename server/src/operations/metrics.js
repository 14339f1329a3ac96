import { once } from 'node:events';
import express from 'express';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import { countWaitingJobs } from '../platform/jobs.js';

const gaugesOf = ({ db, bus }) => ({
  inro_database_connections: ['Connections in the pool.', () => db.pool.totalCount],
  inro_database_waiting_queries: ['Queries waiting for a connection.', () => db.pool.waitingCount],
  inro_bus_listening: ['1 while this process hears of changes.', () => Number(bus.isListening())],
  // The other figures matter most just when the database is down.
  inro_waiting_jobs: ['Jobs that are due and not started.', () => countWaitingJobs(db).catch(() => NaN)],
});

/** Prometheus metrics, on a port of their own so that the public one never serves them. */
export async function serveMetrics(services) {
  const { settings, metrics } = services;
  if (!settings.metricsPort) return;

  collectDefaultMetrics({ register: metrics });
  for (const [name, [help, read]] of Object.entries(gaugesOf(services))) {
    const gauge = new Gauge({ name, help, registers: [metrics], collect: async () => gauge.set(await read()) });
  }
  const server = express()
    .get('/metrics', async (_req, res) => res.type(metrics.contentType).send(await metrics.metrics()))
    .listen(settings.metricsPort, settings.metricsHost);
  await once(server, 'listening');
  services.onStop(() => server.close().closeAllConnections());
}
