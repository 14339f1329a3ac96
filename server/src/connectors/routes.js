import { clientSecretSchema, passwordAccountSchema } from '@inro/rules/connectors.js';
import { id } from '@inro/rules/fields.js';
import { returnUrlSchema } from '@inro/rules/links.js';
import { z } from 'zod';
import { removeAccount, saveAccount } from './accounts.js';
import { createLink, redeemCode } from './links.js';
import { saveClientSecret } from './oauth.js';

export const routes = [
  {
    method: 'POST',
    path: '/connectors/:id/links',
    body: z.object({ returnUrl: returnUrlSchema }),
    handle: ({ services, actor, params, body }) => createLink(services, actor, { connectorId: params.id, ...body }),
  },
  {
    method: 'POST',
    path: '/connectors/accounts',
    body: z.object({ code: id }),
    handle: ({ services, actor, body }) => redeemCode(services, actor, body.code),
  },
  {
    method: 'PUT',
    path: '/admin/connectors/:id/credentials',
    body: passwordAccountSchema.extend({ userId: id.optional() }),
    handle: ({ services, actor, params, body }) => saveAccount(services, actor, { connectorId: params.id, ...body }),
  },
  {
    method: 'DELETE',
    path: '/admin/connectors/:id/credentials',
    query: z.strictObject({ userId: id.optional() }),
    handle: ({ services, actor, params, query }) =>
      removeAccount(services, actor, { connectorId: params.id, ...query }),
  },
  {
    method: 'PUT',
    path: '/admin/connectors/:id/client-secret',
    body: clientSecretSchema,
    handle: ({ services, actor, params, body }) =>
      saveClientSecret(services, actor, { connectorId: params.id, ...body }),
  },
];
