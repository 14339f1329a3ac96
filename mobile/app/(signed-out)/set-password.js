export { SetPasswordScreen as default } from '../../src/screens/auth/SetPasswordScreen.js';
