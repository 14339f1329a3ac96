import { limits } from '@inro/rules/limits.js';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { Problem } from '../problem.js';
import { endpoint } from './endpoint.js';
import { answerErrors } from './errors.js';

// Paths and queries can hold tokens and search words, so only the route's pattern is logged.
const logRequests = (log) => (req, res, next) => {
  const startedAt = performance.now();
  res.on('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    log.info({ method: req.method, route: req.route?.path, status: res.statusCode, ms }, 'request');
  });
  next();
};

function forbidCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

/** The Express app for `routes`. Every one of them passes `admit(route, req)` first. */
export function createApi(services, routes, admit) {
  const { settings, log } = services;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', settings.trustedProxies);
  app.use(logRequests(log), helmet(), forbidCaching, compression({ threshold: 0 }));

  const readJson = express.json({ limit: limits.jsonBodyBytes });
  for (const route of routes) {
    app[route.method.toLowerCase()](route.path, endpoint(services, { readBody: readJson, ...route }, admit));
  }

  app.use(() => {
    throw new Problem('not_found');
  });
  app.use(answerErrors(log));
  return app;
}
