export { NewGroupScreen as default } from '../../../src/screens/chat/NewGroupScreen.js';
