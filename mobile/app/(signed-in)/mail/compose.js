export { ComposeScreen as default } from '../../../src/screens/mail/writing/ComposeScreen.js';
