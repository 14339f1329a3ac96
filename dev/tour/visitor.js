import * as en from '@inro/mobile/src/i18n/en/index.js';
import * as ja from '@inro/mobile/src/i18n/ja/index.js';
import { createInstance } from 'i18next';

const resources = { en: { translation: en }, ja: { translation: ja } };

/** Gives a function that waits until nothing is loading or moving. */
function watchActivity(page) {
  const pending = new Set();
  page.on('request', (request) => request.resourceType() === 'xhr' && pending.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => pending.delete(request));
  const holdsStill = () =>
    page.evaluate(async () => {
      const before = document.body.innerHTML;
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      return document.body.innerHTML === before;
    });
  return async function settle() {
    do await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    while (!(await holdsStill()) || pending.size > 0);
  };
}

/** What a person does on a page, in the app's words for it. `atStop(name, page)` is called once a stop has settled. */
export async function visitorOf(page, language, atStop) {
  const t = await createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } });
  const settle = watchActivity(page);
  // A sheet comes last in the page, and so wins over the screen under it.
  const named = (role, name, exact) => page.getByRole(role, { name, exact }).last();
  const press = (key, values) => named('button', t(key, values), true).click();
  const open = (words) => named('button', words).click();

  /** `proof` is a text or a locator that only this stop shows. */
  async function stop(name, proof) {
    await (proof.waitFor ? proof : page.getByText(proof)).filter({ visible: true }).first().waitFor();
    await settle();
    await atStop(name, page);
  }

  return {
    page,
    t,
    named,
    press,
    open,
    stop,
    back: () => press('common.back'),
    hold: (locator) => locator.click({ delay: 700 }),
    type: (key, text) => page.getByLabel(t(key), { exact: true }).filter({ visible: true }).last().fill(text),
    setPhone: (state) => page.evaluate((change) => window.phone.setState(change), state),
    async goTo(place) {
      await press('shell.menu.title');
      await named('menuitem', t(`common.places.${place}`)).click();
    },
    /** Stops at the sheet that is opening, and closes it. */
    async sheet(name) {
      await stop(name, page.getByRole('dialog'));
      await page.keyboard.press('Escape');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  };
}
