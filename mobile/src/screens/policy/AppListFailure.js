import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useSession } from '../../session/context.js';
import { FINDING_LOOKS } from './findings.js';
import { HeldLayout } from './HeldLayout.js';

export function AppListFailure({ reason }) {
  const { t } = useTranslation();
  const packages = useSession((state) => state.appCheck?.packages);
  const { icon, tint } = FINDING_LOOKS[reason];
  return (
    <HeldLayout failed icon={icon} title={t(`policy.held.${reason}.title`)} hint={t(`policy.held.${reason}.hint`)}>
      {packages?.length > 0 && (
        <>
          <Card>
            {packages.map((name) => (
              <Row key={name} icon="android" tint={tint}>
                <Text bold>{t(`policy.held.${reason}.app`, { name })}</Text>
              </Row>
            ))}
          </Card>
          <Text variant="caption" tone="secondary" centered>
            {t('policy.held.onlyThese')}
          </Text>
        </>
      )}
    </HeldLayout>
  );
}
