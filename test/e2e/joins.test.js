import { after, before, describe, it } from 'node:test';
import { launchChromium, openPhonePage } from '../../dev/chromium.js';
import { aozora, SAMPLE_PASSWORD } from '../../dev/sample/companies.js';
import { startScratchProduct } from '../../dev/scratchProduct.js';
import { visitorOf } from '../../dev/tour/visitor.js';
import { changePolicy, currentPolicy } from '../../server/src/policy/index.js';
import { webPage } from '../helpers/browserScreen.js';
import { button, field, needsChromium, see, seeNo, setPhone } from '../helpers/phones.js';
import { signInByHand } from '../helpers/signIn.js';

const MIKA = { tenantCode: aozora.code, email: aozora.people[0].email, password: SAMPLE_PASSWORD };

describe('one feature leads to another', needsChromium(), () => {
  let product, browser, page, mika, expensesUrl;

  before(async () => {
    [product, browser] = await Promise.all([startScratchProduct(), launchChromium()]);
    page = await openPhonePage(browser, product.previewUrl, { token: await product.tokenFor('mika') });
    mika = await visitorOf(page, 'en');
    const { connectors } = await currentPolicy(product.services.db, product.companies.aozora.tenant.id);
    expensesUrl = connectors.find(({ id }) => id === 'expenses').baseUrl;
  });
  after(async () => {
    await browser?.close();
    await product?.stop();
  });

  const seeMailTo = (address) => button(page, `Remove ${address}`).waitFor();
  const seeFirstPage = () => mika.named('img', 'Page 1', true).waitFor();
  const currentLink = () => `inro:/${new URL(page.url()).pathname}`;
  const follow = (link) => mika.named('link', link).click();

  async function search(words) {
    await mika.goTo('settings');
    await mika.named('tab', 'Home').click();
    await mika.press('common.search');
    await page.getByRole('searchbox').fill(words);
  }

  async function signInAgain(tappedLink) {
    await mika.goTo('settings');
    await mika.press('common.signOut');
    await button(page.getByRole('dialog'), 'Sign out').click();
    await field(page, 'Company code').waitFor();
    await setPhone(page, { tappedLink: { url: tappedLink } });
    await see(page, 'Sign in to open your link.');
    await signInByHand(page, MIKA);
  }

  it('from Home’s search to messages, mail, contacts, chats and people, and on to writing mail', async () => {
    await search('minato');
    await mika.open('wants the quote');
    await see(page, 'That works for them.');
    await mika.back();
    await mika.open('Request for quotation');
    await see(page, 'Spring range.csv');
    await mika.back();
    await mika.open('Satomi Endo');
    await mika.press('common.places.mail');
    await seeMailTo('endo@minato-foods.example');

    await search('launch');
    await mika.open(/^Launch planning/);
    await see(page, 'Three facings each');
    await mika.back();
    await page.getByRole('searchbox').fill('xylophone');
    await see(page, 'No matches');
    await page.getByRole('searchbox').fill('sales east');
    await button(page, 'More people').click();
    await button(page, 'Remove People').waitFor();
    await mika.open('Yui Takahashi');
    await mika.press('common.places.mail');
    await seeMailTo('yui.takahashi@aozora.example');
  });

  it('from Files to a mail, and from that to the Viewer and a company app, signed in', async () => {
    await page.goto(`/mail/compose?${new URLSearchParams({ to: MIKA.email, subject: 'Claims', body: expensesUrl })}`);
    await mika.press('mail.attach');
    for (const choice of ['Choose from Files', 'Company documents', 'Warehouse plan.png']) await mika.open(choice);
    await button(page, 'Remove Warehouse plan.png').waitFor();
    await mika.press('mail.send');
    await see(page, 'Mail sent');
    await mika.goTo('mail');
    await mika.open('Claims');
    await mika.open('Warehouse plan.png');
    await seeFirstPage();
    await mika.back();
    await follow(expensesUrl);
    await see(webPage(page), 'Mika Sato');
  });

  it('from links in a chat to a person, a new mail and a company app, and not off the list', async () => {
    await search('Aya Kobayashi');
    await mika.open('Controller');
    await see(page, 'aya.kobayashi@aozora.example');
    const person = `${product.previewUrl}/api${new URL(page.url()).pathname}`;
    await mika.press('common.places.chat');
    await mika.type('chat.message', `${person} lena@nordfisk.example https://fares.example/ ${expensesUrl}`);
    await mika.press('chat.send');
    await follow(person);
    await see(page, 'aya.kobayashi@aozora.example');
    await mika.back();
    await follow('lena@nordfisk.example');
    await seeMailTo('lena@nordfisk.example');
    await mika.back();
    await follow('https://fares.example/');
    await see(page, 'Site not permitted');
    await follow(expensesUrl);
    await see(webPage(page), 'My claims');
  });

  it('from app links to a file and a person, through Sign-in', async () => {
    await search('Alice Carter');
    await mika.open('Alice Carter');
    await mika.press('contacts.openCard');
    await seeFirstPage();
    await signInAgain(currentLink());
    await seeFirstPage();

    await search('Rin Abe');
    await mika.open('IT administrator');
    await button(page, 'Call').waitFor();
    await signInAgain(currentLink());
    await see(page, 'rin.abe@aozora.example');
  });

  it('from Home’s search to nothing that the policy has withdrawn', async () => {
    await search('minato');
    await see(page, 'wants the quote');
    await changePolicy(product.services, product.companies.aozora, { features: { chat: false } });
    await seeNo(page, 'wants the quote');
    await see(page, 'Satomi Endo');
  });
});
