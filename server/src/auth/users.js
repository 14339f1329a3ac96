import { newUserSchema } from '@inro/rules/accounts.js';
import { id } from '@inro/rules/fields.js';
import { foldForSearch, searchTerms } from '@inro/rules/search.js';
import { z } from 'zod';
import { recordAudit } from '../audit/index.js';
import { newId } from '../platform/ids.js';
import { decodeCursor, toPage } from '../platform/paging.js';
import { Problem, validate } from '../platform/problem.js';
import { contributions } from '../platform/process.js';
import { hashPassword } from './passwords.js';
import { findUserByEmail, insertUser, selectColleagues } from './usersSql.js';

export async function addUser(services, by, input) {
  const { password, ...fields } = validate(newUserSchema, input);
  const passwordHash = password && (await hashPassword(password));
  const searchText = [fields.displayName, fields.email].map(foldForSearch).join(' ');
  return services.db.transaction(async (tx) => {
    const user = await insertUser(tx, { id: newId(), tenantId: by.tenant.id, passwordHash, searchText, ...fields });
    if (!user) throw new Problem('already_exists', { message: `${fields.email} already has an account.` });
    for (const onUserAdded of contributions(services, 'onUserAdded')) await onUserAdded(services, tx, user);
    await recordAudit(tx, by, 'user.added', { userId: user.id, role: user.role });
    return findUserByEmail(tx, user.tenantId, user.email);
  });
}

export async function listColleagues({ db }, actor, { q, cursor }) {
  const rows = await selectColleagues(db, actor.tenant.id, searchTerms(q), decodeCursor(cursor, z.tuple([id, id])));
  return toPage(rows, (user) => [user.displayName, user.id]);
}
