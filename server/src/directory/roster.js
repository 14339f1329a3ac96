import { LRUCache } from 'lru-cache';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { countPeople, selectRosterEntries } from './peopleSql.js';
import { AFTER_NAMES, toSearchable } from './searchText.js';
import { createSieve } from './sieve.js';
import { selectUnits } from './unitsSql.js';
import { buildTree, isWithin, nameKey } from './unitTree.js';
import { directoryVersion, readDirectory } from './versionSql.js';

const MOST_PEOPLE_HELD = 1_000_000;

const groupOf = (hasLeft, roleKey = '') => `${hasLeft} ${roleKey}`;

/** For each status, alone and with each role, the unit position of everyone who has it. */
function groupPositions(entries) {
  const groups = new Map();
  function add(group, position) {
    if (groups.has(group)) groups.get(group).push(position);
    else groups.set(group, [position]);
  }
  for (const { hasLeft, roleKey, node } of entries) {
    add(groupOf(hasLeft), node.position);
    if (roleKey) add(groupOf(hasLeft, roleKey), node.position);
  }
  return groups;
}

/** Everyone in order. Only those who changed since the roster that is `held` are read, unless someone was removed. */
async function loadPeople(tx, tenantId, held) {
  const changed = await selectRosterEntries(tx, tenantId, held?.version ?? 0);
  if (!held) return changed;
  const changedIds = new Set(changed.map((person) => person.id));
  const people = held.entries.filter((person) => !changedIds.has(person.id)).concat(changed);
  if (people.length > (await countPeople(tx, tenantId))) return loadPeople(tx, tenantId);
  return people.sort((one, other) => (one.sortKey < other.sortKey ? -1 : 1));
}

async function loadRoster(tx, tenantId, version, held) {
  const tree = buildTree(await selectUnits(tx, tenantId));
  const roleKeys = new Map();
  const entries = (await loadPeople(tx, tenantId, held)).map(({ id, unitId, title, hasLeft, sortKey, text }) => {
    if (!roleKeys.has(title)) roleKeys.set(title, nameKey(title));
    const node = tree.byId.get(unitId);
    const namesEnd = text.indexOf(AFTER_NAMES);
    return { id, unitId, node, title, roleKey: roleKeys.get(title), hasLeft, sortKey, text, namesEnd };
  });
  const unitMembers = tree.nodes.map(() => []);
  for (const entry of entries) unitMembers[entry.node.position].push(entry);
  return {
    version,
    tree,
    entries,
    unitMembers,
    unitTexts: tree.nodes.map(({ path }) => path.map(toSearchable).join('')),
    unitPositions: entries.map((entry) => entry.node.position),
    groups: groupPositions(entries),
    sieve: createSieve(entries.map((entry) => entry.text)),
    roleNames: new Map([...roleKeys].map(([title, key]) => [key, title])),
  };
}

const rostersOf = perProcess(
  ({ db }) =>
    new LRUCache({
      maxSize: MOST_PEOPLE_HELD,
      sizeCalculation: ({ tree, entries }) => Math.min(tree.nodes.length + entries.length, MOST_PEOPLE_HELD),
      ignoreFetchAbort: true,
      fetchMethod: (tenantId, held) =>
        readDirectory(db, tenantId, (tx, version) => loadRoster(tx, tenantId, version, held)),
    }),
);

/**
 * A company's units, and just enough of its people to count, order and search them. It is held in memory because a
 * Japanese search word is often two characters, too short for a trigram index. It is never older than the request.
 */
async function rosterOf(services, tenantId) {
  const rosters = rostersOf(services);
  const version = await directoryVersion(services.db, tenantId);
  let roster = await rosters.fetch(tenantId);
  while (roster.version < version) roster = await rosters.fetch(tenantId, { forceRefresh: true });
  return roster;
}

/** The roster, with the `scope` node of a filter and whether it `admits` an entry. An unknown unit is ignored. */
export async function filteredRoster(services, { tenant, user }, { unitId, role, status }) {
  const wantsLeavers = status === 'left';
  if (wantsLeavers && user.role !== 'admin') throw new Problem('forbidden');
  const roster = await rosterOf(services, tenant.id);
  const scope = roster.tree.byId.get(unitId) ?? roster.tree.root;
  const roleKey = role && nameKey(role);
  const admits = (entry) =>
    entry.hasLeft === wantsLeavers && isWithin(entry.node, scope) && (!roleKey || entry.roleKey === roleKey);
  return { ...roster, scope, admits, headPositions: roster.groups.get(groupOf(wantsLeavers, roleKey)) ?? [] };
}
