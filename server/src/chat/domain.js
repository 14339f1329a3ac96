import { chatSocket } from './socket.js';

export const chatDomain = { listeners: [chatSocket] };
