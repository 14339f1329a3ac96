import { useTranslation } from 'react-i18next';
import { StateMessage } from './StateMessage.js';

export function ConnectAccount() {
  const { t } = useTranslation();
  return <StateMessage icon="link-variant" title={t('errors.connector_not_connected')} />;
}
