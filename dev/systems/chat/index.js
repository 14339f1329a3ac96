export const startChat = () => ({});
