export { issueToken, listDevices, revokeDevices } from './devices.js';
export { checkToken, findSessions, startSession } from './sessions.js';
export { limitRequests } from './signInLimits.js';
export { companyAllowing } from './signInMethods.js';
export { changeUser, disableUser } from './userChanges.js';
export { addUser, inviteUser, listAccounts } from './users.js';
export { findUserByEmail, findUsers, findUsersByEmail, linkUsersToPeople } from './usersSql.js';
