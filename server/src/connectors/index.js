export { AccountRejected, connectorOf, findAccount, saveAccount, withAccount } from './accounts.js';
export { accountFetch, dispatcherFor, guardedFetch } from './http.js';
export { checkedTarget } from './network.js';
export { discoverIssuer } from './openId.js';
