import { SAMPLE_PASSWORD } from '../sample/companies.js';

export async function files({ page, t, named, stop, sheet, press, open, type, back, goTo }) {
  await goTo('files');
  await open('Sales drive');
  await stop('files', 'Minato Foods');
  await type('files.filter', 'proposal');
  await open('Spring range proposal.docx');
  await stop('viewer', named('img', t('viewer.page', { page: 1 })));
  await page.getByText(/^1 \/ \d+$/).click();
  await sheet('go-to-page');
  await press('viewer.sendToChat');
  await sheet('send-to-chat');
  await back();
  await type('files.filter', '.7z');
  await open('契約書一式.7z');
  await type('viewer.password', 'a guess');
  await press('viewer.open');
  await stop('file-password', t('viewer.wrongPassword', { count: 2 }));
  await type('viewer.password', SAMPLE_PASSWORD);
  await press('viewer.open');
  await stop('archive', named('button', '.pdf'));
}

export async function browser({ page, t, stop, sheet, press, open, goTo }) {
  const webPage = page.frameLocator('div:not([aria-hidden="true"]) > div > iframe[data-ready]');
  await goTo('browser');
  await stop('browser', 'New expense claim');
  await open(/^New expense claim expenses/);
  await stop('web-app', webPage.getByText('Submit claim'));
  await press('common.more');
  await sheet('page-menu');
  await webPage.getByRole('button', { name: 'Choose…' }).click();
  await stop('pop-up', webPage.getByText('Hiro Nakamura'));
  await press('browser.tabsOpen', { count: 2 });
  await sheet('tabs');
  await press('browser.closePopUp');
  await webPage.getByRole('link', { name: 'Download the travel rates' }).click();
  await stop('download-blocked', t('browser.downloadBlocked'));
  await webPage.getByRole('link', { name: 'Look up a train fare' }).click();
  await stop('site-not-permitted', t('browser.goBack'));
}
