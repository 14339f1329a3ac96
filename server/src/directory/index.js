export { importDirectory } from './import/importDirectory.js';
export { selectByPhone as findPeopleByPhone } from './peopleSql.js';
export { listPhoneHolders } from './phoneHolders.js';
export { selectUnits as findUnits } from './unitsSql.js';
export { directoryVersion } from './versionSql.js';
