export { MailListScreen as default } from '../../../src/screens/mail/MailListScreen.js';
