import { cursor, line, text } from '@inro/rules/fields.js';
import { isWebUrl, parseUrl } from '@inro/rules/hosts.js';
import { z } from 'zod';
import { found } from '../platform/problem.js';
import { findTenantByCode } from '../tenants/index.js';
import { addBookmark, listBookmarks, removeBookmark } from './bookmarks.js';
import { signingKeyOf } from './keys.js';
import { describeSites } from './sites.js';
import { issueTicket } from './tickets.js';

const host = text(260)
  .trim()
  .refine(
    (value) => !/[\s/\\?#@]/.test(value) && parseUrl(`https://${value}`),
    'Write a host, with its port if it has one',
  );

const bookmarkUrl = text(2000)
  .refine((value) => isWebUrl(parseUrl(value)), 'Write a web address')
  .transform((value) => new URL(value).href)
  .pipe(z.string().max(2000));

export const routes = [
  {
    method: 'POST',
    path: '/auth/web-token',
    feature: 'browser',
    body: z.object({ host, path: text(8000).startsWith('/').optional() }),
    handle: ({ services, actor, body }) => issueTicket(services, actor, body),
  },
  {
    method: 'GET',
    path: '/tenants/:code/jwks.json',
    access: 'public',
    async handle({ services, params }) {
      const tenant = found(await findTenantByCode(services.db, params.code));
      return { keys: [(await signingKeyOf(services, tenant)).publicJwk] };
    },
  },
  {
    method: 'GET',
    path: '/browser/sites',
    feature: 'browser',
    handle: ({ services, actor }) => describeSites(services, actor),
  },
  {
    method: 'GET',
    path: '/browser/bookmarks',
    feature: 'browser',
    query: z.object({ url: bookmarkUrl.optional(), cursor }),
    handle: ({ services, actor, query }) => listBookmarks(services, actor, query),
  },
  {
    method: 'POST',
    path: '/browser/bookmarks',
    feature: 'browser',
    body: z.object({ url: bookmarkUrl, title: line() }),
    handle: ({ services, actor, body }) => addBookmark(services, actor, body),
  },
  {
    method: 'DELETE',
    path: '/browser/bookmarks/:id',
    feature: 'browser',
    handle: ({ services, actor, params }) => removeBookmark(services, actor, params.id),
  },
];
