export const linksDomain = {};
