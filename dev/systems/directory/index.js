export const startDirectory = () => ({});
