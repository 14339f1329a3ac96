import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks.js';
import { listVersions } from '../../api/policy.js';
import { HeroCard } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../components/Toast.js';
import { useSession, useWorkspace } from '../../session/context.js';
import { History } from './History.js';
import { Notices } from './Notices.js';
import { PolicyRules } from './PolicyRules.js';
import { UsageHours } from './UsageHours.js';

function RefreshButton() {
  const { t } = useTranslation();
  const { session, queryClient } = useWorkspace();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  async function refresh() {
    const before = session.store.getState().hours;
    setBusy(true);
    queryClient.invalidateQueries({ queryKey: ['policy'] });
    await session.recheck();
    setBusy(false);
    // Every answer brings its own hours.
    const answered = session.store.getState().hours !== before;
    toast({ message: t(answered ? 'policy.admin.upToDate' : 'errors.unreachable') });
  }
  return <IconButton icon="refresh" label={t('policy.admin.refresh')} disabled={busy} onPress={refresh} />;
}

function AdminPolicy({ policy, hours, tenant }) {
  const { t } = useTranslation();
  const versions = useApiList(['policy', 'history', policy.version], listVersions, undefined, {
    placeholderData: (earlier) => earlier,
  });
  return (
    <Screen
      header={
        <Header title={t('policy.admin.title')}>
          <RefreshButton />
        </Header>
      }
    >
      <ScrollBody tabIndex={0}>
        <HeroCard>
          <Text variant="caption" tone="onFill">
            {tenant.name}
          </Text>
          <Text variant="title" tone="onFill">
            {t('policy.admin.version', { version: policy.version })}
          </Text>
          <Text variant="caption" tone="onFill">
            {t('policy.admin.readOnly')}
          </Text>
        </HeroCard>
        <Notices />
        <UsageHours policy={policy} hours={hours} />
        <PolicyRules policy={policy} />
        <History query={versions} />
      </ScrollBody>
    </Screen>
  );
}

export function AdminPolicyScreen() {
  const { user, policy, hours, tenant } = useSession((state) => state);
  if (user.role !== 'admin') return <Redirect href="/settings" />;
  return <AdminPolicy policy={policy} hours={hours} tenant={tenant} />;
}
