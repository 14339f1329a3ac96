import { companySchema } from '@inro/rules/accounts.js';
import { text } from '@inro/rules/fields.js';
import { AUTH_RETURN_URL, returnUrlSchema } from '@inro/rules/links.js';
import { z } from 'zod';
import { languageOf, markup, renderPage } from '../platform/http/page.js';
import { beginFlow, findFlow } from './flow.js';
import { unlinkIdentity } from './identities.js';
import { removeSsoSettings, saveSsoSettings, showSsoSettings } from './settings.js';

const EXPIRED = {
  en: { title: 'This sign-in has expired', body: markup`<p>Close this window and start again in Inro.</p>` },
  ja: {
    title: 'このサインインは期限切れです',
    body: markup`<p>このウィンドウを閉じて、Inroでやり直してください。</p>`,
  },
};

async function passResultToApp({ services, params, query, req, res }) {
  const flow = await findFlow(services, { ...params, ...query });
  if (flow) return res.redirect(`${flow.returnUrl}?${new URLSearchParams(req.query)}`);
  const language = languageOf(req);
  res.status(400).send(renderPage({ language, ...EXPIRED[language] }));
}

export const routes = [
  {
    method: 'POST',
    path: '/auth/sso',
    access: 'public',
    body: companySchema.extend({ returnUrl: returnUrlSchema.default(AUTH_RETURN_URL) }),
    handle: ({ services, body, req }) => beginFlow(services, { ...body, address: req.ip }),
  },
  {
    method: 'GET',
    path: '/auth/sso/:tenantCode/callback',
    access: 'public',
    query: z.object({ state: text(200).catch('') }),
    handle: passResultToApp,
  },
  { method: 'GET', path: '/admin/sso', handle: ({ services, actor }) => showSsoSettings(services, actor) },
  {
    method: 'PUT',
    path: '/admin/sso',
    body: z.looseObject({}),
    handle: ({ services, actor, body }) => saveSsoSettings(services, actor, body),
  },
  { method: 'DELETE', path: '/admin/sso', handle: ({ services, actor }) => removeSsoSettings(services, actor) },
  {
    method: 'DELETE',
    path: '/admin/users/:userId/sso',
    handle: ({ services, actor, params }) => unlinkIdentity(services, actor, params.userId),
  },
];
