const { AndroidConfig, withAndroidManifest, withAppDelegate, withPlugins } = require('expo/config-plugins');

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

const APPLICATION = {
  'android:usesCleartextTraffic': 'false',
  // From Android 12 on, `allowBackup` does not stop a transfer to a new phone. The rules are in modules/inro-container.
  'android:dataExtractionRules': '@xml/inro_extraction_rules',
};

const withSealedApplication = (config) =>
  withAndroidManifest(config, (project) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults).$, APPLICATION);
    return project;
  });

const APP_DELEGATE = /class AppDelegate\b.*\{\n/;

// The app delegate is the last responder that builds a text menu. `.lookup` holds Translate and Search Web too.
const TRIM_TEXT_MENUS = `  public override func buildMenu(with builder: UIMenuBuilder) {
    super.buildMenu(with: builder)
    for menu: UIMenu.Identifier in [.share, .lookup, .learn] { builder.remove(menu: menu) }
  }

`;

const withoutSharingOnIos = (config) =>
  withAppDelegate(config, (project) => {
    const source = project.modResults.contents.replace(TRIM_TEXT_MENUS, '');
    if (!APP_DELEGATE.test(source)) throw new Error('Found no AppDelegate class to take Share off text menus in.');
    project.modResults.contents = source.replace(APP_DELEGATE, (opening) => opening + TRIM_TEXT_MENUS);
    return project;
  });

module.exports = (config) =>
  withPlugins(config, [
    [withPermissions, NEEDED],
    [withBlockedPermissions, UNNEEDED],
    withSealedApplication,
    withoutSharingOnIos,
  ]);
