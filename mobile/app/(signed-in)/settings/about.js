export { AboutScreen as default } from '../../../src/screens/settings/AboutScreen.js';
