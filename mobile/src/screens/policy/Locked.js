import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useRuntime, useSession } from '../../session/context.js';
import { HeldLayout } from './HeldLayout.js';

export function Locked() {
  const { t } = useTranslation();
  const { session, device } = useRuntime();
  const count = useSession((state) => state.policy?.sessionIdleMinutes);
  const [hasScreenLock, setHasScreenLock] = useState(true);
  const [busy, setBusy] = useState(false);
  useEffect(() => void device.screenLock.isSet().then(setHasScreenLock), [device, busy]);

  function unlock() {
    setBusy(true);
    session
      .unlock({ promptMessage: t('policy.locked.prompt'), cancelLabel: t('common.cancel') })
      .finally(() => setBusy(false));
  }

  return (
    <HeldLayout
      icon="lock-outline"
      title={t('policy.locked.title')}
      hint={t('policy.locked.hint', { count })}
      emphasis={!hasScreenLock && t('policy.locked.noScreenLock')}
      canLeave={hasScreenLock}
      action={
        hasScreenLock ? (
          <Button icon="fingerprint" label={t('policy.locked.unlock')} busy={busy} onPress={unlock} />
        ) : (
          <Button label={t('policy.locked.signInAgain')} onPress={() => session.signOut()} />
        )
      }
    />
  );
}
