import { cursor } from '@inro/rules/fields.js';
import { z } from 'zod';
import { grantExtraTime, listExtraTime, revokeExtraTime } from './extraTime.js';

export const routes = [
  {
    method: 'PUT',
    path: '/admin/users/:userId/extra-time',
    body: z.looseObject({}),
    handle: ({ services, actor, params, body }) => grantExtraTime(services, actor, params.userId, body),
  },
  {
    method: 'DELETE',
    path: '/admin/users/:userId/extra-time',
    handle: ({ services, actor, params }) => revokeExtraTime(services, actor, params.userId),
  },
  {
    method: 'GET',
    path: '/admin/extra-time',
    query: z.object({ cursor }),
    handle: ({ services, actor, query }) => listExtraTime(services, actor, query.cursor),
  },
];
