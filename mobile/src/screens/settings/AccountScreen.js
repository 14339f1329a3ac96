import { formatPhone } from '@inro/rules/phones.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks.js';
import { fetchAccount } from '../../api/users.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { ProfileHeader } from '../../components/ProfileHeader.js';
import { QueryView } from '../../components/QueryView.js';
import { FactRow, Row } from '../../components/Row.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { usePolicy, useSession } from '../../session/context.js';

function Account({ account }) {
  const { t } = useTranslation();
  const tenant = useSession((state) => state.tenant);
  const usesPassword = usePolicy().signInMethods.includes('password') && account.hasPassword;
  return (
    <ScrollBody>
      <ProfileHeader name={account.displayName} lines={[tenant.name, t(`settings.account.${account.role}`)]} />
      <Card>
        <FactRow icon="email-outline" label={t('auth.email')}>
          {account.email}
        </FactRow>
        <FactRow icon="domain" label={t('auth.company.code')}>
          {tenant.code}
        </FactRow>
        {account.mobile && (
          <FactRow icon="cellphone-message" label={t('settings.account.mobile')}>
            {formatPhone(account.mobile, tenant.region)}
          </FactRow>
        )}
      </Card>
      <Text variant="caption" tone="secondary" centered>
        {t('settings.account.managed')}
      </Text>
      {usesPassword && (
        <Card>
          <Row
            icon="key-outline"
            tint="orange"
            title={t('settings.password.title')}
            chevron
            onPress={() => router.push('/settings/password')}
          />
        </Card>
      )}
    </ScrollBody>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const query = useApiQuery(['account'], fetchAccount);
  return (
    <Screen header={<Header title={t('settings.account.title')} />}>
      <QueryView query={query}>{(account) => <Account account={account} />}</QueryView>
    </Screen>
  );
}
