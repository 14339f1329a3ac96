const TOPIC = 'access';

/** Has every process pass a company's open connections, or one person's, through the gate again. */
export const announceAccessChange = ({ bus }, db, { tenantId, userId }) => bus.publish(db, TOPIC, { tenantId, userId });

export const onAccessChange = ({ bus }, handler) => bus.subscribe(TOPIC, handler);
