import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/errors.js';
import { Banner } from '../../../components/Banner.js';

const PASSING = ['unreachable', 'unavailable', 'internal', 'connector_unavailable'];

/** Why a mail did not go. Where it may have gone, only a deliberate "Send again" sends it once more. */
export function SendFailure({ error, onSend }) {
  const { t } = useTranslation();
  const { reason, recipients, reply } = error.details ?? {};
  if (reason === 'maybeSent' || reason === 'alreadySent') {
    const action = { label: t('mail.sendAgain'), onPress: () => onSend({ despite: reason }) };
    return <Banner inset message={t(`mail.failures.${reason}`)} action={action} />;
  }
  const cause = t(`mail.failures.${reason ?? error.code}`, {
    recipients: recipients?.slice(0, 5).join(', '),
    defaultValue: describeError(t, error),
  });
  const action = PASSING.includes(error.code) && { label: t('common.retry'), onPress: () => onSend({}) };
  return <Banner inset kind="error" message={reply ? `${cause}\n${reply.slice(0, 160)}` : cause} action={action} />;
}
