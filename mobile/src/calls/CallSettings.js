import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Card, SectionTitle } from '../components/Card.js';
import { Row } from '../components/Row.js';
import { Text } from '../components/Text.js';
import { useDevice, usePolicy } from '../session/context.js';
import { BlockingRows } from './BlockingRows.js';
import { useCallPermissions } from './useCallPermissions.js';

const PERMISSIONS = [
  { name: 'screening', icon: 'phone-incoming-outline', tint: 'teal' },
  { name: 'overlay', icon: 'card-account-phone-outline', tint: 'blue' },
  { name: 'callLog', icon: 'phone-log-outline', tint: 'steel', forBlocking: true },
];

function CallCard() {
  const { t } = useTranslation();
  const { blockUnknownCalls } = usePolicy();
  const { granted, request } = useCallPermissions();
  if (!granted) return null;

  function renderPermission({ name, icon, tint }) {
    const title = t(`calls.permissions.${name}.name`);
    const trailing = granted[name] ? (
      <Text variant="caption" tone="success" bold>
        {t('calls.allowed')}
      </Text>
    ) : (
      <Button
        kind="tonal"
        label={t('calls.allow')}
        aria-label={t('calls.allowName', { name: title })}
        onPress={() => request(name)}
      />
    );
    return (
      <Row
        key={name}
        icon={icon}
        tint={tint}
        title={title}
        subtitle={t(`calls.permissions.${name}.why`)}
        trailing={trailing}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('calls.title')}</SectionTitle>
      <Card>
        <BlockingRows lacksPermission={!granted.screening || !granted.callLog} />
        {PERMISSIONS.filter(({ forBlocking }) => blockUnknownCalls || !forBlocking).map(renderPermission)}
      </Card>
    </>
  );
}

/** The calls section of Settings, where the phone and the policy offer call features. */
export function CallSettings() {
  const { calls } = useDevice();
  return usePolicy().features.callerId && calls ? <CallCard /> : null;
}
