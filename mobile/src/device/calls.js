export const callAdapters = () => ({});
