export const callsDomain = {};
