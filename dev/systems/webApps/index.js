export const startWebApps = () => ({});
