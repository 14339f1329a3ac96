export { NewContactScreen as default } from '../../../src/screens/contacts/ContactFormScreens.js';
