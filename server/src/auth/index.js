export { findSessions, startSession, checkToken } from './sessions.js';
export { addUser } from './users.js';
export { findUserByEmail, findUsers, linkUsersToPeople } from './usersSql.js';
export { disableUser } from './userChanges.js';
