export const startPolicy = () => ({});
