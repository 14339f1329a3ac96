import { passwordAccountSchema } from '@inro/rules/connectors.js';
import express from 'express';
import { Problem, validate } from '../platform/problem.js';
import { AccountRejected } from './accounts.js';
import { sendConnectPage } from './connectPage.js';
import { openLink, submitConsent, submitPassword } from './links.js';
import { consentUrl } from './oauth.js';

function faultOf(error, { connector }) {
  if (error instanceof AccountRejected) return connector.oauth ? 'noConsent' : 'wrongPassword';
  if (error instanceof Problem) return error.code;
  throw error;
}

async function consentViewOf(services, link) {
  const { actor, connector, secret, state } = link;
  if (!connector.oauth) return {};
  try {
    return { consentUrl: await consentUrl(services, actor, connector, { state: secret, verifier: state.verifier }) };
  } catch (error) {
    return { fault: faultOf(error, link) };
  }
}

/** Follows `submit(link)` back to the app. Without one, or when it fails, shows the page. */
async function serveLink({ services, req, res }, secret, submit) {
  const link = await openLink(services, secret).catch((error) => {
    if (!(error instanceof Problem)) throw error;
  });
  if (!link) return sendConnectPage(req, res);
  const view = { link, username: req.body?.username };
  try {
    if (submit) return res.redirect(303, await submit(link));
  } catch (error) {
    view.fault = faultOf(error, link);
  }
  sendConnectPage(req, res, { ...view, ...(await consentViewOf(services, link)) });
}

function receiveConsent(request) {
  const { services, params, req } = request;
  const { search, searchParams } = new URL(req.url, services.settings.publicUrl);
  return serveLink(request, searchParams.get('state') ?? '', (link) => {
    const isItsOwnCallback = link.actor.tenant.code === params.tenantCode && link.connector.id === params.id;
    if (!isItsOwnCallback) throw new Problem('not_found');
    return submitConsent(services, link, search);
  });
}

/** Opened in the phone's auth browser, which has no token: the link's secret stands for the session. */
export const pageRoutes = [
  {
    method: 'GET',
    path: '/connect/:secret',
    access: 'public',
    handle: (request) => serveLink(request, request.params.secret),
  },
  {
    method: 'POST',
    path: '/connect/:secret',
    access: 'public',
    readBody: express.urlencoded(),
    handle: (request) =>
      serveLink(request, request.params.secret, (link) =>
        submitPassword(request.services, link, validate(passwordAccountSchema, request.req.body)),
      ),
  },
  { method: 'GET', path: '/tenants/:tenantCode/connectors/:id/callback', access: 'public', handle: receiveConsent },
];
