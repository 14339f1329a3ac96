import { Histogram } from 'prom-client';

/** Logs and times each request. Paths and queries can hold tokens and search words, so only the pattern is kept. */
export function observeRequests({ log, metrics }) {
  const durations = new Histogram({
    name: 'inro_request_duration_seconds',
    help: 'Time to answer an API request.',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });
  return (req, res, next) => {
    const stopTimer = durations.startTimer();
    res.on('finish', () => {
      const labels = { method: req.method, route: req.route?.path ?? 'none', status: res.statusCode };
      log.info({ ...labels, ms: Math.round(stopTimer(labels) * 1000) }, 'request');
    });
    next();
  };
}
