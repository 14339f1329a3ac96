export { ConversationScreen as default } from '../../../../src/screens/chat/ConversationScreen.js';
