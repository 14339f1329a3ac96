import { saveAccount } from '../../server/src/connectors/index.js';
import { newId } from '../../server/src/platform/ids.js';

export const newAccount = () => ({ username: newId(), password: newId() });

/** Gives the company a storage connector for each of `drives`, a map from id to address, with one shared account. */
export async function connectStorage({ services }, company, drives, account) {
  const connectors = Object.entries(drives).map(([id, baseUrl]) => ({ id, type: 'storage', baseUrl }));
  await company.setPolicy({ connectors });
  for (const { id } of connectors) await saveAccount(services, company, { connectorId: id, ...account });
}

/** The FileItem that these names lead to, from the top. */
export async function fileAt(person, ...names) {
  let item;
  for (const name of names) {
    const { body } = await person.get(`/files?${new URLSearchParams({ folder: item?.id ?? '', q: name })}`);
    item = body.items.find((candidate) => candidate.name === name);
  }
  return item;
}
