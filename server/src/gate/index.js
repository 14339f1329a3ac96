export { admitRequest, admitSession, admitToken } from './admit.js';
export { watchAccess } from './watch.js';
