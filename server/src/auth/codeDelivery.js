import { limits } from '@inro/rules/limits.js';
import { enqueue, runTasks } from '../platform/jobs.js';
import { Problem } from '../platform/problem.js';
import { findTenant } from '../tenants/index.js';
import { codeMessages } from './codeMessages.js';
import { mintCode } from './codes.js';
import { findAccount } from './usersSql.js';

const SENDERS_AT_ONCE = 2;
const { validMs, invitationValidMs } = limits.signInCodes;

// Lower priorities go first: someone is waiting for those, while invitations can come by the thousand.
const OCCASIONS = {
  secondStep: { priority: 0, codeValidMs: validMs },
  reset: { priority: 1, codeValidMs: validMs },
  invitation: { priority: 2, maxAttempts: 10, codeValidMs: invitationValidMs },
  ssoInvitation: { priority: 2, maxAttempts: 10 },
};

/** `sms` for someone with a mobile number, else `mail`; null if the server can send neither. */
export function channelFor({ senders }, { mobile }) {
  if (mobile && senders.sms) return 'sms';
  return senders.mail ? 'mail' : null;
}

export const noChannel = () =>
  new Problem('not_configured', {
    message: 'Nothing was sent: the server needs SMTP_URL, or SMS_URL and a mobile number for this person.',
  });

/**
 * Queues `{tenantId, userId, occasion, channel, language?}`. The job makes the code, so no payload holds one.
 * It replaces a delivery that is waiting for another attempt, which would otherwise cancel this one's code.
 */
export function queueCode(db, delivery) {
  const { occasion, userId } = delivery;
  return enqueue(db, 'sendCode', delivery, { ...OCCASIONS[occasion], key: `sendCode ${occasion} ${userId}` });
}

async function sendCode(services, { tenantId, userId, occasion, channel, language }) {
  const account = await findAccount(services.db, tenantId, userId);
  if (!account || account.disabled || !channel) return;
  const tenant = await findTenant(services.db, tenantId);
  const { codeValidMs } = OCCASIONS[occasion];
  const code = codeValidMs && (await mintCode(services, { userId, channel, purpose: occasion, validMs: codeValidMs }));
  const messages = codeMessages[language ?? (tenant.region === 'JP' ? 'ja' : 'en')];
  await services.senders[channel](account, messages[occasion]({ tenant, email: account.email, code }));
}

export async function startSendingCodes(services) {
  const { mail, sms } = services.senders;
  if (mail || sms) await runTasks(services, { sendCode }, { concurrency: SENDERS_AT_ONCE });
}
