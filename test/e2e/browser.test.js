import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { chooseFromMenu, pressBackButton, seeTabs, typeAddress, webPage } from '../helpers/browserScreen.js';
import { answerWith, appsPolicy, startSite } from '../helpers/companyApps.js';
import { eventually } from '../helpers/eventually.js';
import { startInro } from '../helpers/inro.js';
import { button, field, needsChromium, phoneState, see, seeNo, setPhone, startPhones } from '../helpers/phones.js';

const HTML = { 'content-type': 'text/html' };

const claimPages = (offList) => ({
  '/': (req, res) =>
    res.writeHead(200, HTML).end(`<title>Claim</title><p>Signed in as ${req.headers['remote-user']}</p>
      <input aria-label="Purpose"><input aria-label="Approver" id="approver"><input type="file" aria-label="Receipt">
      <button onclick="window.open('/picker')">Pick</button>
      <p><a href="/help">Help</a> <a href="/rates">Rates</a> <a href="/rates" target="_blank">Prices</a>
      <p><a href="${offList}">By link</a> <a href="/away">By redirect</a> <a href="sms:0312345678">By scheme</a>
      <form method="post" action="${offList}"><button>By form</button></form>
      <button onclick="window.open('${offList}')">By pop-up</button>
      <button onclick="document.body.appendChild(document.createElement('iframe')).src = '${offList}'">By frame</button>`),
  '/picker': `<title>Picker</title><button onclick="window.open('/picker')">Deeper</button>
    <button onclick="opener.document.getElementById('approver').value = 'Aya'; window.close()">Aya</button>`,
  '/help': '<title>Help</title>How to claim',
  '/rates': answerWith({ 'content-type': 'text/csv', 'content-disposition': 'attachment; filename=Rates.csv' }, 'a,b'),
  '/away': answerWith({ location: offList }, '', 302),
});

