import { routes } from './routes.js';

function reportMissingApps({ settings, log }) {
  // Phones verify only https links.
  if (!settings.publicUrl.startsWith('https:')) return;
  if (settings.androidCertFingerprints.length === 0) {
    log.warn('ANDROID_CERT_FINGERPRINTS is not set, so Android opens app links in its browser first');
  }
  if (!settings.appleAppId) log.warn('APPLE_APP_ID is not set, so iOS opens app links in its browser first');
}

export const linksDomain = { routes, start: reportMissingApps };
