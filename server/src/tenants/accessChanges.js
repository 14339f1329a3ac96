import { raiseAccessVersion } from './sql.js';

const TOPIC = 'access';

/** Has every process pass a company's open connections, or one person's, through the gate again. */
export async function announceAccessChange({ bus }, db, { tenantId, userId }) {
  if (!userId) await raiseAccessVersion(db, tenantId);
  await bus.publish(db, TOPIC, { tenantId, userId });
}

export const onAccessChange = ({ bus }, handler) => bus.subscribe(TOPIC, handler);
