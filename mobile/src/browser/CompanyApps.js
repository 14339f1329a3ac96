import { companyApps } from '@inro/rules/companyApps.js';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../components/Card.js';
import { Row } from '../components/Row.js';
import { usePolicy } from '../session/context.js';
import { useOpenTab } from './useTabs.js';

const LOOKS = {
  crm: { icon: 'handshake-outline', tint: 'teal' },
  sfa: { icon: 'chart-line', tint: 'rose' },
  webapp: { icon: 'application-outline', tint: 'steel' },
};

/** The company's web apps under a heading. A tap opens one signed in. */
export function CompanyApps() {
  const { t } = useTranslation();
  const policy = usePolicy();
  const openTab = useOpenTab();
  const apps = policy.features.browser ? companyApps(policy) : [];
  if (apps.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('browser.companyApps')}</SectionTitle>
      <Card>
        {apps.map((app) => {
          const kind = t(`browser.appTypes.${app.type}`);
          return (
            <Row
              key={app.id}
              {...LOOKS[app.type]}
              chevron
              title={app.name ?? new URL(app.baseUrl).hostname}
              subtitle={app.options.signOn === 'none' ? kind : t('browser.signsYouIn', { kind })}
              onPress={() => openTab(app.baseUrl, app.id)}
            />
          );
        })}
      </Card>
    </>
  );
}
