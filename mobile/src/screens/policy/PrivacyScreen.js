import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HeroCard, SectionTitle } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useDevice, usePolicy } from '../../session/context.js';
import { OnThisPhone } from './OnThisPhone.js';

/** What is true of this phone under this policy. */
function statements(platform, policy) {
  const onAndroid = platform === 'android';
  return [
    {
      side: 'sees',
      mark: { name: 'eye-outline', tone: 'accent' },
      topics: [
        'signIns',
        'work',
        policy.features.browser && 'browsing',
        onAndroid && policy.appListMode !== 'none' && 'listedApps',
        onAndroid && policy.features.callerId && 'callers',
      ].filter(Boolean),
    },
    {
      side: 'cannotSee',
      mark: { name: 'eye-off-outline', tone: 'success' },
      topics: ['otherApps', 'personal', 'location', 'control'],
    },
  ];
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { platform } = useDevice();
  const policy = usePolicy();
  return (
    <Screen header={<Header title={t('policy.privacy.title')} />}>
      <ScrollBody tabIndex={0}>
        <HeroCard>
          <Text variant="section" tone="onFill">
            {t('policy.privacy.headline')}
          </Text>
          <Text variant="caption" tone="onFill">
            {t('policy.privacy.lead')}
          </Text>
        </HeroCard>
        <OnThisPhone policy={policy} />
        {statements(platform, policy).map(({ side, mark, topics }) => (
          <Fragment key={side}>
            <SectionTitle>{t(`policy.privacy.${side}.title`)}</SectionTitle>
            <Card>
              {topics.map((topic) => (
                <Row key={topic} leading={<Icon {...mark} />}>
                  <Text variant="caption">{t(`policy.privacy.${side}.${topic}`)}</Text>
                </Row>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
