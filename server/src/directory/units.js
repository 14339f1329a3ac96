import { limits } from '@inro/rules/limits.js';
import { recordAudit } from '../audit/index.js';
import { newId } from '../platform/ids.js';
import { found, Problem } from '../platform/problem.js';
import { hasPeople } from './peopleSql.js';
import { deleteUnit, saveUnits, selectUnits } from './unitsSql.js';
import { buildTree, isWithin, nameKey } from './unitTree.js';
import { changeDirectory } from './versionSql.js';

const levelsWithin = (tree, node) =>
  tree.nodes.slice(node.position, node.end).reduce((most, { path }) => Math.max(most, path.length), 0) -
  node.path.length;

function checkPlace(tree, unit) {
  const node = tree.byId.get(unit.id);
  const parent = unit.parentId ? found(tree.byId.get(unit.parentId)) : tree.root;
  if (node && isWithin(parent, node)) {
    throw new Problem('invalid_request', { message: 'parentId: A unit cannot become its own ancestor' });
  }
  if (parent.path.length + 1 + (node ? levelsWithin(tree, node) : 0) > limits.unitDepth) {
    throw new Problem('limit_reached', { message: `Units go at most ${limits.unitDepth} levels deep.` });
  }
  if (parent.children.some((sibling) => sibling !== node && nameKey(sibling.unit.name) === nameKey(unit.name))) {
    throw new Problem('already_exists', { message: `A unit named ${unit.name} is already there.` });
  }
}

/** Renames or moves the unit with `unitId` or, without one, adds a unit. */
export const saveUnit = ({ db }, by, unitId, input) =>
  changeDirectory(db, by.tenant.id, async (tx) => {
    const tree = buildTree(await selectUnits(tx, by.tenant.id));
    const before = unitId
      ? found(tree.byId.get(unitId)).unit
      : { id: newId(), tenantId: by.tenant.id, parentId: null, sortOrder: tree.byId.size };
    const unit = { ...before, ...input };
    checkPlace(tree, unit);
    await saveUnits(tx, [unit]);
    await recordAudit(tx, by, unitId ? 'unit.changed' : 'unit.added', { unitId: unit.id });
    return unit;
  });

export const removeUnit = ({ db }, by, unitId) =>
  changeDirectory(db, by.tenant.id, async (tx) => {
    const node = found(buildTree(await selectUnits(tx, by.tenant.id)).byId.get(unitId));
    if (node.children.length > 0 || (await hasPeople(tx, unitId))) {
      throw new Problem('conflict', { message: 'Move or remove its units and people first, leavers included.' });
    }
    await deleteUnit(tx, unitId);
    await recordAudit(tx, by, 'unit.removed', { unitId });
  });
