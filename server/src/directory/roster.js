import { LRUCache } from 'lru-cache';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { selectRosterEntries } from './peopleSql.js';
import { AFTER_NAMES, toSearchable } from './searchText.js';
import { selectUnits } from './unitsSql.js';
import { buildTree, isWithin, nameKey } from './unitTree.js';
import { directoryVersion, readDirectory } from './versionSql.js';

const MOST_PEOPLE_HELD = 1_000_000;

async function loadRoster(tx, tenantId, version) {
  const tree = buildTree(await selectUnits(tx, tenantId));
  const roleKeys = new Map();
  const entries = (await selectRosterEntries(tx, tenantId)).map(({ id, unitId, title, hasLeft, sortKey, text }) => {
    if (!roleKeys.has(title)) roleKeys.set(title, nameKey(title));
    const node = tree.byId.get(unitId);
    return { id, node, roleKey: roleKeys.get(title), hasLeft, sortKey, text, namesEnd: text.indexOf(AFTER_NAMES) };
  });
  const unitTexts = tree.nodes.map(({ path }) => path.map(toSearchable).join(''));
  const roleNames = new Map([...roleKeys].map(([title, key]) => [key, title]));
  return { version, tree, entries, unitTexts, roleNames };
}

const rostersOf = perProcess(
  ({ db }) =>
    new LRUCache({
      maxSize: MOST_PEOPLE_HELD,
      sizeCalculation: ({ tree, entries }) => Math.min(tree.nodes.length + entries.length, MOST_PEOPLE_HELD),
      ignoreFetchAbort: true,
      fetchMethod: (tenantId) => readDirectory(db, tenantId, (tx, version) => loadRoster(tx, tenantId, version)),
    }),
);

/**
 * A company's units, and just enough of its people to count, order and search them. It is held in memory because a
 * Japanese search word is often two characters, too short for a trigram index. It is never older than the request.
 */
export async function rosterOf(services, tenantId) {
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
  return { ...roster, scope, admits };
}
