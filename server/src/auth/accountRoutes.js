import { passwordChangeSchema, preferencesSchema } from '@inro/rules/accounts.js';
import { cursor } from '@inro/rules/fields.js';
import { z } from 'zod';
import { listDevices, revokeDevices } from './devices.js';
import { changePassword } from './passwordChanges.js';
import { changePreferences } from './userChanges.js';
import { listColleagues, userSearchSchema } from './users.js';
import { findAccount } from './usersSql.js';

export const accountRoutes = [
  {
    method: 'GET',
    path: '/users',
    query: userSearchSchema,
    handle: ({ services, actor, query }) => listColleagues(services, actor, query),
  },
  {
    method: 'GET',
    path: '/me',
    handle: ({ services, actor }) => findAccount(services.db, actor.tenant.id, actor.user.id),
  },
  {
    method: 'PATCH',
    path: '/me/preferences',
    body: preferencesSchema,
    handle: ({ services, actor, body }) => changePreferences(services, actor, body),
  },
  {
    method: 'POST',
    path: '/me/password',
    body: passwordChangeSchema,
    handle: ({ services, actor, body, req }) => changePassword(services, actor, { ...body, address: req.ip }),
  },
  {
    method: 'GET',
    path: '/me/sessions',
    query: z.object({ cursor }),
    handle: ({ services, actor, query }) => listDevices(services, actor, { ...query, userId: actor.user.id }),
  },
  {
    method: 'DELETE',
    path: '/me/sessions/:sessionId',
    handle: ({ services, actor, params }) => revokeDevices(services, actor, { ...params, userId: actor.user.id }),
  },
];
