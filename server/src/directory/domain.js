export const directoryDomain = {};
