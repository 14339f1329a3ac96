import { companyApps, usesGateway } from '@inro/rules/companyApps.js';
import { SECOND } from '@inro/rules/limits.js';
import { findAccount } from '../../connectors/index.js';
import { hashSecret, newId } from '../../platform/ids.js';
import { currentPolicy } from '../../policy/index.js';
import {
  consumeRecord,
  deleteGrantRecords,
  deleteRecord,
  selectRecord,
  selectRecordByUid,
  upsertRecord,
} from './sql.js';

export const sealedRecords = { table: 'openid_records', column: 'sealed_payload', purpose: 'openid record' };

// A grant is named after its session, so that it and its tokens are deleted with that session.
export const newGrantId = (session) => `${session.id}.${newId()}`;
export const sessionIdOfGrant = (grantId) => grantId?.split('.')[0];

/** Clients are the tenant's oidc apps. Their shared credentials are the client id and secret. */
async function findClient(services, tenant, clientId) {
  const apps = companyApps(await currentPolicy(services.db, tenant.id)).filter((app) => !usesGateway(app));
  for (const app of apps) {
    const account = await findAccount(services, { tenant, user: { id: '' } }, app);
    if (account?.username !== clientId) continue;
    return {
      client_id: clientId,
      client_secret: account.password,
      redirect_uris: app.options.redirectUris ?? [app.baseUrl],
    };
  }
}

/** oidc-provider's adapter for one of its models, confined to one tenant. */
export function createStore(services, tenant, model, { InvalidGrant }) {
  if (model === 'Client') return { find: (clientId) => findClient(services, tenant, clientId) };

  const { db, clock, sealer } = services;
  const hash = (id) => hashSecret(`${tenant.id} ${model} ${id}`);
  const open = (row) => row && { ...sealer.openJson(sealedRecords.purpose, row.sealedPayload), consumed: row.consumed };
  return {
    upsert(id, payload, seconds) {
      const grantId = model === 'Grant' ? id : payload.grantId;
      return upsertRecord(db, {
        idHash: hash(id),
        uidHash: model === 'Session' ? hash(payload.uid) : null,
        sessionId: sessionIdOfGrant(grantId),
        grantId,
        sealedPayload: sealer.sealJson(sealedRecords.purpose, payload),
        expiresAt: new Date(clock.now() + seconds * SECOND),
      });
    },
    find: async (id) => open(await selectRecord(db, hash(id))),
    findByUid: async (uid) => open(await selectRecordByUid(db, hash(uid))),
    async consume(id) {
      if (!(await consumeRecord(db, hash(id)))) throw new InvalidGrant('already used');
    },
    destroy: (id) => deleteRecord(db, hash(id)),
    revokeByGrantId: (grantId) => deleteGrantRecords(db, grantId),
  };
}
