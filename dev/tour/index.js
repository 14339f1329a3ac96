import { morningOffsetMs } from './morning.js';
import { launchChromium, openPhonePage } from '../chromium.js';
import { startScratchProduct } from '../scratchProduct.js';
import { browser, files } from './documents.js';
import { home, settings, signIn } from './entry.js';
import { chat, mail } from './messages.js';
import { calendar, contacts, directory } from './people.js';
import { administration, refusals } from './policy.js';
import { visitorOf } from './visitor.js';

const LOCALES = { en: 'en-GB', ja: 'ja-JP' };

// Each visit is one page load. The last changes the company's policy and the time.
const VISITS = [
  { path: '/', legs: [signIn, home, mail, chat, calendar, contacts, directory, files, browser, settings] },
  { path: '/nowhere', handle: 'rin', legs: [administration, refusals] },
];

/** Starts the sample product, and calls `atStop(name, page)` at every screen and main sheet of the app. */
export async function takeTour({ language = 'en', ...pageOptions }, atStop) {
  const product = await startScratchProduct();
  let chromium;
  try {
    chromium = await launchChromium();
    for (const { path, handle, legs } of VISITS) {
      const page = await openPhonePage(chromium, product.previewUrl + path, {
        token: handle && (await product.tokenFor(handle)),
        phone: { clockOffsetMs: morningOffsetMs },
        locale: LOCALES[language],
        ...pageOptions,
      });
      const visitor = await visitorOf(page, language, atStop);
      for (const leg of legs) await leg(visitor, product);
      await page.close();
    }
  } finally {
    await chromium?.close();
    await product.stop();
  }
}
