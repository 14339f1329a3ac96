import { z } from 'zod';
import { changePolicy } from './changes.js';

export const routes = [
  {
    method: 'GET',
    path: '/policy',
    access: 'anyHour',
    // It names the person and the company too, so that a cold start takes one request.
    handle: ({ services, actor: { policy, user, tenant } }) => ({
      ...policy,
      serverTime: new Date(services.clock.now()),
      user,
      tenant: { id: tenant.id, code: tenant.code, name: tenant.name, region: tenant.region },
    }),
  },
  {
    method: 'PATCH',
    path: '/admin/policy',
    body: z.looseObject({}),
    handle: ({ services, actor, body }) => changePolicy(services, actor, body),
  },
];
