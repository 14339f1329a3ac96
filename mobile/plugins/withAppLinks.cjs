const { linkKinds } = require('@inro/rules/links.js');

/** Claims the server's app links. The systems verify only https, so a build for a local server has just inro://. */
module.exports = function withAppLinks(config) {
  const { protocol, hostname, host } = new URL(config.extra.serverUrl);
  if (protocol !== 'https:') return config;
  const filter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: linkKinds.map((kind) => ({ scheme: 'https', host: hostname, pathPrefix: `/${kind}/` })),
  };
  return {
    ...config,
    android: { ...config.android, intentFilters: [filter] },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
  };
};
