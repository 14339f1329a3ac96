export const filesDomain = {};
