import { after, afterEach, before } from 'node:test';
import { chromiumPath, launchChromium, openPhonePage } from '../../dev/chromium.js';
import { freePort } from '../../dev/ports.js';
import { startPreviewServer } from '../../dev/preview/server.js';
import { startInro } from './inro.js';
import { needs } from './programs.js';

export const needsChromium = (...programs) => needs(chromiumPath ?? 'chromium', ...programs);

/** The built preview in Chromium, talking to `inro`. */
export async function startPhones(inro, launchOptions) {
  const preview = await startPreviewServer({ port: await freePort(), serverUrl: inro.url });
  const browser = await launchChromium(launchOptions);
  return {
    url: preview.url,
    browser,
    /** A phone of its own, signed in as `person` unless that is null. */
    open: (person, { path = '/', ...options } = {}) =>
      openPhonePage(browser, preview.url + path, { token: person?.token, ...options }),
    closeAll: () => Promise.all(browser.contexts().map((context) => context.close())),
    async stop() {
      await browser.close();
      preview.stop();
    },
  };
}

/** A server and phones for the suite that calls it. Both are filled in before its first test. */
export function setUpPhones() {
  const [inro, phones] = [{}, {}];
  before(async () => {
    Object.assign(inro, await startInro());
    Object.assign(phones, await startPhones(inro));
  });
  afterEach(() => phones.closeAll());
  after(async () => {
    await phones.stop?.();
    await inro.stop?.();
  });
  return { inro, phones };
}

/** Screens further down the stack stay in the page, so these look only at what shows. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });
export const see = (page, text, options) => shown(page, text, options).first().waitFor();
export const seeNo = (page, text, options) => shown(page, text, options).first().waitFor({ state: 'detached' });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const longPress = (locator) => locator.click({ delay: 700 });

export const setPhone = (page, state) => page.evaluate((change) => window.phone.setState(change), state);
export const phoneState = (page) => page.evaluate(() => window.phone.getState());
