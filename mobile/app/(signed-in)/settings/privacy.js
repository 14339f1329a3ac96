export { PrivacyScreen as default } from '../../../src/screens/policy/PrivacyScreen.js';
