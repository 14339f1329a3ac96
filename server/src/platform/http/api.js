import { limits } from '@inro/rules/limits.js';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { Problem } from '../problem.js';
import { endpoint } from './endpoint.js';
import { answerErrors } from './errors.js';
import { observeRequests } from './observe.js';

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
  app.use(observeRequests(services), helmet(), forbidCaching, compression({ threshold: 0 }));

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
