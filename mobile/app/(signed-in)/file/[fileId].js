export { ViewerScreen as default } from '../../../src/screens/viewer/ViewerScreen.js';
