export { AccountScreen as default } from '../../../src/screens/settings/AccountScreen.js';
