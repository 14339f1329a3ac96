import { resolveSite } from '@inro/rules/companyApps.js';
import { parseUrl } from '@inro/rules/hosts.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ConnectAccount } from '../../components/ConnectAccount.js';
import { ScrollBody } from '../../components/Screen.js';
import { StateMessage } from '../../components/StateMessage.js';
import { usePolicy } from '../../session/context.js';

const ICONS = {
  site_not_permitted: 'web-cancel',
  unreachable: 'cloud-off-outline',
  certificate: 'lock-alert-outline',
  sign_on: 'account-alert-outline',
  crashed: 'alert-circle-outline',
  unfenced: 'shield-off-outline',
};

export function FailurePage({ reason, address, onBack, onRetry }) {
  const { t } = useTranslation();
  const url = parseUrl(address);
  const app = resolveSite(usePolicy(), url)?.app;
  const shown = reason === 'not_connected' ? 'sign_on' : reason;
  const canRetry = shown === 'unfenced' || (url && shown !== 'site_not_permitted');
  return (
    <ScrollBody>
      {reason === 'not_connected' && app ? (
        <ConnectAccount connectorId={app.id} onConnected={onRetry} />
      ) : (
        <StateMessage
          failed
          icon={ICONS[shown]}
          title={t(`browser.failures.${shown}.title`)}
          hint={t(`browser.failures.${shown}.hint`, { host: url?.host ?? t('browser.untitled') })}
        >
          {canRetry && <Button icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />}
          <Button kind="tonal" label={t('browser.goBack')} onPress={onBack} />
        </StateMessage>
      )}
    </ScrollBody>
  );
}
