import { selectPhoneHolders } from './peopleSql.js';
import { selectUnits } from './unitsSql.js';
import { buildTree } from './unitTree.js';
import { readDirectory } from './versionSql.js';

/** Everyone who has a number and has not left, as `{name, company, unitPath, phones}`. */
export const listPhoneHolders = (db, tenantId) =>
  readDirectory(db, tenantId, async (tx) => {
    const { byId } = buildTree(await selectUnits(tx, tenantId));
    const people = await selectPhoneHolders(tx, tenantId);
    return people.map(({ name, company, unitId, phones }) => ({
      name,
      company,
      unitPath: byId.get(unitId).path,
      phones,
    }));
  });
