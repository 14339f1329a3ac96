export const chatDomain = {};
