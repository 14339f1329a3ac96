import { button, field } from './phones.js';

/** The page of the tab that shows, once it can open pop-ups. */
export const webPage = (page) => page.frameLocator('div:not([aria-hidden="true"]) > div > iframe[data-ready]');

export async function typeAddress(page, address) {
  await field(page, 'Address').click();
  await field(page, 'Address').fill(address);
  await field(page, 'Address').press('Enter');
}

export const seeTabs = (page, count) => button(page, `Tabs, ${count} open`).waitFor();

export async function chooseFromMenu(page, action) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

export const pressBackButton = (page) =>
  page.evaluate(() => window.phone.setState(({ backPresses }) => ({ backPresses: backPresses + 1 })));
