export const mailDomain = {};
