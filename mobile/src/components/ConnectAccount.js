import { useTranslation } from 'react-i18next';
import { connectAccount } from '../api/connectors.js';
import { describeError } from '../api/errors.js';
import { useApiMutation } from '../api/hooks.js';
import { useOnline, usePolicy, useWorkspace } from '../session/context.js';
import { Button } from './Button.js';
import { FieldError } from './Field.js';
import { StateMessage } from './StateMessage.js';

const waitsForAccount = (query) => query.state.error?.code === 'connector_not_connected';

/** The password or consent goes to a page of the server, so the app never holds either. */
export function ConnectAccount({ connectorId, onConnected }) {
  const { t } = useTranslation();
  const { device, queryClient } = useWorkspace();
  const online = useOnline();
  const name = usePolicy()?.connectors.find(({ id }) => id === connectorId)?.name;
  const connecting = useApiMutation(connectAccount, {
    onSuccess(connected) {
      if (!connected) return;
      onConnected();
      queryClient.refetchQueries({ predicate: waitsForAccount }, { cancelRefetch: false });
    },
  });
  return (
    <StateMessage
      icon="link-variant"
      title={t('connectors.title')}
      hint={t('connectors.hint', { name: name ?? t('connectors.unnamed') })}
    >
      <Button
        label={t('connectors.connect')}
        busy={connecting.isPending}
        disabled={!online}
        onPress={() => connecting.mutate({ connectorId, authBrowser: device.authBrowser })}
      />
      <FieldError>{connecting.error && describeError(t, connecting.error)}</FieldError>
    </StateMessage>
  );
}
