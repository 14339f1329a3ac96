const { withAppBuildGradle } = require('expo/config-plugins');

const DEBUG_KEY_IN_RELEASE = /(release \{[^}]*?)signingConfig\s*=?\s*signingConfigs\.debug/;

// The template signs releases with its public debug key. Without that line, a release needs a key of its own.
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    gradle.modResults.contents = gradle.modResults.contents.replace(DEBUG_KEY_IN_RELEASE, '$1');
    return gradle;
  });
