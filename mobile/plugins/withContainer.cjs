const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const { withBlockedPermissions, withPermissions } = AndroidConfig.Permissions;

const NEEDED = ['android.permission.QUERY_ALL_PACKAGES'];

// Expo's template and libraries ask for these, for features that Inro does not use.
const UNNEEDED = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.VIBRATE',
];

const withoutCleartext = (config) =>
  withAndroidManifest(config, (project) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults).$['android:usesCleartextTraffic'] = 'false';
    return project;
  });

module.exports = (config) =>
  withPlugins(config, [[withPermissions, NEEDED], [withBlockedPermissions, UNNEEDED], withoutCleartext]);
