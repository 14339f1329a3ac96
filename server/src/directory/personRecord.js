import { newId } from '../platform/ids.js';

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
  const changed = { ...person, ...changes, phones: [...new Set([...others, ...mobiles])], mobiles };
  changed.company ||= tenant.name;
  return changed;
}

export const notAPhoneNumber = (text) =>
  `"${text}" is not a phone number. Write it with its area code or, if it is abroad, with + and its country code`;
