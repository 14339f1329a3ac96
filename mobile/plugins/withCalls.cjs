const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const inAndroid = (names) => names.map((name) => `android.permission.${name}`);

const NEEDED = inAndroid(['SYSTEM_ALERT_WINDOW', 'READ_PHONE_STATE', 'READ_CALL_LOG', 'ANSWER_PHONE_CALLS']);
// With READ_CONTACTS, Android would pass the person's own contacts through screening too, and family would be blocked.
const NEVER_HELD = inAndroid(['WRITE_CALL_LOG', 'WRITE_CONTACTS', 'READ_CONTACTS']);

const listeningFor = (action) => [{ action: [{ $: { 'android:name': action } }] }];

const COMPONENTS = {
  service: {
    $: {
      'android:name': 'app.inro.calls.ScreeningService',
      'android:permission': 'android.permission.BIND_SCREENING_SERVICE',
      'android:exported': 'true',
    },
    'intent-filter': listeningFor('android.telecom.CallScreeningService'),
  },
  receiver: {
    $: { 'android:name': 'app.inro.calls.PhoneStateReceiver', 'android:exported': 'true' },
    'intent-filter': listeningFor('android.intent.action.PHONE_STATE'),
  },
  activity: {
    $: {
      'android:name': 'app.inro.calls.LockScreenActivity',
      'android:exported': 'false',
      'android:showWhenLocked': 'true',
      'android:excludeFromRecents': 'true',
      'android:launchMode': 'singleInstance',
      'android:taskAffinity': '',
      'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
    },
  },
};

function addComponents(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [kind, component] of Object.entries(COMPONENTS)) {
    const others = (application[kind] ?? []).filter(({ $ }) => $['android:name'] !== component.$['android:name']);
    application[kind] = [...others, component];
  }
  return config;
}

module.exports = function withCalls(config) {
  const { withPermissions, withBlockedPermissions } = AndroidConfig.Permissions;
  return withAndroidManifest(withBlockedPermissions(withPermissions(config, NEEDED), NEVER_HELD), addComponents);
};
