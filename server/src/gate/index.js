export { admitRequest, admitSession, admitToken } from './admit.js';
export { grantExtraTime, revokeExtraTime } from './extraTime.js';
export { watchAccess } from './watch.js';
