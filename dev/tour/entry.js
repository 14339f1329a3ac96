import { aozora, SAMPLE_PASSWORD } from '../sample/companies.js';

export async function signIn({ t, stop, press, type, back }) {
  await stop('company-code', t('auth.company.hint'));
  await type('auth.company.code', aozora.code);
  await press('common.continue');
  await press('auth.noPassword');
  await stop('set-password', t('auth.setPassword.hint'));
  await back();
  await type('auth.email', aozora.people[0].email);
  await type('auth.password', SAMPLE_PASSWORD);
  await stop('sign-in', t('auth.sso'));
  await press('auth.signIn');
}

export async function home({ page, t, stop, sheet, press, type, back }) {
  await stop('home', 'Quarterly pricing review');
  await press('shell.menu.title');
  await sheet('gesture-menu');
  await page.evaluate(async () => window.phone.ring((await (await fetch('/panel/callers')).json())[0].number));
  await stop('incoming-call', page.getByRole('alertdialog'));
  await page.getByTitle(t('calls.closeCard')).click();
  await press('common.search');
  await stop('search', t('home.search.title'));
  await type('home.search.placeholder', 'Minato');
  await stop('search-results', 'Satomi Endo');
  await back();
}

export async function settings({ t, stop, sheet, press, open, back, goTo }) {
  await goTo('settings');
  await stop('settings', t('settings.preferences'));
  await open(t('settings.gestureMode.full'));
  await sheet('gesture-mode');
  await open(t('directory.defaultFilter'));
  await sheet('default-filter');
  await open('Mika Sato');
  await stop('account', t('settings.account.managed'));
  await press('settings.password.title');
  await stop('change-password', t('settings.password.hint'));
  await back();
  await back();
  await press('settings.devices.title');
  await stop('devices', t('settings.devices.current'));
  await back();
  await press('policy.privacy.title');
  await stop('privacy', t('policy.privacy.headline'));
  await back();
  await press('settings.about.title');
  await stop('about', t('settings.about.version'));
  await back();
  await press('common.signOut');
  await sheet('sign-out');
}
