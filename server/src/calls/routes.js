import { pauseMinutes } from '@inro/rules/calls.js';
import { z } from 'zod';
import { callerList } from './callerList.js';
import { lookUpCaller } from './lookup.js';
import { currentPause, pauseBlocking } from './pause.js';

export const routes = [
  {
    method: 'POST',
    path: '/calls/lookup',
    body: z.object({ number: z.string().max(200).nullable() }),
    handle: ({ services, actor, body }) => lookUpCaller(services, actor, body.number),
  },
  {
    method: 'GET',
    path: '/calls/callers',
    query: z.object({ version: z.coerce.number().int().optional() }),
    async handle({ services, actor, query, res }) {
      const json = await callerList(services, actor.tenant.id, query.version);
      if (json) res.type('json').send(json);
    },
  },
  { method: 'GET', path: '/calls/pause', handle: ({ services, actor }) => currentPause(services, actor) },
  {
    method: 'PUT',
    path: '/calls/pause',
    body: z.object({ minutes: z.int().min(0).max(pauseMinutes.at(-1)) }),
    handle: ({ services, actor, body }) => pauseBlocking(services, actor, body.minutes),
  },
].map((route) => ({ ...route, feature: 'callerId' }));
