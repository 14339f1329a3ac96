/** What a check can find, short of a pass. All but `app_check_skipped` end the session. */
export const appListFindings = ['app_blocked', 'app_missing', 'app_check_failed', 'app_check_skipped'];

/**
 * Null when the phone passes, or else `{finding, packages}` with only the packages at fault.
 * `findInstalledApps(packages)` gives those that are installed, or null when it may not look.
 */
export async function checkAppList({ appListMode, appPackages }, { platform, findInstalledApps }) {
  if (appListMode === 'none') return null;
  if (platform !== 'android') return appListMode === 'allow' ? { finding: 'app_check_skipped', packages: [] } : null;

  const installed = await findInstalledApps(appPackages).catch(() => null);
  if (!installed) return { finding: 'app_check_failed', packages: [] };
  const blocks = appListMode === 'block';
  const present = new Set(installed);
  const packages = appPackages.filter((name) => present.has(name) === blocks);
  return packages.length > 0 ? { finding: blocks ? 'app_blocked' : 'app_missing', packages } : null;
}
