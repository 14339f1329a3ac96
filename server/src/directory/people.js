import { parsePhone } from '@inro/rules/phones.js';
import { recordAudit } from '../audit/index.js';
import { findUserByEmail } from '../auth/index.js';
import { isUniqueViolation } from '../platform/database.js';
import { newId } from '../platform/ids.js';
import { found, Problem } from '../platform/problem.js';
import { followPeople } from './accounts.js';
import { deletePerson, savePeople, selectPerson } from './peopleSql.js';
import { withSearchFields } from './searchText.js';
import { selectUnits } from './unitsSql.js';
import { changeDirectory } from './versionSql.js';

export const blankPerson = (tenant) => ({
  id: newId(),
  tenantId: tenant.id,
  unitId: '',
  employeeId: '',
  name: '',
  reading: '',
  company: '',
  title: '',
  phones: [],
  mobiles: [],
  extension: '',
  email: '',
  status: 'active',
});

/** A person with some fields replaced. `phones` holds every number, and `mobiles` marks some of them. */
export function withChanges(person, changes, tenant) {
  const others =
    changes.phones ?? person.phones.filter((number) => !changes.mobiles || !person.mobiles.includes(number));
  const mobiles = changes.mobiles ?? person.mobiles.filter((number) => others.includes(number));
  const changed = Object.assign({}, person, changes, { phones: [...new Set([...others, ...mobiles])], mobiles });
  changed.company ||= tenant.name;
  return changed;
}

export const notAPhoneNumber = (text) =>
  `"${text}" is not a phone number. Write it with its area code or, if it is abroad, with + and its country code`;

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
    await savePeople(tx, [withSearchFields(person)]).catch((error) => {
      const message = `Someone else has the employee id ${person.employeeId}.`;
      throw isUniqueViolation(error) ? new Problem('already_exists', { message }) : error;
    });
    const accounts = await followPeople(services, tx, actor, [before, person]);
    const details = { personId: person.id, fields: Object.keys(input) };
    await recordAudit(tx, actor, personId ? 'person.changed' : 'person.added', details);
    return { ...(await describePerson(tx, actor, person.id)), accounts };
  });

export const removePerson = (services, actor, personId) =>
  changeDirectory(services.db, actor.tenant.id, async (tx) => {
    const person = found(await selectPerson(tx, actor.tenant.id, personId));
    await deletePerson(tx, personId);
    await followPeople(services, tx, actor, [person]);
    await recordAudit(tx, actor, 'person.removed', { personId });
  });
