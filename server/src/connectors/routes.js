import { id, line, text } from '@inro/rules/fields.js';
import { z } from 'zod';
import { saveAccount } from './accounts.js';

export const routes = [
  {
    method: 'PUT',
    path: '/admin/connectors/:id/credentials',
    body: z.strictObject({ userId: id.optional(), username: line(500), password: text(2000).min(1) }),
    handle: ({ services, actor, params, body }) => saveAccount(services, actor, { connectorId: params.id, ...body }),
  },
];
