export { SignatureScreen as default } from '../../../src/screens/mail/SignatureScreen.js';
