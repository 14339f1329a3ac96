export { HeldScreen as default } from '../src/screens/policy/HeldScreen.js';
