import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { eventually } from '../../helpers/eventually.js';
import { labels } from '../../helpers/mail.js';
import { button, field, longPress, needsChromium, see, seeNo, shown } from '../../helpers/phones.js';
import { signInByHand } from '../../helpers/signIn.js';
import { company, phones, png, remoteFetches, server, withPhones } from './servers.js';

async function swipe(page, text, distance) {
  await shown(page, text).hover();
  const { y } = await shown(page, text).boundingBox();
  await page.mouse.move(195, y);
  await page.mouse.down();
  await page.mouse.move(195 + distance, y, { steps: 6 });
  await page.mouse.up();
}

describe('reading mail', needsChromium(), () => {
  withPhones();

  it('counts, searches, flags, and swipes mail away with Undo', async () => {
    const emi = await company.addMailUser();
    await emi.receive({ subject: 'Pallets', text: 'Forty' });
    await emi.receive({ subject: 'Invoice', text: 'Overdue', label: labels.general });
    const page = await phones.open(emi);
    await field(page, 'Mail, 2 unread').first().click();
    await see(page, labels.general.name);
    await field(page, 'Search mail').fill('forty');
    await see(page, 'Pallets').then(() => seeNo(page, 'Invoice'));
    await button(page, 'Clear search').click();

    await longPress(shown(page, 'Invoice'));
    await button(page, 'Flag').click();
    await eventually(async () => assert.ok((await emi.list()).items[0].flagged));

    await swipe(page, 'Pallets', 170);
    await see(page, 'Archived');
    assert.equal(emi.countIn('Archive'), 1);
    await seeNo(page, 'Pallets');
    await button(page, 'Undo').click();
    await see(page, 'Pallets');
    await swipe(page, 'Invoice', -170);
    await see(page, 'Moved to Trash');
    assert.deepEqual(['INBOX', 'Archive', 'Trash'].map(emi.countIn), [1, 0, 1]);
    await field(page, 'Mail, 1 unread').first().waitFor();
  });

  it('shows HTML inertly and within a narrow screen, with images, links and attachments', async () => {
    const emi = await company.addMailUser();
    const html = `<script>window.ran = true</script><div style="width:2000px">Wide words</div>
      <img src="cid:chart" alt="Chart" width="2000" onload="window.ran = true"><img src="https://news.example/b.png" alt="Banner">
      <a href="https://elsewhere.example/">Offer</a> <a href="mailto:ai@far.example?subject=Hi">Write to Ai</a>`;
    const attachments = [
      { cid: 'chart', filename: 'inline.png', content: png },
      { filename: 'plan.png', content: png },
    ];
    await emi.receive({ subject: 'Newsletter', html, attachments });
    const page = await phones.open(emi, { path: '/mail', small: true });
    const requested = [];
    page.on('request', (request) => requested.push(request.url()));
    await shown(page, 'Newsletter').click();

    const chart = await page.getByAltText('Chart').boundingBox();
    assert.ok(chart.x + chart.width <= 320);
    const words = shown(page, 'Wide words', { exact: true });
    assert.equal(await words.evaluate((element) => getComputedStyle(element).userSelect), 'none');
    assert.deepEqual(remoteFetches, []);
    await button(page, 'Show').click();
    await page.getByAltText('Banner').waitFor();
    assert.deepEqual(remoteFetches, ['https://news.example/b.png']);
    assert.ok(!requested.join().includes('news.example'));
    assert.equal(await page.evaluate(() => window.ran), undefined);
    await eventually(async () => assert.equal((await emi.list()).items[0].unread, false));

    await page.getByRole('link', { name: 'Offer' }).click();
    await see(page, /not permitted/);
    await page.getByRole('link', { name: 'Write to Ai' }).click();
    await button(page, 'Remove ai@far.example').waitFor();
    await button(page, 'Back').click();
    await shown(page, 'plan.png').click();
    await page.getByAltText(/Page 1/).waitFor();
  });

  it('signs out once when the account is refused, then connects it again on the page of the server', async () => {
    const emi = await company.addMailUser();
    await emi.receive({ subject: 'Welcome back' });
    server.control.updateUser(emi.email, { password: 'changed' });
    const page = await phones.open(emi);
    await see(page, 'A company system no longer accepts your account.');
    server.control.updateUser(emi.email, { password: emi.mailPassword });

    await signInByHand(page, emi);
    await field(page, 'Mail').first().click();
    await see(page, 'Connect your account');
    const [authBrowser] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Connect').click()]);
    await authBrowser.getByLabel('Password').fill('wrong');
    await button(authBrowser, 'Connect').click();
    await see(authBrowser, 'That user name or password was not accepted.');
    await authBrowser.getByLabel('Password').fill(emi.mailPassword);
    await button(authBrowser, 'Connect').click({ noWaitAfter: true });
    await see(page, 'Welcome back');
  });
});
