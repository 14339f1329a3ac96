export { EditContactScreen as default } from '../../../src/screens/contacts/ContactFormScreens.js';
