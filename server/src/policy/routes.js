import { cursor } from '@inro/rules/fields.js';
import { z } from 'zod';
import { changePolicy, policyHistory, rollBackPolicy, versionSchema } from './changes.js';
import { appCheckSchema, listNotices, recordAppCheck } from './notices.js';
import { checkIn, noteLock, standingOf } from './standing.js';

// Strict, so that a misspelt dryRun does not make the change for real.
const changeOptions = z.strictObject({ dryRun: z.stringbool().optional(), ifVersion: versionSchema.optional() });

export const routes = [
  { method: 'GET', path: '/policy', access: 'anyHour', handle: ({ services, actor }) => standingOf(services, actor) },
  {
    method: 'POST',
    path: '/policy/check-in',
    access: 'anyHour',
    handle: ({ services, actor }) => checkIn(services, actor),
  },
  {
    method: 'POST',
    path: '/policy/lock',
    access: 'anyHour',
    handle: ({ services, actor }) => noteLock(services, actor),
  },
  {
    method: 'POST',
    path: '/policy/app-check',
    access: 'anyHour',
    body: appCheckSchema,
    handle: ({ services, actor, body }) => recordAppCheck(services, actor, body),
  },
  {
    method: 'PATCH',
    path: '/admin/policy',
    query: changeOptions,
    // The raw body, so that one sent without a JSON content type is refused rather than read as no change.
    handle: ({ services, actor, query, req }) => changePolicy(services, actor, req.body, query),
  },
  {
    method: 'POST',
    path: '/admin/policy/rollback',
    query: changeOptions,
    body: z.strictObject({ version: z.number().pipe(versionSchema) }),
    handle: ({ services, actor, query, body }) => rollBackPolicy(services, actor, body.version, query),
  },
  {
    method: 'GET',
    path: '/admin/policy/history',
    query: z.object({ cursor }),
    handle: ({ services, actor, query }) => policyHistory(services, actor, query.cursor),
  },
  {
    method: 'GET',
    path: '/admin/policy/notices',
    query: z.object({ cursor }),
    handle: ({ services, actor, query }) => listNotices(services, actor, query.cursor),
  },
];
