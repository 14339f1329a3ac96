export { PersonScreen as default } from '../../../src/screens/directory/PersonScreen.js';
