import { passwordTries } from '@inro/rules/filePasswords.js';
import { limits, MINUTE } from '@inro/rules/limits.js';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { Button } from '../../components/Button.js';
import { ErrorState } from '../../components/ErrorState.js';
import { goBack } from '../../components/Header.js';
import { ScrollBody } from '../../components/Screen.js';
import { StateMessage } from '../../components/StateMessage.js';
import { useFormat } from '../../i18n/useFormat.js';

// Trying again changes none of these.
const LASTING = {
  file_too_large: 'file-alert-outline',
  too_many_pages: 'file-alert-outline',
  too_many_entries: 'folder-alert-outline',
  too_deep: 'folder-alert-outline',
  damaged: 'file-remove-outline',
  unsupported: 'file-question-outline',
  rights_managed: 'shield-lock-outline',
  encrypted_ppt: 'lock-outline',
  other_password: 'lock-outline',
  too_many_attempts: 'lock-alert-outline',
  no_bubblewrap: 'server-off',
  no_libreoffice: 'server-off',
  no_7zip: 'server-off',
};

/** Why a file did not open: the `reason` of a failed job, or a request's `error`. */
export function Failure({ reason, error, onRetry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = {
    ...limits,
    size: format.bytes(limits.viewedFileBytes),
    coolDown: passwordTries.coolDownMs / MINUTE,
    defaultValue: describeError(t, { code: reason }),
  };
  return (
    <ScrollBody>
      {error && !LASTING[reason] ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <StateMessage
          failed
          icon={LASTING[reason] ?? 'alert-circle-outline'}
          title={t([`viewer.failures.${reason}.title`, 'viewer.didNotOpen'])}
          hint={t(`viewer.failures.${reason}.hint`, facts)}
        >
          {LASTING[reason] ? (
            <Button kind="tonal" label={t('common.close')} onPress={goBack} />
          ) : (
            <Button kind="tonal" icon="refresh" label={t('common.retry')} onPress={onRetry} />
          )}
        </StateMessage>
      )}
    </ScrollBody>
  );
}
