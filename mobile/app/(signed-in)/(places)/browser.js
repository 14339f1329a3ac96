export { BrowserScreen as default } from '../../../src/screens/browser/BrowserScreen.js';
