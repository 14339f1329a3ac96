import { languageSchema, newUserSchema } from '@inro/rules/accounts.js';
import { cursor, id, text } from '@inro/rules/fields.js';
import { toE164 } from '@inro/rules/phones.js';
import { foldForSearch, searchTerms } from '@inro/rules/search.js';
import { z } from 'zod';
import { recordAudit } from '../audit/index.js';
import { newId } from '../platform/ids.js';
import { decodeCursor, toPage } from '../platform/paging.js';
import { found, Problem, validate } from '../platform/problem.js';
import { contributions } from '../platform/process.js';
import { currentPolicy } from '../policy/index.js';
import { channelFor, noChannel, queueCode } from './codeDelivery.js';
import { hashPassword } from './passwords.js';
import { findAccount, insertUser, selectAccounts, selectColleagues } from './usersSql.js';

export const searchTextOf = ({ displayName, email }) => [displayName, email].map(foldForSearch).join(' ');

export function mobileNumber(written, { region }) {
  const mobile = written && toE164(written, region);
  if (written && !mobile) throw new Problem('invalid_request', { message: 'mobile: Not a phone number' });
  return mobile;
}

async function queueInvitation(tx, { tenantId, id: userId }, channel, language) {
  const { signInMethods } = await currentPolicy(tx, tenantId);
  const occasion = signInMethods.includes('password') ? 'invitation' : 'ssoInvitation';
  await queueCode(tx, { tenantId, userId, occasion, channel, language });
  return { invitedBy: channel };
}

/** Without a password, an invitation goes out: the answer has `invitedBy`, or a `notice` of why none could. */
export async function addUser(services, by, input) {
  const { password, language, ...fields } = validate(newUserSchema, input);
  const mobile = mobileNumber(fields.mobile, by.tenant);
  const passwordHash = password && (await hashPassword(password));
  const stored = { ...fields, id: newId(), tenantId: by.tenant.id, mobile, passwordHash };
  return services.db.transaction(async (tx) => {
    const user = await insertUser(tx, { ...stored, searchText: searchTextOf(fields) });
    if (!user) throw new Problem('already_exists', { message: `${fields.email} already has an account.` });
    for (const onUserAdded of contributions(services, 'onUserAdded')) await onUserAdded(services, tx, user);
    await recordAudit(tx, by, 'user.added', { userId: user.id, email: user.email, role: user.role });
    const account = await findAccount(tx, user.tenantId, user.id);
    if (password) return account;
    const channel = channelFor(services, account);
    if (!channel) return { ...account, notice: noChannel().message };
    return { ...account, ...(await queueInvitation(tx, account, channel, language)) };
  });
}

/** A new invitation, whose code also replaces a forgotten password. */
export async function inviteUser(services, by, userId, input) {
  const { language } = validate(z.strictObject({ language: languageSchema.optional() }), input);
  return services.db.transaction(async (tx) => {
    const account = found(await findAccount(tx, by.tenant.id, userId));
    if (account.disabled) throw new Problem('conflict', { message: `${account.email} is disabled.` });
    const channel = channelFor(services, account);
    if (!channel) throw noChannel();
    await recordAudit(tx, by, 'user.invited', { userId, email: account.email, channel });
    return queueInvitation(tx, account, channel, language);
  });
}

export const userSearchSchema = z.object({ q: text(200).default(''), cursor });

const listBy =
  (select) =>
  async ({ db }, { tenant }, search) => {
    const after = decodeCursor(search.cursor, z.tuple([id, id]));
    return toPage(await select(db, tenant.id, searchTerms(search.q), after), (user) => [user.displayName, user.id]);
  };

export const listColleagues = listBy(selectColleagues);
export const listAccounts = listBy(selectAccounts);
