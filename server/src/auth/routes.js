import {
  accountSchema,
  companySchema,
  passwordResetSchema,
  passwordSignInSchema,
  secondStepSchema,
} from '@inro/rules/accounts.js';
import { line, text } from '@inro/rules/fields.js';
import { z } from 'zod';
import { bearerToken } from '../platform/http/endpoint.js';
import { languageOf } from '../platform/http/page.js';
import { validate } from '../platform/problem.js';
import { requestPasswordCode, resetPassword } from './passwordChanges.js';
import { endSession, refreshSession } from './sessions.js';
import { signInWithCode, signInWithPassword, signInWithSso } from './signIn.js';
import { describeCompany } from './signInMethods.js';

// People name their own phones, and an odd name must not keep anyone out.
const deviceSchema = z.object({ name: line(100).catch(null), platform: line(20).catch(null) }).catch({});

const ssoSignInSchema = companySchema.extend({ sso: z.object({ result: text(8000), verifier: text(200) }) });

/** A route open to anyone, which calls `step(services, client, body)`. */
const signInRoute = (path, body, step) => ({
  method: 'POST',
  path,
  access: 'public',
  body,
  handle({ services, body: fields, req }) {
    const client = { address: req.ip, language: languageOf(req), device: deviceSchema.parse(req.body?.device) };
    return step(services, client, fields);
  },
});

const signIn = (services, client, body) =>
  body.sso
    ? signInWithSso(services, client, validate(ssoSignInSchema, body))
    : signInWithPassword(services, client, validate(passwordSignInSchema, body));

export const routes = [
  {
    method: 'GET',
    path: '/auth/company',
    access: 'public',
    query: companySchema,
    handle: ({ services, query, req }) => describeCompany(services, { ...query, address: req.ip }),
  },
  signInRoute('/auth/login', z.looseObject({}), signIn),
  signInRoute('/auth/second-step', secondStepSchema, signInWithCode),
  signInRoute('/auth/password-code', accountSchema, requestPasswordCode),
  signInRoute('/auth/password-reset', passwordResetSchema, resetPassword),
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
];
