export const ssoDomain = {};
