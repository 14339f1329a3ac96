export const startMail = () => ({});
