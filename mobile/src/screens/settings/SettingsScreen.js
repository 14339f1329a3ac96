import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Header } from '../../components/Header.js';
import { Row } from '../../components/Row.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { useRuntime, useUser } from '../../session/context.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const user = useUser();
  const [confirming, setConfirming] = useState(false);
  return (
    <Screen header={<Header title={t('common.places.settings')} />}>
      <ScrollBody>
        <Card>
          <Row leading={<Avatar name={user.displayName} size={56} />} title={user.displayName} subtitle={user.email} />
        </Card>
        <Card>
          <Row icon="logout" tint="rose" tone="error" title={t('common.signOut')} onPress={() => setConfirming(true)} />
        </Card>
      </ScrollBody>
      {confirming && (
        <ConfirmSheet
          title={t('common.signOut')}
          icon="logout"
          action={t('common.signOut')}
          onConfirm={session.signOut}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
