import { addUser } from '../../../server/src/auth/index.js';
import { tenantWithCode } from '../../../server/src/tenants/index.js';

const MESSAGES_SHOWN = 4;

export function addAccountControls(router, services, outbox) {
  router.get('/outbox', (_req, res) => res.json(outbox.messages.slice(-MESSAGES_SHOWN).reverse()));

  router.post('/invitations', async ({ body: { tenantCode, ...newcomer } }, res) => {
    const tenant = await tenantWithCode(services, tenantCode);
    res.json(await addUser(services, { tenant }, { ...newcomer, language: 'en' }));
  });
}
