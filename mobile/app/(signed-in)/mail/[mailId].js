export { MailScreen as default } from '../../../src/screens/mail/reading/MailScreen.js';
