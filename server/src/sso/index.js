export { unlinkIdentity } from './identities.js';
export { removeSsoSettings, saveSsoSettings, showSsoSettings } from './settings.js';
