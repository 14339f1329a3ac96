import { chromium } from 'playwright-core';
import which from 'which';

const NAMES = [
  process.env.CHROMIUM_PATH,
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const chromiumPath = NAMES.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);

// Sample hosts lead to this machine, and no other name resolves.
const ONLY_THIS_MACHINE =
  'MAP *.example 127.0.0.1, MAP *.localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

export const launchChromium = ({ args = [], ...options } = {}) =>
  chromium.launch({
    executablePath: chromiumPath,
    args: ['--disable-quic', `--host-resolver-rules=${ONLY_THIS_MACHINE}`, ...args],
    ...options,
  });

/** A page that plays a phone. `token` signs it in beforehand, and `phone` sets up the stand-in device. */
export async function openPhonePage(browser, url, { token, phone, small, ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: small ? { width: 320, height: 640 } : { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    baseURL: url,
    ...contextOptions,
  });
  const page = await context.newPage();
  await page.addInitScript(
    (setUp) => {
      // The window has a name from the second load on.
      if (globalThis.name || globalThis.origin !== setUp.origin || globalThis.parent !== globalThis) return;
      globalThis.phoneSetUp = setUp.phone;
      if (setUp.token) globalThis.sessionStorage.setItem('token', setUp.token);
    },
    { token, phone, origin: new URL(url).origin },
  );
  await page.goto(url);
  return page;
}
