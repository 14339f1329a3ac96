import { addUser, findUserByEmail, revokeDevices } from '../../../server/src/auth/index.js';
import { tenantWithCode } from '../../../server/src/tenants/index.js';

const MESSAGES_SHOWN = 5;

/** The panel's side of accounts: what was sent, inviting a newcomer, and revoking a lost phone. */
export function addAccountControls(router, services, outbox) {
  router.get('/outbox', (_req, res) => res.json(outbox.messages.slice(-MESSAGES_SHOWN).reverse()));

  router.post('/accounts/invite', async ({ body: { tenantCode, ...newcomer } }, res) => {
    const tenant = await tenantWithCode(services, tenantCode);
    res.json(await addUser(services, { tenant }, { ...newcomer, language: 'en' }));
  });

  router.post('/accounts/revoke', async ({ body: { tenantCode, email } }, res) => {
    const tenant = await tenantWithCode(services, tenantCode);
    const { id: userId } = await findUserByEmail(services.db, tenant.id, email);
    await revokeDevices(services, { tenant }, { userId });
    res.json({});
  });
}
