export const startDav = () => ({});
