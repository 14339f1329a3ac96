import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet.js';
import { goBack } from '../../../components/Header.js';
import { useToast } from '../../../components/Toast.js';

/** Saves the draft before any way of going back, asks if that fails, and leaves once the draft is closed. */
export function LeaveGuard({ keeper, status, isSending }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const wayOut = useRef(null);
  const [asking, setAsking] = useState(false);

  usePreventRemove(status !== 'closed' && (status !== 'untouched' || isSending), async ({ data }) => {
    if (isSending) return;
    wayOut.current = data.action;
    if (!(await keeper.save())) return setAsking(true);
    if (keeper.store.getState().status === 'saved')
      toast({ icon: 'file-edit-outline', message: t('mail.keptInDrafts') });
    keeper.close();
  });

  useEffect(() => {
    if (status !== 'closed') return;
    if (wayOut.current) navigation.dispatch(wayOut.current);
    else goBack();
  }, [status, navigation]);

  return (
    asking && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        hint={t('mail.unsavedHint')}
        action={t('common.discard')}
        onConfirm={keeper.close}
        onClose={() => setAsking(false)}
      />
    )
  );
}
