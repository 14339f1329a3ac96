export const browserDomain = {};
