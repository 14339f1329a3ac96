import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/hooks.js';
import { fetchMail, fetchSender } from '../../../api/mail.js';
import { Header } from '../../../components/Header.js';
import { QueryView } from '../../../components/QueryView.js';
import { Screen } from '../../../components/Screen.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { beginMail } from '../../../mail/beginnings.js';
import { mailKeys } from '../../../mail/queryKeys.js';
import { useUser } from '../../../session/context.js';
import { Composer } from './Composer.js';

/** The lines that lead into a quoted or forwarded mail. */
function useQuotingWords(original) {
  const { t } = useTranslation();
  const format = useFormat();
  const date = () =>
    t('common.dayAndTime', { day: format.longDate(original.sentAt), time: format.time(original.sentAt) });
  return {
    wrote: (sender) => t('mail.wrote', { sender, date: date() }),
    forwarded: (sender) =>
      t('mail.forwarded', { sender, date: date(), subject: original.subject, to: original.to.join(', ') }),
  };
}

/** /mail/compose takes `mode` and `id` to go on from a mail, or any of `to`, `cc`, `subject` and `body`. */
export function ComposeScreen() {
  const { t } = useTranslation();
  const { mode, id, ...given } = useLocalSearchParams();
  const { email } = useUser();
  const [begun, setBegun] = useState(null);
  const [newClientId] = useState(() => randomUUID());
  const sender = useApiQuery(mailKeys.sender, fetchSender);
  const source = useApiQuery(mailKeys.messages, fetchMail, { id, withText: true }, { enabled: Boolean(id) && !begun });
  const original = source.data;
  const words = useQuotingWords(original);
  const title = t([`mail.modes.${mode}`, 'mail.newMail']);

  if (begun) return <Composer title={title} from={begun.from} initialValues={begun.values} />;
  if (sender.data && (original || !id)) {
    const { address, signature } = sender.data;
    const values = beginMail({ mode, original, given, signature, words, ownAddresses: [address, email] });
    setBegun({ from: address, values: { ...values, clientId: (values.draftId && original.clientId) || newClientId } });
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={sender.data ? source : sender}>{() => null}</QueryView>
    </Screen>
  );
}
