import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { after, before, describe, it } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { projectPath, runExpo } from '../../dev/expo.js';

const PROJECT = projectPath('mobile/android');
const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const nameOf = ({ $ }) => $['android:name'];
const readManifest = async (folder) => {
  const file = `${folder}/src/main/AndroidManifest.xml`;
  return existsSync(file) ? (await readAndroidManifestAsync(file).catch(() => ({}))).manifest : undefined;
};

const autolink = (command) =>
  JSON.parse(
    execFileSync('npx', ['--no', '--', 'expo-modules-autolinking', command, '--platform', 'android', '--json'], {
      cwd: projectPath('mobile'),
    }),
  );

describe('the generated Android project', () => {
  let manifest, application, expoModules;
  before(async () => {
    await runExpo('mobile', ['prebuild', '--platform', 'android', '--no-install', '--clean'], {
      environment: { INRO_SERVER_URL: 'https://inro.example', EXPO_NO_GIT_STATUS: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    manifest = await readManifest(`${PROJECT}/app`);
    [application] = manifest.application;
    expoModules = autolink('resolve').modules;
  });
  after(() => rmSync(PROJECT, { recursive: true, force: true }));

  it('asks for these permissions and no others, counting those of its libraries', async () => {
    const folders = [
      ...expoModules.flatMap(({ projects }) => projects),
      ...Object.values(autolink('react-native-config').dependencies).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => sourceDir);
    const manifests = [manifest, ...(await Promise.all(folders.map(readManifest)))];
    const asked = manifests.flatMap((each) => each?.['uses-permission'] ?? []);
    const removed = asked.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const held = new Set(asked.map(nameOf).filter((name) => !removed.includes(name)));
    assert.deepEqual([...held].map((name) => name.replace('android.permission.', '')).sort(), [
      'ACCESS_NETWORK_STATE',
      'ANSWER_PHONE_CALLS',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'QUERY_ALL_PACKAGES',
      'READ_CALL_LOG',
      'READ_PHONE_STATE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  it('allows no backup and no cleartext traffic', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    const rules = application.$['android:dataExtractionRules'].replace('@', '');
    assert.ok(existsSync(projectPath(`mobile/modules/inro-container/android/src/main/res/${rules}.xml`)));
    assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  });

  it("claims the server's three kinds of link", () => {
    const filter = application.activity
      .flatMap((activity) => activity['intent-filter'] ?? [])
      .find(({ $ }) => $?.['android:autoVerify'] === 'true');
    assert.deepEqual(
      filter.data.map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`).sort(),
      ['chat', 'directory', 'file'].map((kind) => `https://inro.example/${kind}/`),
    );
  });

  it('lets only the system bind the call-screening service', () => {
    const service = application.service.find((each) => nameOf(each) === 'app.inro.calls.ScreeningService');
    assert.equal(service.$['android:permission'], 'android.permission.BIND_SCREENING_SERVICE');
  });

  it('links our own native modules', () => {
    const ours = expoModules.map(({ packageName }) => packageName).filter((name) => name.startsWith('inro-'));
    assert.deepEqual(ours.sort(), ['inro-browser', 'inro-calls', 'inro-container']);
  });

  it('signs only the debug build with the debug key', () => {
    assert.equal(readFileSync(`${PROJECT}/app/build.gradle`, 'utf8').match(/signingConfigs\.debug/g).length, 1);
  });
});
