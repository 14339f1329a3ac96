import { HOUR, limits, SECOND } from '@inro/rules/limits.js';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashSecret } from '../platform/ids.js';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';

const { windowMs, perAccountAndAddress, perAccount, perAddress } = limits.failedSignIns;

const limitersOf = perProcess(({ db }) => {
  const limiter = (keyPrefix, points, ms) =>
    new RateLimiterPostgres({
      storeClient: db.pool,
      tableName: 'sign_in_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration: ms / SECOND,
    });
  return {
    pair: limiter('pair', perAccountAndAddress, windowMs),
    account: limiter('account', perAccount, windowMs),
    address: limiter('address', perAddress, windowMs),
    requests: limiter('requests', perAddress, windowMs),
    codes: limiter('codes', limits.signInCodes.perHour, HOUR),
  };
});

// What was typed as an email is sometimes a password, so keys are hashed.
const keyOf = (...parts) => hashSecret(JSON.stringify(parts)).toString('base64url');

// One IPv6 subscriber has a whole /64.
function networkOf(address = '') {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return String(parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4) : parsed);
}

const tooMany = ({ msBeforeNext }) =>
  new Problem('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / SECOND) });

const count = (limiter, key) =>
  limiter.consume(key).catch((refusal) => {
    throw refusal instanceof Error ? refusal : tooMany(refusal);
  });

async function refuseIfSpent([limiter, key]) {
  const state = await limiter.get(key);
  if (state?.remainingPoints === 0) throw tooMany(state);
}

/** What `check()` gives, counting a falsy answer as a failure. An `account` that does not exist counts alike. */
export async function limitFailures(services, { account, address }, check) {
  const limiters = limitersOf(services);
  const pairKey = keyOf(account, networkOf(address));
  // Narrowest first: what one address is refused does not count against the whole account.
  const counters = [
    [limiters.pair, pairKey],
    [limiters.account, keyOf(account)],
    [limiters.address, keyOf(networkOf(address))],
  ];
  await Promise.all(counters.map(refuseIfSpent));
  const answer = await check();
  if (answer) {
    // Asked again, or a right guess could hide in a burst that passed the first check together.
    await Promise.all(counters.map(refuseIfSpent));
    await limiters.pair.delete(pairKey);
  } else {
    for (const [limiter, key] of counters) await count(limiter, key);
  }
  return answer;
}

/** Counts a stranger's request that makes the server call out. */
export const limitRequests = (services, address) => count(limitersOf(services).requests, keyOf(networkOf(address)));

export const limitCodes = (services, account) => count(limitersOf(services).codes, keyOf(account));

/** Only codes that go unused count against the limit. */
export const forgetCodesSent = (services, account) => limitersOf(services).codes.delete(keyOf(account));

// The library keeps time by the system's clock.
export const forgetOldAttempts = (services) => limitersOf(services).pair.clearExpired(Date.now());