describe('the secure browser', needsChromium(), () => {
  let inro, phones, claims, offList, untrusted;
  before(async () => {
    inro = await startInro();
    phones = await startPhones(inro);
    offList = await startSite('elsewhere');
    untrusted = await startSite('untrusted', {}, { secure: true });
    claims = await startSite('claims', claimPages(offList.origin));
  });
  afterEach(() => phones.closeAll());
  after(async () => {
    await phones?.stop();
    await Promise.all([inro, claims, offList, untrusted].map((started) => started?.stop()));
  });

  async function openClaims(options) {
    const company = await inro.addCompany({
      policy: appsPolicy([claims, { signOn: 'header' }], [untrusted, { signOn: 'none' }]),
    });
    const person = await company.addPerson();
    const page = await phones.open(person, options);
    await page.getByRole('button', { name: /^claims/ }).click();
    const web = webPage(page);
    return { company, person, page, web, tap: (text) => web.getByText(text, { exact: true }).click() };
  }

  it('signs in to a company app, whose pop-ups keep their parent and close with it', async () => {
    const { page, person, web, tap } = await openClaims();
    await web.getByText(`Signed in as ${person.email}`).waitFor();
    assert.equal(await field(page, 'Address').inputValue(), 'claims.hinode.example');
    await web.getByLabel('Purpose').fill('Taxi');

    await pressBackButton(page);
    await see(page, /Good \w+, Emi/);
    await page.getByRole('button', { name: /^claims/ }).click();

    await tap('Pick');
    await see(page, 'Pop-up of Claim');
    await tap('Aya');
    await seeTabs(page, 1);
    assert.deepEqual(
      [await web.getByLabel('Purpose').inputValue(), await web.getByLabel('Approver').inputValue()],
      ['Taxi', 'Aya'],
    );

    await tap('Pick');
    for (let tabs = 2; tabs <= 6; tabs += 1) {
      await seeTabs(page, tabs);
      await tap('Deeper');
    }
    await see(page, 'Pop-ups can go up to 5 deep.');
    await pressBackButton(page);
    await button(page, 'Tabs, 5 open').click();
    await button(page, 'Close Picker').nth(1).click();
    await eventually(async () => assert.equal(await button(page, 'Close Picker').count(), 1));
    await button(page, 'Close Claim').click();
    await seeNo(page, 'Picker');
    await eventually(() => assert.equal(page.frames().length, 1));
  });

  it('refuses each way off the list, and a site that leaves the list while it is open', async () => {
    const { page, company, web, tap } = await openClaims();
    for (const way of ['By link', 'By form', 'By pop-up', 'By redirect']) {
      await tap(way);
      await page.getByRole('heading', { name: 'Site not permitted' }).waitFor();
      await see(page, `${offList.host} is not on your company’s list`);
      await button(page, 'Go back').click();
      await seeTabs(page, 1);
    }
    await typeAddress(page, offList.host);
    await see(page, 'Site not permitted', { exact: true });
    await field(page, 'Address').blur();
    await tap('By frame');
    await see(page, `Site not permitted: ${offList.host}`);
    await tap('By scheme');
    await see(page, 'Links cannot open other apps');
    assert.equal(offList.requests.length, 0);

    await web.getByLabel('Purpose').evaluate(() => window.open('').document.write('A printout'));
    await seeTabs(page, 2);
    await company.setPolicy({ browserAllowlist: [] });
    await page.getByRole('heading', { name: 'Site not permitted' }).waitFor();
    await eventually(() => assert.equal(page.frames().length, 1));
    await eventually(async () =>
      assert.ok((await phoneState(page)).fence.every((source) => !source.includes('.web.'))),
    );
  });

  it('blocks downloads and uploads without losing the page, and offers the viewer', async () => {
    const { page, web, tap } = await openClaims();
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await web.getByLabel('Purpose').fill('Taxi');
    await tap('Prices');
    await see(page, 'Downloads are blocked');
    await seeTabs(page, 1);
    await web.getByLabel('Receipt').click();
    await see(page, 'Web pages cannot take files from this phone');

    await tap('Rates');
    await button(page, 'Open in viewer').click();
    await page.getByRole('heading', { name: 'Rates.csv' }).waitFor();
    await button(page, 'Back').click();
    assert.equal(await web.getByLabel('Purpose').inputValue(), 'Taxi');
    assert.deepEqual(downloads, []);
  });

  it('goes back and forward, keeps bookmarks, explains failures, and is erased at sign-out', async () => {
    const { page, person, web, tap } = await openClaims({ phone: { canFence: false } });
    await see(page, 'The browser cannot start safely');
    assert.equal(page.frames().length, 1);
    await setPhone(page, { canFence: true });
    await button(page, 'Retry').click();

    await tap('Help');
    await web.getByText('How to claim').waitFor();
    await chooseFromMenu(page, 'Add bookmark');
    await pressBackButton(page);
    await web.getByLabel('Purpose').waitFor();
    await chooseFromMenu(page, 'Forward');
    await web.getByText('How to claim').waitFor();
    await chooseFromMenu(page, 'Close tab');
    await button(page, 'Remove Help').waitFor();
    for (const online of [false, true]) {
      await setPhone(page, { online });
      await eventually(async () => assert.equal(await button(page, 'Remove Help').isEnabled(), online));
    }
    await page.getByRole('button', { name: /^Help/ }).click();
    await web.getByText('How to claim').waitFor();

    await typeAddress(page, untrusted.host);
    await see(page, 'This connection is not safe');
    claims.pages['/report'] = (req) => req.socket.destroy();
    await typeAddress(page, ` ${claims.host.toUpperCase()}/report`);
    await see(page, 'This site cannot be reached');
    claims.pages['/report'] = answerWith({}, '', 401);
    await button(page, 'Retry').click();
    await see(page, 'Inro could not sign you in');
    claims.pages['/report'] = 'The report';
    await button(page, 'Retry').click();
    await web.getByText('The report').waitFor();

    assert.equal((await phoneState(page)).browsingErasures, 0);
    await person.post('/auth/logout');
    await field(page, 'Company code').waitFor();
    assert.deepEqual([page.frames().length, (await phoneState(page)).browsingErasures], [1, 1]);
  });
});
