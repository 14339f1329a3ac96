import { useTranslation } from 'react-i18next';
import { BrandCard } from '../../components/BrandCard.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { FactRow } from '../../components/Row.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { useDevice, usePolicy } from '../../session/context.js';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion, serverUrl } = useDevice();
  return (
    <Screen header={<Header title={t('settings.about.title')} />}>
      <ScrollBody>
        <BrandCard />
        <Card>
          <FactRow icon="cellphone" label={t('settings.about.version')}>
            {appVersion}
          </FactRow>
          <FactRow icon="server-outline" label={t('settings.about.server')}>
            {new URL(serverUrl).host}
          </FactRow>
          <FactRow icon="shield-check-outline" label={t('settings.about.policyVersion')}>
            {usePolicy().version}
          </FactRow>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
