import { passwordSignInSchema } from '@inro/rules/accounts.js';
import { cursor, text } from '@inro/rules/fields.js';
import { z } from 'zod';
import { bearerToken } from '../platform/http/endpoint.js';
import { endSession, refreshSession } from './sessions.js';
import { signInWithPassword } from './signIn.js';
import { addUser, listColleagues } from './users.js';

export const routes = [
  {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    body: passwordSignInSchema,
    handle: ({ services, body }) => signInWithPassword(services, body),
  },
  // These two check the token themselves, because it may be past its hour.
  {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    handle: ({ services, req }) => refreshSession(services, bearerToken(req)),
  },
  {
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    handle: ({ services, req }) => endSession(services, bearerToken(req)),
  },
  {
    method: 'GET',
    path: '/users',
    query: z.object({ q: text(200).default(''), cursor }),
    handle: ({ services, actor, query }) => listColleagues(services, actor, query),
  },
  {
    method: 'POST',
    path: '/admin/users',
    body: z.looseObject({}),
    handle: ({ services, actor, body }) => addUser(services, actor, body),
  },
];
