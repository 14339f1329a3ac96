import { newId } from '../../platform/ids.js';
import { nameKey } from '../unitTree.js';

// A spreadsheet drops an id's leading zeros when the file is saved again.
const idKey = ({ employeeId }) => employeeId?.toLowerCase().replace(/^0+(?=\d+$)/, '');
const emailKey = ({ email }) => email;
const placeKey = ({ unitId, name }) => `${unitId} ${nameKey(name)}`;

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else if (key) groups.set(key, [item]);
  }
  return groups;
}

/** Sets each row's `changes.unitId` from its path, and returns the units that this needs made. */
export function placeInUnits(rows, units, tenantId) {
  const ids = new Map(units.map(({ id, parentId, name }) => [placeKey({ unitId: parentId, name }), id]));
  const added = [];
  function idOf(parentId, name) {
    const key = placeKey({ unitId: parentId, name });
    if (!ids.has(key)) {
      added.push({ id: newId(), tenantId, parentId, name, sortOrder: ids.size });
      ids.set(key, added.at(-1).id);
    }
    return ids.get(key);
  }
  for (const [unitPath, members] of groupBy(rows, (row) => row.unitPath)) {
    const unitId = unitPath.reduce(idOf, null);
    for (const { changes } of members) changes.unitId = unitId;
  }
  return added;
}

function checkRepeats(rows, faults) {
  for (const [first, ...repeats] of groupBy(rows, ({ changes }) => idKey(changes)).values()) {
    repeats.forEach(({ number, changes }) =>
      faults.add(number, 'employeeId', `row ${first.number} has the id ${changes.employeeId} too`),
    );
  }
  for (const [email, sharers] of groupBy(rows, ({ changes }) => changes.email)) {
    if (sharers.every(({ changes }) => changes.employeeId)) continue;
    const cause = `row ${sharers[0].number} has ${email} too. People who share an address need an id each`;
    sharers.slice(1).forEach(({ number }) => faults.add(number, 'email', cause));
  }
}

/**
 * The person whom each row stands for, if they exist: found by id, else by email, else by name within the unit.
 * A weaker clue never takes someone whom a stronger one names, or joins two whom a stronger one tells apart.
 */
export function matchPeople(rows, people, faults) {
  checkRepeats(rows, faults);
  const matches = new Map();
  const unclaimed = new Set(people);

  function matchBy(keyOf, choose) {
    const groups = groupBy(unclaimed, keyOf);
    for (const row of groups.size > 0 ? rows : []) {
      const candidates = !matches.has(row) && groups.get(keyOf(row.changes));
      const position = candidates ? choose(candidates, row) : -1;
      if (position < 0) continue;
      const [person] = candidates.splice(position, 1);
      matches.set(row, person);
      unclaimed.delete(person);
    }
  }

  matchBy(idKey, () => 0);
  matchBy(emailKey, (holders, { number, changes }) => {
    const namesake = holders.findIndex((person) => nameKey(person.name) === nameKey(changes.name));
    if (namesake >= 0) return namesake;
    if (changes.employeeId) return holders.findIndex((person) => !person.employeeId);
    if (holders.length > 1) faults.add(number, 'email', `several people have ${changes.email}. Give the row an id`);
    return 0;
  });
  matchBy(placeKey, (namesakes, { changes }) =>
    namesakes.findIndex((person) => !(person.employeeId && changes.employeeId) && !(person.email && changes.email)),
  );
  faults.throwIfAny();
  return { matches, missing: [...unclaimed] };
}
