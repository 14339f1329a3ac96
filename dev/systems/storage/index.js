export const startStorage = () => ({});
