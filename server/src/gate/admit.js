import { checkToken, findSessions } from '../auth/index.js';
import { bearerToken } from '../platform/http/endpoint.js';
import { Problem } from '../platform/problem.js';
import { actorOf } from './actors.js';
import { refusalOf } from './rules.js';

/** The actor, `{session, user, tenant, policy}`, if they may have what `needs` describes. */
async function admit(services, signedIn, needs) {
  if (!signedIn) throw new Problem('unauthorized');
  const actor = await actorOf(services, signedIn);
  const refusal = refusalOf(actor, needs, services.clock.now());
  if (refusal) throw refusal;
  return actor;
}

export const admitToken = async (services, token, needs = {}) =>
  admit(services, await checkToken(services, token), needs);

/** For what a session has bought, such as a ticket or a cookie. */
export async function admitSession(services, sessionId, needs = {}) {
  const [signedIn] = await findSessions(services, [sessionId]);
  return admit(services, signedIn, needs);
}

export function admitRequest(services, route, req) {
  const access = route.path.startsWith('/admin/') ? 'admin' : route.access;
  if (access === 'public') return null;
  return admitToken(services, bearerToken(req), { access, feature: route.feature });
}
