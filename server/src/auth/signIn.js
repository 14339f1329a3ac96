import { recordAudit } from '../audit/index.js';
import { Problem } from '../platform/problem.js';
import { channelFor } from './codeDelivery.js';
import { redeemCode, SECOND_STEP_CODES } from './codes.js';
import { passwordMatches } from './passwords.js';
import { demandCode, readChallenge } from './secondStep.js';
import { startSession } from './sessions.js';
import { forgetCodesSent, limitFailures } from './signInLimits.js';
import { companyAllowing, singleSignOnOf } from './signInMethods.js';
import { findAccount, findPasswordHash, findUserByEmail } from './usersSql.js';

/**
 * An attempt is the `client`, `{address, language, device}`, with the `method` and whoever it claims to be:
 * `tenant`, `policy` and `user`, as far as they exist.
 */
export async function beginAttempt(services, client, { method, tenantCode, email }) {
  const company = await companyAllowing(services, method, tenantCode);
  const user = email && (await findUserByEmail(services.db, company.tenant?.id, email));
  return { ...client, ...company, method, user };
}

async function refuse({ db }, attempt, code) {
  const { tenant, method, address } = attempt;
  if (tenant) await recordAudit(db, attempt, 'signIn.failed', { method, address, reason: code });
  throw new Problem(code);
}

/** Opens a session for someone who has proved who they are. A code that came by `channel` is a second step already. */
export async function finishSignIn(services, attempt, { passwordHash, channel } = {}) {
  const { tenant, policy, user, method, address, device } = attempt;
  if (!tenant.contractActive) await refuse(services, attempt, 'contract_inactive');
  if (policy.signInCodeRequired) {
    const required = channelFor(services, await findAccount(services.db, tenant.id, user.id));
    if (channel !== required) await demandCode(services, attempt, required);
  }
  return services.db.transaction(async (db) => {
    const signedIn = await startSession({ ...services, db }, user, { device, passwordHash });
    await recordAudit(db, attempt, 'signIn.succeeded', { method, address, platform: device?.platform });
    return signedIn;
  });
}

/** The `{channel}` by which a right code came. */
export async function proveCode(services, attempt, { purposes, tenantCode, email, code }) {
  const account = [purposes, tenantCode, email];
  const proof = await limitFailures(services, { account, address: attempt.address }, () =>
    redeemCode(services, { userId: attempt.user?.id, purposes, code }),
  );
  if (!proof) await refuse(services, attempt, 'invalid_code');
  await forgetCodesSent(services, account);
  return proof;
}

export async function signInWithPassword(services, client, { tenantCode, email, password }) {
  const attempt = await beginAttempt(services, client, { method: 'password', tenantCode, email });
  const passwordHash = await findPasswordHash(services.db, attempt.user?.id);
  const isRight = await limitFailures(services, { account: [tenantCode, email], address: client.address }, () =>
    passwordMatches(passwordHash, password),
  );
  if (!isRight) await refuse(services, attempt, 'invalid_credentials');
  return finishSignIn(services, attempt, { passwordHash });
}

export async function signInWithSso(services, client, { tenantCode, sso }) {
  const attempt = await beginAttempt(services, client, { method: 'sso', tenantCode });
  const user = await limitFailures(
    services,
    { account: [sso.verifier], address: client.address },
    () => attempt.tenant && singleSignOnOf(services).identify(services, attempt.tenant, sso),
  );
  if (!user || user.disabled) await refuse(services, { ...attempt, user }, 'invalid_credentials');
  return finishSignIn(services, { ...attempt, user });
}

export async function signInWithCode(services, client, { challenge, code }) {
  const claimed = readChallenge(services, challenge);
  const attempt = await beginAttempt(services, client, claimed);
  const proof = await proveCode(services, attempt, { ...claimed, purposes: SECOND_STEP_CODES, code });
  return finishSignIn(services, attempt, proof);
}
