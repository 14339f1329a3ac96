export { AdminPolicyScreen as default } from '../../../src/screens/policy/AdminPolicyScreen.js';
