import { brand, palettes } from './src/theme/tokens.js';

const serverUrl = process.env.INRO_SERVER_URL;
if (!serverUrl) throw new Error("Set INRO_SERVER_URL to your server's PUBLIC_URL.");

const appId = process.env.INRO_APP_ID ?? 'app.inro';

export default {
  name: 'Inro',
  slug: 'inro',
  scheme: 'inro',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: brand.paper },
  },
  ios: { bundleIdentifier: appId },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Android 10 brought the call-screening role, and stopped background apps from reading the clipboard.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: 'Inro uses Face ID to unlock your work.' }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
    './plugins/withContainer.cjs',
    './plugins/withAppLinks.cjs',
    './plugins/withCalls.cjs',
    './plugins/withoutDebugSigning.cjs',
  ],
  extra: { serverUrl },
};
