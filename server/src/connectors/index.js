export { AccountRejected, connectorOf, findAccount, listAccounts, removeAccount, saveAccount } from './accounts.js';
export { accountFetch, authorizationOf, dispatcherFor, guardedFetch } from './http.js';
export { checkedTarget } from './network.js';
export { saveClientSecret } from './oauth.js';
export { discoverIssuer } from './openId.js';
export { withAccount } from './withAccount.js';
