import { useTranslation } from 'react-i18next';
import { describeError } from '../api/errors.js';
import { Button } from './Button.js';
import { ConnectAccount } from './ConnectAccount.js';
import { StateMessage } from './StateMessage.js';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const hint = describeError(t, error);
  if (error.code === 'connector_not_connected')
    return <ConnectAccount connectorId={error.details.connectorId} onConnected={onRetry} />;
  if (error.code === 'not_found')
    return <StateMessage icon="map-marker-question-outline" title={t('common.notFound')} hint={hint} />;
  return (
    <StateMessage
      failed
      icon={error.code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.couldNotLoad')}
      hint={hint}
    >
      <Button kind="tonal" icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
    </StateMessage>
  );
}
