import { attachmentSource } from './attachments.js';
import { routes } from './routes.js';
import { keepSearchIndex } from './searchIndex.js';
import { relaySignals } from './signals.js';
import { chatSocket } from './socket.js';

export const chatDomain = {
  routes,
  listeners: [chatSocket],
  fileSources: [attachmentSource],
  start: [relaySignals, keepSearchIndex],
};
