import { parsePhone } from '@inro/rules/phones.js';
import { recordAudit } from '../audit/index.js';
import { findUserByEmail } from '../auth/index.js';
import { isUniqueViolation } from '../platform/database.js';
import { found, Problem } from '../platform/problem.js';
import { followEmails } from './accounts.js';
import { asBatch, deletePerson, saveBatch, selectPerson } from './peopleSql.js';
import { blankPerson, notAPhoneNumber, withChanges } from './personRecord.js';
import { selectUnits } from './unitsSql.js';
import { changeDirectory } from './versionSql.js';

function withParsedPhones(input, region) {
  const parsed = { ...input };
  for (const field of ['phones', 'mobiles'].filter((name) => input[name])) {
    parsed[field] = input[field].map((text) => {
      const phone = parsePhone(text, region);
      if (!phone) throw new Problem('invalid_request', { message: `${field}: ${notAPhoneNumber(text)}` });
      if (phone.extension) parsed.extension ||= phone.extension;
      return phone.number;
    });
  }
  return parsed;
}

/** A person with their unit's path, and `userId` if they have an account. Only administrators see a leaver. */
export async function describePerson(db, { tenant, user }, personId) {
  const person = found(await selectPerson(db, tenant.id, personId));
  found(person.status === 'active' || user.role === 'admin');
  const account = await findUserByEmail(db, tenant.id, person.email);
  const isTheirs = account?.directoryPersonId === person.id && !account.disabled;
  return { ...person, unit: person.unitPath.at(-1), userId: isTheirs ? account.id : null };
}

/** Changes the person with `personId` or, without one, adds a person. */
export const savePerson = (services, actor, personId, input) =>
  changeDirectory(services.db, actor.tenant.id, async (tx) => {
    const { tenant } = actor;
    const before = personId ? found(await selectPerson(tx, tenant.id, personId)) : blankPerson(tenant);
    const person = withChanges(before, withParsedPhones(input, tenant.region), tenant);
    found((await selectUnits(tx, tenant.id)).some((unit) => unit.id === person.unitId));
    await saveBatch(tx, tenant.id, asBatch([person])).catch((error) => {
      const message = `Someone else has the employee id ${person.employeeId}.`;
      throw isUniqueViolation(error) ? new Problem('already_exists', { message }) : error;
    });
    const accounts = await followEmails(services, tx, actor, [before.email, person.email]);
    const details = { personId: person.id, fields: Object.keys(input) };
    await recordAudit(tx, actor, personId ? 'person.changed' : 'person.added', details);
    return { ...(await describePerson(tx, actor, person.id)), accounts };
  });

export const removePerson = (services, actor, personId) =>
  changeDirectory(services.db, actor.tenant.id, async (tx) => {
    const person = found(await selectPerson(tx, actor.tenant.id, personId));
    await deletePerson(tx, personId);
    await followEmails(services, tx, actor, [person.email]);
    await recordAudit(tx, actor, 'person.removed', { personId });
  });
