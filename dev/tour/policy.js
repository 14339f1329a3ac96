import { HOUR } from '@inro/rules/limits.js';
import { changePolicy } from '../../server/src/policy/index.js';
import { setContractActive } from '../../server/src/tenants/index.js';
import { kurogane } from '../sample/companies.js';
import { morningOffsetMs } from './morning.js';

export async function administration({ t, stop, press, goTo }, { services, companies }) {
  await stop('not-found', t('common.goHome'));
  await changePolicy(services, companies.aozora, kurogane.policy);
  await press('common.goHome');
  await goTo('settings');
  await press('policy.admin.title');
  await stop('admin-policy', t('policy.rules.blockUnknownCalls.true'));
}

export async function refusals({ t, named, stop, press, setPhone }, { services, companies }) {
  const setContract = (active) => setContractActive(services, companies.aozora.tenant.id, active);
  const backAtWork = () => named('button', t('shell.menu.title'), true).waitFor();
  async function returnAfter(hours, phone) {
    await setPhone({ appState: 'background' });
    services.clock.moveTo(Date.now() + hours * HOUR);
    await setPhone({ clockOffsetMs: morningOffsetMs + hours * HOUR, ...phone });
    await setPhone({ appState: 'active' });
  }

  await setContract(false);
  await stop('contract-inactive', t('policy.held.contract_inactive.title'));
  await setContract(true);
  await press('common.retry');
  await backAtWork();
  await returnAfter(0.5, { screenLock: 'refuses' });
  await stop('locked', t('policy.locked.title'));
  await setPhone({ screenLock: 'accepts' });
  await press('policy.locked.unlock');
  await backAtWork();
  await returnAfter(9);
  await stop('outside-hours', t('policy.hours.outside'));
  await returnAfter(24, { installedApps: kurogane.policy.appPackages });
  await stop('blocked-app', t('policy.held.app_blocked.title'));
}
