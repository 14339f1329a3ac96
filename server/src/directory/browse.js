import { limits } from '@inro/rules/limits.js';
import { z } from 'zod';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';
import { filteredRoster } from './roster.js';
import { peopleOf } from './search.js';
import { termsOf, toSearchable } from './searchText.js';

function pageOf(items, cursor) {
  const offset = decodeCursor(cursor, z.int().nonnegative()) ?? 0;
  return toPage(items.slice(offset, offset + PAGE_FETCH), () => offset + limits.pageSize);
}

/** Gives the number of admitted people in a node and all the units within it. */
function headCounter({ tree, headPositions }) {
  const before = new Uint32Array(tree.nodes.length + 1);
  for (const position of headPositions) before[position + 1] += 1;
  for (let position = 1; position < before.length; position += 1) before[position] += before[position - 1];
  return (node) => before[node.end] - before[node.position];
}

/** One level of the tree: a unit's sub-units that hold anyone, then its own people. `unit` is null at the top. */
export async function listBranch(services, actor, { cursor, ...filter }) {
  const roster = await filteredRoster(services, actor, filter);
  const { scope, unitMembers, admits } = roster;
  const headCountOf = headCounter(roster);
  const subUnits = scope.children.filter(headCountOf);
  const members = unitMembers[scope.position].filter(admits);
  const { items, nextCursor } = pageOf(subUnits.concat(members), cursor);

  const nodes = items.filter((item) => item.unit);
  const people = await peopleOf(services, items.slice(nodes.length));
  return {
    unit: scope.unit,
    headCount: headCountOf(scope),
    items: [
      ...nodes.map((node) => ({ kind: 'unit', ...node.unit, headCount: headCountOf(node) })),
      ...people.map((person) => ({ kind: 'person', ...person })),
    ],
    nextCursor,
  };
}

/** Units depth first: those whose path matches `q`, of all or of the given `ids`. */
export async function listUnits(services, actor, { q, ids, cursor }) {
  const roster = await filteredRoster(services, actor, {});
  const headCountOf = headCounter(roster);
  const terms = termsOf(q);
  const isWanted = ({ unit, position }) =>
    unit && (ids?.includes(unit.id) ?? true) && terms.every((term) => roster.unitTexts[position].includes(term));
  const page = pageOf(roster.tree.nodes.filter(isWanted), cursor);
  return {
    ...page,
    items: page.items.map((node) => ({ ...node.unit, path: node.path, headCount: headCountOf(node) })),
  };
}

/** The titles that people hold, commonest first. */
export async function listRoles(services, actor, { q, cursor, ...filter }) {
  const { entries, admits, roleNames } = await filteredRoster(services, actor, filter);
  const counts = new Map();
  for (const entry of entries) {
    if (entry.roleKey && admits(entry)) counts.set(entry.roleKey, (counts.get(entry.roleKey) ?? 0) + 1);
  }
  const terms = termsOf(q);
  const roles = [...counts]
    .map(([key, headCount]) => ({ name: roleNames.get(key), headCount }))
    .filter(({ name }) => terms.every((term) => toSearchable(name).includes(term)))
    .sort((one, other) => other.headCount - one.headCount);
  return pageOf(roles, cursor);
}
