export { NewChatScreen as default } from '../../../src/screens/chat/NewChatScreen.js';
