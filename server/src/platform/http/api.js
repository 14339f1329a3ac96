import { limits } from '@inro/rules/limits.js';
import compression from 'compression';
import express from 'express';
import { Problem } from '../problem.js';
import { endpoint } from './endpoint.js';
import { answerErrors } from './errors.js';
import { headersForAll, headersForBrowsers } from './headers.js';
import { observeRequests } from './observe.js';

/** The Express app for `routes`. Every one of them passes `admit(route, req)` first. */
export function createApi(services, routes, admit) {
  const { settings, log } = services;
  const app = express();
  app.disable('etag').disable('x-powered-by');
  app.set('trust proxy', settings.trustedProxies);
  app.use(observeRequests(services), headersForAll, compression({ threshold: 0 }));

  const readJson = express.json({ limit: limits.jsonBodyBytes });
  for (const route of routes) {
    const headers = route.access === 'public' ? headersForBrowsers : [];
    app[route.method.toLowerCase()](route.path, headers, endpoint(services, { readBody: readJson, ...route }, admit));
  }

  app.use(() => {
    throw new Problem('not_found');
  });
  app.use(answerErrors(log));
  return app;
}
