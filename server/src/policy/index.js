export { changePolicy, policyHistory, rollBackPolicy, versionSchema } from './changes.js';
export { periodsOf } from './hours.js';
export { policyEventFor, policyEventSince } from './push.js';
export { currentPolicy } from './sql.js';
