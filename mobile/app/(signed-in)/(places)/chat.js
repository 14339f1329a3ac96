export { ChatListScreen as default } from '../../../src/screens/chat/ChatListScreen.js';
