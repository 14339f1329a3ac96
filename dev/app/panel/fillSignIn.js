import * as en from '@inro/mobile/src/i18n/en/index.js';
import * as ja from '@inro/mobile/src/i18n/ja/index.js';

const PATIENCE_MS = 20_000;

/** Types a login into the app's own Sign-in screen, so the app needs no door for it. */
export async function fillSignIn(appWindow, { tenantCode, email, password }) {
  const named = (wordsOf) =>
    [...appWindow.document.querySelectorAll('input, button')].find(
      (element) =>
        element.checkVisibility() && [en, ja].map(wordsOf).includes(element.ariaLabel ?? element.textContent),
    );

  async function type(wordsOf, text) {
    const deadline = Date.now() + PATIENCE_MS;
    while (!named(wordsOf)) {
      if (Date.now() > deadline) throw new Error(`The app shows no ${wordsOf(en)} field.`);
      await new Promise(requestAnimationFrame);
    }
    // React watches the element's own `value`, and would take a change made there for its own.
    Reflect.set(appWindow.HTMLInputElement.prototype, 'value', text, named(wordsOf));
    named(wordsOf).dispatchEvent(new appWindow.Event('input', { bubbles: true }));
  }

  const change = named(({ auth }) => auth.company.change);
  if (!change && !named(({ auth }) => auth.company.code)) throw new Error('Go to Sign-in first: sign out in Settings.');
  change?.click();
  await type(({ auth }) => auth.company.code, tenantCode);
  named(({ common }) => common.continue).click();
  await type(({ auth }) => auth.email, email);
  await type(({ auth }) => auth.password, password);
}
