export { ContactScreen as default } from '../../../src/screens/contacts/ContactScreen.js';
