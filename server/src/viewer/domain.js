export const viewerDomain = {};
