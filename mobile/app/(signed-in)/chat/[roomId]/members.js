export { MembersScreen as default } from '../../../../src/screens/chat/MembersScreen.js';
