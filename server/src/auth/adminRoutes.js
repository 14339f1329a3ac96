import { cursor } from '@inro/rules/fields.js';
import { z } from 'zod';
import { listDevices, revokeDevices } from './devices.js';
import { changeUser } from './userChanges.js';
import { addUser, inviteUser, listAccounts, userSearchSchema } from './users.js';

// The commands call the same functions, so these check their own input.
const anyFields = z.looseObject({});

export const adminRoutes = [
  {
    method: 'GET',
    path: '/admin/users',
    query: userSearchSchema,
    handle: ({ services, actor, query }) => listAccounts(services, actor, query),
  },
  {
    method: 'POST',
    path: '/admin/users',
    body: anyFields,
    handle: ({ services, actor, body }) => addUser(services, actor, body),
  },
  {
    method: 'PATCH',
    path: '/admin/users/:userId',
    body: anyFields,
    handle: ({ services, actor, params, body }) => changeUser(services, actor, params.userId, body),
  },
  {
    method: 'POST',
    path: '/admin/users/:userId/invitation',
    body: anyFields,
    handle: ({ services, actor, params, body }) => inviteUser(services, actor, params.userId, body),
  },
  {
    method: 'GET',
    path: '/admin/users/:userId/sessions',
    query: z.object({ cursor }),
    handle: ({ services, actor, params, query }) => listDevices(services, actor, { ...query, ...params }),
  },
  ...['/admin/users/:userId/sessions', '/admin/users/:userId/sessions/:sessionId'].map((path) => ({
    method: 'DELETE',
    path,
    handle: ({ services, actor, params }) => revokeDevices(services, actor, params),
  })),
];
