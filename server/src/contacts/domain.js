export const contactsDomain = {};
