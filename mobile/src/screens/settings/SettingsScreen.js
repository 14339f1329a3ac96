import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallSettings } from '../../calls/CallSettings.js';
import { Avatar } from '../../components/Avatar.js';
import { Card, SectionTitle } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Header } from '../../components/Header.js';
import { Row } from '../../components/Row.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { DefaultFilterRow } from '../../directory/DefaultFilterRow.js';
import { useRuntime, useUser } from '../../session/context.js';
import { GestureModeRow, PreferenceRow } from './PreferenceRows.js';

const PageRow = ({ page, ...row }) => <Row chevron onPress={() => router.push(`/settings/${page}`)} {...row} />;

function SignOutRow() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Row icon="logout" tint="rose" tone="error" title={t('common.signOut')} onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          hint={t('settings.signOutHint')}
          icon="logout"
          action={t('common.signOut')}
          onConfirm={session.signOut}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { displayName, email, role } = useUser();
  return (
    <Screen header={<Header title={t('common.places.settings')} />}>
      <ScrollBody>
        <Card>
          <PageRow page="account" leading={<Avatar name={displayName} size={56} />} title={displayName}>
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {email}
            </Text>
          </PageRow>
        </Card>
        <SectionTitle>{t('settings.preferences')}</SectionTitle>
        <Card>
          <GestureModeRow />
          <PreferenceRow name="theme" icon="theme-light-dark" tint="violet" />
          <PreferenceRow name="language" icon="translate" tint="teal" />
          <DefaultFilterRow />
        </Card>
        <CallSettings />
        <SectionTitle>{t('settings.security')}</SectionTitle>
        <Card>
          <PageRow page="devices" icon="cellphone-link" tint="blue" title={t('settings.devices.title')} />
          <PageRow page="privacy" icon="eye-outline" tint="teal" title={t('policy.privacy.title')} />
          {role === 'admin' && (
            <PageRow page="policy" icon="shield-check-outline" tint="orange" title={t('policy.admin.title')} />
          )}
        </Card>
        <Card>
          <PageRow page="about" icon="information-outline" title={t('settings.about.title')} />
          <SignOutRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
